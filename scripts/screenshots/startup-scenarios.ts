import type { Page } from 'playwright-core';

import { pressButton } from '../page-actions';
import type { Scenario } from './scenario';

/** Deletes a record, through its notification, while its form is open underneath. */
async function deleteEditedRecord(page: Page): Promise<void> {
  await pressButton(page, /^Duolingo,/);
  await pressButton(page, 'Edit');
  await pressButton(page, 'Open developer panel');
  const reminder = page.getByRole('listitem').filter({ hasText: 'Duolingo' }).first();
  await reminder.getByRole('button', { name: 'Tap' }).click();
  await pressButton(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
}

export const scenarios: Scenario[] = [
  { name: 'start-up', options: { stalled: 'load' } },
  { name: 'crash', options: { sample: 'dozen', render: 'failing' } },
  { name: 'not-found', options: { sample: 'dozen', panel: 'shown' }, prepare: deleteEditedRecord },
  {
    name: 'developer-panel',
    options: { sample: 'dozen', panel: 'shown' },
    prepare: (page) => pressButton(page, 'Open developer panel'),
  },
];
