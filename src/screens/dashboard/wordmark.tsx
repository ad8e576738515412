import type { ReactElement } from 'react';

import { AppText } from '@/shared/ui/app-text';

/** The app's name, which is the same in every language. It belongs inside a title text. */
export function Wordmark(): ReactElement {
  return (
    <>
      Fore
      <AppText variant="title" tone="accent">
        due
      </AppText>
    </>
  );
}
