import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { ThemeScope } from '@/shared/theme/theme-scope';
import { AppText } from '@/shared/ui/app-text';
import { IconButton } from '@/shared/ui/icon-button';
import type { DevEnvironment } from '@dev/dev-environment';

import { ReminderControls } from './reminder-controls';
import { StorageControls } from './storage-controls';

interface DeveloperPanelProps {
  environment: DevEnvironment;
  /** Mounts the app again, so that it reloads the stored data. */
  onRestart: () => void;
}

/** Closed, it is a handle in the left gutter, where no screen has a control. */
export function DeveloperPanel({ environment, onRestart }: DeveloperPanelProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = (): void => setIsOpen(false);

  function restartApp(): void {
    closePanel();
    onRestart();
  }

  if (!isOpen) {
    return (
      <ThemeScope key="handle" className="absolute left-0 top-[45%]">
        <Pressable
          role="button"
          aria-label="Open developer panel"
          onPress={() => setIsOpen(true)}
          className="h-14 w-4 justify-center"
        >
          <View className="h-10 w-1.5 rounded-r-full bg-trial" />
        </Pressable>
      </ThemeScope>
    );
  }

  return (
    <ThemeScope key="panel" role="dialog" className="absolute inset-0 bg-background pt-16">
      <View className="flex-row items-center justify-between px-gutter">
        <AppText role="heading" variant="headline">
          Developer panel
        </AppText>
        <IconButton icon="close" label="Close developer panel" onPress={closePanel} />
      </View>
      <ScrollView contentContainerClassName="gap-5 p-gutter">
        <StorageControls environment={environment} onRestart={restartApp} />
        {environment.fakes && <ReminderControls fakes={environment.fakes} onTap={closePanel} />}
      </ScrollView>
    </ThemeScope>
  );
}
