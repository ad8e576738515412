import type { ReactElement } from 'react';

import { ProgressBar } from '@/shared/ui/progress-bar';
import { StatusPage } from '@/shared/ui/status-page';

interface RestoreProgressProps {
  title: string;
  fraction: number;
}

export function RestoreProgress({ title, fraction }: RestoreProgressProps): ReactElement {
  return (
    <StatusPage icon="archive" title={title}>
      <ProgressBar fraction={fraction} label={title} />
    </StatusPage>
  );
}
