import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '@test/app/controls';
import { renderApp } from '@test/app/render-app';
import { buildSubscription } from '@test/builders/subscription-builder';

const SAVING_ROW_LABEL = /^Streamly,.*a year$/;

async function openSavings(recordCount: number): Promise<void> {
  const subscriptions = Array.from({ length: recordCount }, () =>
    buildSubscription({ status: 'canceled' }),
  );
  await renderApp({ subscriptions });
  await openTab('Spending');
  await pressButton(/^See all/);
}

describe('Insight', () => {
  it('lists the records that Spending omits', async () => {
    await openSavings(5);

    expect(screen.getAllByRole('button', { name: SAVING_ROW_LABEL })).toHaveLength(5);
  });

  it('mounts a bounded number of rows for 5,000 records', async () => {
    await openSavings(5000);

    expect(screen.getAllByLabelText(SAVING_ROW_LABEL).length).toBeLessThan(40);
  });
});
