import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/shared/ui/app-text';
import { Screen } from '@/shared/ui/screen';
import { TabHeader } from '@/shared/ui/tab-header';
import { TAB_CONTENT_BOTTOM_PADDING } from '@/shared/ui/use-bottom-padding';

import { DataSettings } from './data-settings';
import { GeneralSettings } from './general-settings';
import { ReminderSettings } from './reminder-settings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');

  return (
    <Screen>
      <TabHeader title={t('title')} />
      <ScrollView
        // The currency list is a descendant, and its first tap would only close the keyboard.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: TAB_CONTENT_BOTTOM_PADDING }}
      >
        <View className="gap-4 px-gutter pt-1.5">
          <ReminderSettings />
          <GeneralSettings />
          <DataSettings />
          <AppText variant="caption" tone="muted" className="text-center">
            {t('version', { version: Constants.expoConfig?.version })}
          </AppText>
        </View>
      </ScrollView>
    </Screen>
  );
}
