import { render, screen } from '@testing-library/react-native';

import { LocalizationProvider } from '@/shared/i18n/localization-provider';

import { Amount } from './amount';

async function renderLargeAmount(amountMinor: number) {
  await render(
    <LocalizationProvider language="en">
      <Amount amountMinor={amountMinor} currency="EUR" size="large" />
    </LocalizationProvider>,
  );
}

it('reads as one text with the code first', async () => {
  await renderLargeAmount(1000);

  expect(screen.getByText('EUR 10.00')).toBeOnTheScreen();
});

it('shows a short number at full size', async () => {
  await renderLargeAmount(11_584);

  expect(screen.getByText('EUR 115.84')).toHaveStyle({ fontSize: 40 });
});

it('shrinks a long number instead of truncating it', async () => {
  await renderLargeAmount(99_999_999);

  expect(screen.getByText('EUR 999,999.99')).toHaveStyle({ fontSize: 28 });
});
