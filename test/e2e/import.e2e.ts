import assert from 'node:assert/strict';

import { expectVisible, testPreview } from './preview-test';
import { openImportScreen, pickFile } from '../../scripts/file-actions';
import { pressButton, pressRadio } from '../../scripts/page-actions';

const NOW = '2027-01-11T08:00:00Z';

const LIST = `My subscriptions
Service;Cost;Billing;Next payment
Streamly;$10,00;monthly;01/02/2027
City Gym;$120,00;annual;
Parking;soon;monthly;01/02/2027
Total;$130,00;;`;

testPreview('imports a spreadsheet after its questions', { now: NOW }, async (page) => {
  await pressButton(page, 'Import a list');
  await pickFile(page, LIST);
  await pressRadio(page, 'CAD');
  await pressRadio(page, '1 Feb 2027');
  await expectVisible(page.getByText('Row 5: Parking'));

  await pressButton(page, /^City Gym.*Pick a date$/);
  await pressButton(page, 'One cycle from today');
  await pressButton(page, 'Import 2 subscriptions');
  await pressButton(page, 'Go to Dashboard');
  await expectVisible(page.getByText('Renews in 21 days'));

  await page.reload();
  await expectVisible(page.getByText('CAD 240.00'));
});

testPreview('mounts a bounded number of preview rows', { now: NOW }, async (page) => {
  const rows = Array.from({ length: 5000 }, (_, index) => `Plan ${index},€1,monthly,2027-02-01`);
  await openImportScreen(page);
  await pickFile(page, ['Name,Price,Cycle,Due', ...rows].join('\n'));
  await expectVisible(page.getByText('Plan 0', { exact: true }));

  assert.ok((await page.getByText(/^Plan \d+$/).count()) < 50);
});
