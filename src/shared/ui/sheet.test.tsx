import { screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';

import { pressButton } from '@test/app/controls';
import { renderUi } from '@test/app/render-ui';

import { Button } from './button';
import { ConfirmSheet } from './confirm-sheet';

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
  await renderUi(<TwoStepConfirmation />);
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
