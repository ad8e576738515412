import { screen } from '@testing-library/react-native';

import type { Subscription } from '@/domain/subscription';
import { generateRecords } from '@dev/sample-data/generated-records';
import { openTab } from '@test/app/controls';
import { renderApp } from '@test/app/render-app';
import { getRowNames, runRowAction } from '@test/app/row-actions';
import { buildContext, buildSubscription } from '@test/builders/subscription-builder';

import { RowLayout } from './row-layout';

// Counts renders. Jest runs without React Compiler, so only the rows' own memoization is in effect.
jest.mock('./row-layout', () => ({
  RowLayout: jest.fn(jest.requireActual('./row-layout').RowLayout),
}));

const MAX_MOUNTED_ROW_COUNT = 30;

describe.each(['Dashboard', 'Subscriptions'])('on %s', (tabName) => {
  async function renderTab(subscriptions: Subscription[]) {
    await renderApp({ subscriptions });
    await openTab(tabName);
  }

  it('mounts a bounded number of rows at 5,000 records', async () => {
    await renderTab(generateRecords(5000, buildContext()));

    const rowCount = getRowNames().length;
    expect(rowCount).toBeGreaterThan(0);
    expect(rowCount).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
  });

  it('re-renders only the renewed row', async () => {
    await renderTab([
      buildSubscription({ name: 'Gym', nextRenewal: '2027-01-09' }),
      buildSubscription({ name: 'Music', nextRenewal: '2027-01-15' }),
      buildSubscription({ name: 'Video', nextRenewal: '2027-01-20' }),
    ]);
    jest.mocked(RowLayout).mockClear();

    await runRowAction('Gym', 'Mark renewed');
    await screen.findByRole('button', { name: /^Gym, Renews in 29 days/ });

    const renderedNames = jest
      .mocked(RowLayout)
      .mock.calls.map(([props]) => props.subscription.name);
    expect(new Set(renderedNames)).toEqual(new Set(['Gym']));
  });
});
