import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/shared/theme/use-theme';
import { ProgressBar } from '@/shared/ui/progress-bar';

import { StatusPage } from '@/shared/ui/status-page';

interface RestoreProgressProps {
  title: string;
  fraction: number;
}

export function RestoreProgress({ title, fraction }: RestoreProgressProps): ReactElement {
  const { colors } = useTheme();

  return (
    <StatusPage icon="archive" title={title}>
      <ProgressBar fraction={fraction} label={title} />
      {/* The bar stands still while the earlier data is deleted and during the commit. */}
      <ActivityIndicator aria-hidden color={colors.accent} className="mt-4" />
    </StatusPage>
  );
}
