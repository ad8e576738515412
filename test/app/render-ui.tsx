import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { LocalizationProvider } from '@/shared/i18n/localization-provider';
import { UiProviders } from '@/shared/ui/ui-providers';

export function TestUiProviders({ children }: { children: ReactNode }) {
  return (
    <LocalizationProvider language="en">
      <UiProviders appearance="dark">{children}</UiProviders>
    </LocalizationProvider>
  );
}

/** Renders a component that needs the theme, translations or sheets, but no store. */
export async function renderUi(element: ReactElement) {
  await render(element, { wrapper: TestUiProviders });
}
