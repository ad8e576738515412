import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGES, type Language } from '@/domain/language';
import { APPEARANCES, type Appearance, type Settings } from '@/domain/settings';
import { useWrite } from '@/features/use-write';
import { useFormatters } from '@/shared/i18n/use-formatters';
import type { IconName } from '@/shared/ui/icon';
import { ListGroup } from '@/shared/ui/list-group';
import { ListRow } from '@/shared/ui/list-row';
import { useData } from '@/stores/app-context';
import { CurrencySelect } from '@/widgets/currency-select';

import { OptionSettingRow } from './option-setting-row';

const APPEARANCE_ICONS: Record<Appearance, IconName> = {
  system: 'phone-portrait',
  light: 'sunny',
  dark: 'moon',
};

/** Never translated, so that users find their language whichever one is active. */
const NATIVE_LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  ru: 'Русский',
};

export function GeneralSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { formatInteger } = useFormatters();
  const { runWrite } = useWrite();
  const settings = useData((state) => state.settings);
  const categoryCount = useData((state) => state.categories.length);
  const updateSettings = useData((state) => state.updateSettings);

  function saveSettings(changedSettings: Partial<Settings>): void {
    void runWrite(() => updateSettings(changedSettings));
  }

  return (
    <ListGroup title={t('groups.general')}>
      <CurrencySelect
        label={t('defaultCurrency')}
        value={settings.defaultCurrency}
        onChange={(currency) =>
          saveSettings({ defaultCurrency: currency, lastUsedCurrency: currency })
        }
        renderTrigger={(openList) => (
          <ListRow
            icon="cash"
            label={t('defaultCurrency')}
            value={settings.defaultCurrency}
            onPress={openList}
          />
        )}
      />
      <ListRow
        icon="pricetags"
        label={t('categories.title')}
        value={formatInteger(categoryCount)}
        onPress={() => navigation.navigate('Categories')}
      />
      <OptionSettingRow
        icon="contrast"
        label={t('appearance.title')}
        options={APPEARANCES.map((value) => ({
          value,
          label: t(`appearance.${value}`),
          icon: APPEARANCE_ICONS[value],
        }))}
        value={settings.appearance}
        onChange={(appearance) => saveSettings({ appearance })}
      />
      <OptionSettingRow
        icon="language"
        label={t('language.title')}
        options={[
          { value: 'system', label: t('language.system') },
          ...LANGUAGES.map((value) => ({ value, label: NATIVE_LANGUAGE_NAMES[value] })),
        ]}
        value={settings.language}
        onChange={(language) => saveSettings({ language })}
      />
    </ListGroup>
  );
}
