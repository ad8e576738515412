import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { LocalizationProvider } from '@/shared/i18n/localization-provider';
import { UiProviders } from '@/shared/ui/ui-providers';

import { OffsetPicker } from './offset-picker';

function StatefulPicker({ initialOffsets }: { initialOffsets: number[] }) {
  const [offsets, setOffsets] = useState(initialOffsets);
  return <OffsetPicker offsets={offsets} onChange={setOffsets} />;
}

async function renderPicker(initialOffsets: number[]) {
  await render(
    <LocalizationProvider language="en">
      <UiProviders appearance="dark">
        <StatefulPicker initialOffsets={initialOffsets} />
      </UiProviders>
    </LocalizationProvider>,
  );
}

async function typeCustomOffset(...texts: string[]) {
  await fireEvent.press(screen.getByRole('button', { name: 'Add another number of days' }));
  for (const text of texts) await fireEvent.changeText(screen.getByLabelText('Days before'), text);
}

function getCheckedLabels() {
  return screen
    .queryAllByRole('checkbox', { checked: true })
    .map(({ props }) => props.accessibilityLabel);
}

describe('OffsetPicker', () => {
  it('turns the last offset off', async () => {
    await renderPicker([3]);
    await fireEvent.press(screen.getByRole('checkbox', { name: '3 days before' }));

    expect(getCheckedLabels()).toEqual([]);
  });

  it('refuses a sixth offset with a message', async () => {
    await renderPicker([14, 7, 3, 1, 0]);
    await fireEvent.press(screen.getByRole('checkbox', { name: '30 days before' }));

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 5 reminders/);
    expect(getCheckedLabels()).toHaveLength(5);
  });

  it('applies a custom offset as it is typed', async () => {
    await renderPicker([3]);
    await typeCustomOffset('2', '21');

    expect(getCheckedLabels()).toEqual(['3 days before', '21 days before']);
  });

  it('keeps an offset that typing passes through', async () => {
    await renderPicker([3]);
    await typeCustomOffset('3', '35');

    expect(getCheckedLabels()).toEqual(['3 days before', '35 days before']);
  });

  it('refuses a custom offset above 90', async () => {
    await renderPicker([3]);
    await typeCustomOffset('9', '91');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 0 to 90.');
    expect(getCheckedLabels()).toEqual(['3 days before']);
  });
});
