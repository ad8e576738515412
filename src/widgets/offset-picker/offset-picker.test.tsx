import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { enterText, pressButton, pressControl } from '@test/app/controls';
import { renderUi } from '@test/app/render-ui';

import { OffsetPicker } from './offset-picker';

function StatefulPicker({ initialOffsets }: { initialOffsets: number[] }) {
  const [offsets, setOffsets] = useState(initialOffsets);
  return <OffsetPicker offsets={offsets} onChange={setOffsets} />;
}

async function renderPicker(initialOffsets: number[]) {
  await renderUi(<StatefulPicker initialOffsets={initialOffsets} />);
}

async function typeCustomOffset(...texts: string[]) {
  await pressButton('Add another number of days');
  for (const text of texts) await enterText('Days before', text);
}

function getCheckedLabels() {
  return screen
    .queryAllByRole('checkbox', { checked: true })
    .map(({ props }) => props.accessibilityLabel);
}

describe('OffsetPicker', () => {
  it('turns the last offset off', async () => {
    await renderPicker([3]);
    await pressControl('checkbox', '3 days before');

    expect(getCheckedLabels()).toEqual([]);
  });

  it('refuses a sixth offset with a message', async () => {
    await renderPicker([14, 7, 3, 1, 0]);
    await pressControl('checkbox', '30 days before');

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
