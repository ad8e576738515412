import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Language } from '@/domain/language';

import { useDeviceLocale } from './device-locale';
import { getI18nInstance } from './i18n';
import { resolveLanguage } from './language-resolution';
import { createLocalization } from './localization';
import { LocalizationContext } from './use-localization';

interface LocalizationProviderProps {
  language: Language | 'system';
  children: ReactNode;
}

export function LocalizationProvider({
  language,
  children,
}: LocalizationProviderProps): ReactElement {
  const deviceLocale = useDeviceLocale();
  const resolvedLanguage = resolveLanguage(language, deviceLocale);
  // Identity matters: the value holds the cached Intl objects and is a dependency of effects.
  const localization = useMemo(
    () => createLocalization(resolvedLanguage, deviceLocale),
    [resolvedLanguage, deviceLocale],
  );

  return (
    <I18nextProvider i18n={getI18nInstance(resolvedLanguage)}>
      <LocalizationContext value={localization}>{children}</LocalizationContext>
    </I18nextProvider>
  );
}
