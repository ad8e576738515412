import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Language } from '@/domain/language';

import { useDeviceLocale } from './device-locale';
import { getI18nInstance } from './i18n';
import { getLocalization } from './localization';
import { LocalizationContext } from './use-localization';

interface LocalizationProviderProps {
  language: Language | 'system';
  children: ReactNode;
}

export function LocalizationProvider({
  language,
  children,
}: LocalizationProviderProps): ReactElement {
  const localization = getLocalization(language, useDeviceLocale());

  return (
    <I18nextProvider i18n={getI18nInstance(localization.language)}>
      <LocalizationContext value={localization}>{children}</LocalizationContext>
    </I18nextProvider>
  );
}
