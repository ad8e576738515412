import { render, screen } from '@testing-library/react-native';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { LocalizationProvider } from './localization-provider';
import { useFormatters } from './use-formatters';
import { useLabels } from './use-labels';

function LocalizedText() {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { getCurrencyName } = useLabels();
  return (
    <Text>{[t('save'), formatMonth('2027-03-01', 'long'), getCurrencyName('CHF')].join(', ')}</Text>
  );
}

it("follows the device's language", async () => {
  await render(
    <LocalizationProvider language="system">
      <LocalizedText />
    </LocalizationProvider>,
  );

  expect(screen.getByText('Save, March, Swiss Franc')).toBeOnTheScreen();
});

it('re-renders a memoized child when the language changes', async () => {
  const child = <LocalizedText />;
  await render(<LocalizationProvider language="en">{child}</LocalizationProvider>);

  await screen.rerender(<LocalizationProvider language="de">{child}</LocalizationProvider>);

  expect(screen.getByText('Speichern, März, Schweizer Franken')).toBeOnTheScreen();
});
