import { generateRecords } from '@dev/sample-data/generated-records';
import { buildBackupText } from '@test/builders/backup-builder';
import { buildContext } from '@test/builders/subscription-builder';

import { openBackupScreen, pickFile } from '../file-actions';
import { pressRadio } from '../page-actions';
import type { Scenario } from './scenario';
import { chainSteps, type Step } from './steps';

const DOZEN = { sample: 'dozen' } as const;
const CORRUPT = { database: 'corrupt' } as const;

function createPickStep(editText = (text: string) => text): Step {
  return async (page) => {
    const text = await buildBackupText({ subscriptions: generateRecords(45, buildContext()) });
    await pickFile(page, editText(text));
  };
}

const RESTORE_BUTTON = /^Restore from a backup/;
const selectReplace: Step = (page) => pressRadio(page, /^Replace/);
const PREVIEW_STEPS = [openBackupScreen, RESTORE_BUTTON, createPickStep()];

const FILE_EDITS: Record<string, (text: string) => string> = {
  empty: () => '',
  truncated: (text) => text.slice(0, 500),
  foreign: () => 'Name,Price',
  newer: (text) => text.replace('"version": 1', '"version": 2'),
  invalid: (text) => text.replace(/"anchorDay": \d+/, '"anchorDay": 40'),
};

export const scenarios: Scenario[] = [
  { name: 'backup', options: DOZEN, isMain: true, prepare: openBackupScreen },
  { name: 'backup-empty', options: {}, prepare: openBackupScreen },
  {
    name: 'backup-shared',
    options: DOZEN,
    prepare: chainSteps(openBackupScreen, 'Share backup'),
  },
  {
    name: 'backup-csv',
    options: DOZEN,
    prepare: chainSteps(openBackupScreen, /^Export as CSV/),
  },
  {
    name: 'backup-suggestion',
    options: {},
    isMain: true,
    prepare: chainSteps(
      openBackupScreen,
      RESTORE_BUTTON,
      createPickStep((text) => text.replace(/"createdAt": "2027/, '"createdAt": "2026')),
      'Restore backup',
      'Go to Dashboard',
    ),
  },
  { name: 'restore', options: {}, prepare: chainSteps(openBackupScreen, RESTORE_BUTTON) },
  ...Object.entries(FILE_EDITS).map(([errorName, editText]) => ({
    name: `restore-error-${errorName}`,
    options: {},
    prepare: chainSteps(openBackupScreen, RESTORE_BUTTON, createPickStep(editText)),
  })),
  { name: 'restore-new-phone', options: {}, prepare: chainSteps(...PREVIEW_STEPS) },
  { name: 'restore-merge', options: DOZEN, isMain: true, prepare: chainSteps(...PREVIEW_STEPS) },
  {
    name: 'restore-progress',
    options: { ...DOZEN, stalled: 'write' },
    prepare: chainSteps(...PREVIEW_STEPS, 'Merge backup'),
  },
  {
    name: 'restore-merged',
    options: DOZEN,
    prepare: chainSteps(...PREVIEW_STEPS, 'Merge backup'),
  },
  { name: 'restore-replace', options: DOZEN, prepare: chainSteps(...PREVIEW_STEPS, selectReplace) },
  {
    name: 'restore-replace-confirmation',
    options: DOZEN,
    prepare: chainSteps(...PREVIEW_STEPS, selectReplace, 'Replace my data'),
  },
  {
    name: 'restore-finished',
    options: {},
    prepare: chainSteps(...PREVIEW_STEPS, 'Restore backup'),
  },
  { name: 'recovery-corrupt', options: CORRUPT, isMain: true },
  { name: 'recovery-newer', options: { database: 'newerVersion' } },
  { name: 'recovery-full', options: { database: 'full' } },
  { name: 'recovery-failed', options: { database: 'failed' } },
  {
    name: 'recovery-restore',
    options: CORRUPT,
    prepare: chainSteps(RESTORE_BUTTON, createPickStep()),
  },
  {
    name: 'recovery-start-empty',
    options: CORRUPT,
    prepare: chainSteps('Start with an empty list'),
  },
];
