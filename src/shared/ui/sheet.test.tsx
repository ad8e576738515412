import { render, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';

import { LocalizationProvider } from '@/shared/i18n/localization-provider';

import { Button } from './button';
import { ConfirmSheet } from './confirm-sheet';
import { UiProviders } from './ui-providers';
import { pressButton } from '@test/app/controls';

function TwoStepConfirmation(): ReactElement {
  const [stepNumber, setStepNumber] = useState(0);

  return (
    <>
      <Button label="Open" onPress={() => setStepNumber(1)} />
      {[1, 2].map((sheetNumber) => (
        <ConfirmSheet
          key={sheetNumber}
          isOpen={stepNumber === sheetNumber}
          onClose={() => setStepNumber(0)}
          title={`Step ${sheetNumber}`}
          confirmLabel="Continue"
          onConfirm={() => setStepNumber(sheetNumber + 1)}
        />
      ))}
    </>
  );
}

beforeEach(async () => {
  await render(
    <LocalizationProvider language="en">
      <UiProviders appearance="light">
        <TwoStepConfirmation />
      </UiProviders>
    </LocalizationProvider>,
  );
  await pressButton('Open');
  await screen.findByRole('heading', { name: 'Step 1' });
});

it('hides the screen behind it from screen readers', () => {
  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

it('removes its content when it closes', async () => {
  await pressButton('Cancel');

  expect(screen.queryByText('Step 1', { includeHiddenElements: true })).toBeNull();
});

it('reopens directly after closing', async () => {
  await pressButton('Cancel');
  await pressButton('Open');

  expect(await screen.findByRole('heading', { name: 'Step 1' })).toBeOnTheScreen();
});

it('opens another sheet while it closes', async () => {
  await pressButton('Continue');

  expect(await screen.findByRole('heading', { name: 'Step 2' })).toBeOnTheScreen();
});
