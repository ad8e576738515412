import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Subscription } from '@/domain/subscription';
import { resetListPreferences, updateListPreferences } from '@/stores/list-preferences.store';
import { openTab, pressButton, pressControl } from '@test/app/controls';
import { renderApp } from '@test/app/render-app';
import { getRow, getRowActions, getRowNames, runRowAction } from '@test/app/row-actions';
import { buildSubscription } from '@test/builders/subscription-builder';

const RECORDS = [
  buildSubscription({ name: 'Streamly' }),
  buildSubscription({ name: 'Gym', nextRenewal: '2027-01-09' }),
  buildSubscription({ name: 'École', trialEnd: '2027-01-13' }),
  buildSubscription({ name: 'Audio', status: 'canceled', canceledAt: '2026-12-31T23:30:00.000Z' }),
];

async function renderList(subscriptions: Subscription[] = RECORDS) {
  await renderApp({ subscriptions });
  await openTab('Subscriptions');
}

async function selectFilter(filter: string) {
  await pressControl('radio', new RegExp(`^${filter} \\d`));
}

async function enterQuery(query: string) {
  await fireEvent.changeText(screen.getByRole('searchbox', { name: 'Search by name' }), query);
}

beforeEach(resetListPreferences);

describe('filters', () => {
  it('shows the count of each filter', async () => {
    await renderList();

    expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual([
      'All 4',
      'Active 2',
      'Trials 1',
      'Overdue 1',
      'Canceled 1',
      'Archived 0',
    ]);
  });

  it('lists only the records of the selected filter', async () => {
    await renderList();

    await selectFilter('Overdue');

    expect(getRowNames()).toEqual(['Gym']);
  });

  it('opens with the remembered filter', async () => {
    updateListPreferences({ filter: 'trials' });

    await renderList();

    expect(screen.getByRole('radio', { name: 'Trials 1' })).toBeChecked();
  });

  it.each([
    ['All', 'Your list is empty'],
    ['Active', 'No active subscriptions'],
    ['Trials', 'No free trials'],
    ['Overdue', 'Nothing is overdue'],
    ['Canceled', 'Nothing canceled recently'],
    ['Archived', 'The archive is empty'],
  ])('explains an empty %s filter', async (filter, expectedTitle) => {
    await renderList([]);

    await selectFilter(filter);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
  });

  it('returns to all records from an empty filter', async () => {
    await renderList();
    await selectFilter('Archived');

    await pressButton('Show all subscriptions');

    expect(getRowNames()).toHaveLength(RECORDS.length);
  });
});

describe('search', () => {
  it('narrows the list once typing pauses', async () => {
    await renderList();

    await enterQuery('ecole');

    await waitFor(() => expect(getRowNames()).toEqual(['École']));
  });

  it('offers to search all records when the filter has no match', async () => {
    await renderList();
    await selectFilter('Trials');
    await enterQuery('gym');

    await pressButton('Search all subscriptions');

    expect(getRowNames()).toEqual(['Gym']);
  });

  it('restores the list at once when a search without matches is cleared', async () => {
    await renderList();
    await enterQuery('yoga');

    await pressButton('Clear the search');

    expect(getRowNames()).toHaveLength(RECORDS.length);
  });
});

it('shows the sort that was picked in the sheet', async () => {
  await renderList();

  await pressButton('Sort by, Next date');
  await pressControl('radio', /^Name/);

  expect(await screen.findByRole('button', { name: 'Sort by, Name' })).toBeVisible();
});

it('opens sorted by the remembered sort', async () => {
  updateListPreferences({ sort: 'name' });

  await renderList();

  expect(getRowNames()).toEqual(['École', 'Gym', 'Streamly', 'Audio']);
});

describe('rows', () => {
  it('gives the local date of a cancellation', async () => {
    await renderList();

    expect(getRow('Audio')).toHaveAccessibleName('Audio, Canceled Jan 1, EUR 10.00, Monthly');
  });

  it('offers no action on a canceled record', async () => {
    await renderList();

    expect(getRowActions('Audio')).toEqual([]);
  });

  it('restores a renewed record on Undo', async () => {
    await renderList();
    await runRowAction('Gym', 'Mark renewed');

    await pressButton('Undo');

    await screen.findByText('Change undone');
    expect(getRow('Gym')).toHaveAccessibleName(/Overdue by 2 days/);
  });

  it('moves a record to Canceled after a confirmation', async () => {
    await renderList();

    await runRowAction('Streamly', 'Cancel');
    await pressButton('Mark canceled');

    expect(await screen.findByRole('radio', { name: 'Canceled 2' })).toBeVisible();
  });
});
