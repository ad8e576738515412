import { screen } from '@testing-library/react-native';

import type { Subscription } from '@/domain/subscription';
import { doubleTapButton, pressButton, pressControl } from '@test/app/controls';
import { renderApp } from '@test/app/render-app';
import { openSettings } from '@test/app/settings-actions';
import { LIST_HEADER } from '@test/builders/import-builder';
import { buildSubscription } from '@test/builders/subscription-builder';

const GYM_ROW = 'Gym,€10,monthly,2027-02-01';
const UNDATED_ROW = 'Mail,€2,yearly,';

async function pickLines(lines: string[], subscriptions: Subscription[] = []) {
  const { files, repository } = await renderApp({ subscriptions });
  files.pickedContent = lines.join('\n');
  await openSettings(/^Import a list/, 'Choose a file');
  await screen.findByRole('button', { name: 'Choose another file' });
  return { repository, loadRecords: async () => (await repository.load())?.subscriptions };
}

it('says how to fix a file that it cannot read', async () => {
  await pickLines([LIST_HEADER, '"Gym,1', UNDATED_ROW]);

  expect(screen.getByText(/stray quotation mark in row 2/)).toBeOnTheScreen();
});

it('leads from a Foredue backup to Restore', async () => {
  await pickLines(['{"format": "foredue-backup"}']);
  await pressButton('Go to Restore');

  expect(await screen.findByRole('heading', { name: 'Choose your backup' })).toBeOnTheScreen();
});

it('names a rejected row and its cause', async () => {
  await pickLines([LIST_HEADER, GYM_ROW, 'Mail,cheap,yearly,']);

  expect(screen.getByText('Row 3: Mail')).toBeOnTheScreen();
  expect(screen.getByText('“cheap” is not a price.')).toBeOnTheScreen();
});

it('imports only after its question is answered', async () => {
  const { loadRecords } = await pickLines([LIST_HEADER, 'Gym,€10,monthly,03/04/2027']);
  await pressButton('Answer 1 question');
  expect(await loadRecords()).toEqual([]);

  await pressControl('radio', 'Apr 3, 2027');
  await pressButton('Import 1 subscription');

  expect(await loadRecords()).toMatchObject([{ name: 'Gym', nextRenewal: '2027-04-03' }]);
});

it('asks for the date of one row', async () => {
  await pickLines([LIST_HEADER, UNDATED_ROW]);
  await pressButton('Mail, EUR 2.00, Yearly, Pick a date');
  await pressButton(/January 20/);

  expect(await screen.findByRole('button', { name: /Renews Jan 20, 2027$/ })).toBeOnTheScreen();
});

it('opens the first missing date from the footer', async () => {
  await pickLines([LIST_HEADER, GYM_ROW, UNDATED_ROW]);
  await pressButton('Set 1 missing date');

  expect(await screen.findByRole('heading', { name: 'Mail' })).toBeOnTheScreen();
});

it('sets one date for every row that has none', async () => {
  const { loadRecords } = await pickLines([LIST_HEADER, UNDATED_ROW, 'VPN,€3,monthly,']);
  await pressButton('Set all');
  await pressButton(/^Pick one date/);
  await pressButton(/January 20/);
  await pressButton('Import 2 subscriptions');

  const expectedRecord = { nextRenewal: '2027-01-20' };
  expect(await loadRecords()).toMatchObject([expectedRecord, expectedRecord]);
});

it('skips a likely duplicate until it is selected', async () => {
  await pickLines([LIST_HEADER, GYM_ROW], [buildSubscription({ name: 'gym' })]);
  expect(screen.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();

  await pressControl('checkbox', /Already in your list$/);

  expect(screen.getByRole('button', { name: 'Import 1 subscription' })).toBeEnabled();
});

it('reads a column that the user assigns', async () => {
  await pickLines(['Name,Damage,Cycle,Due', GYM_ROW]);
  await pressButton(/^Damage/);
  await pressControl('radio', 'Price');

  expect(await screen.findByRole('button', { name: 'Import 1 subscription' })).toBeEnabled();
});

it('writes once on a double tap', async () => {
  const { loadRecords } = await pickLines([LIST_HEADER, GYM_ROW]);
  await doubleTapButton('Import 1 subscription');
  await screen.findByRole('heading', { name: '1 subscription added' });

  expect(await loadRecords()).toHaveLength(1);
});

it('keeps the answers after a failed write', async () => {
  const { repository, loadRecords } = await pickLines([LIST_HEADER, 'Gym,$10,monthly,2027-02-01']);
  await pressControl('radio', 'CAD');
  repository.writeErrorCode = 'full';
  await pressButton('Import 1 subscription');
  expect(await screen.findByText('Could not save, free some space')).toBeOnTheScreen();

  repository.writeErrorCode = null;
  await pressButton('Import 1 subscription');

  expect(await loadRecords()).toMatchObject([{ currency: 'CAD' }]);
});

it('asks before leaving with answers given', async () => {
  await pickLines([LIST_HEADER, 'Gym,$10,monthly,2027-02-01']);
  await pressControl('radio', 'CAD');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});
