import type { Page } from 'playwright-core';

import { buildBackupText } from '@test/builders/backup-builder';
import { buildContext } from '@test/builders/subscription-builder';
import { generateRecords } from '@dev/sample-data/generated-records';

import { openBackupScreen, pickFile } from '../file-actions';
import { pressButton } from '../page-actions';
import type { Scenario } from './scenario';

type Step = (page: Page) => Promise<unknown>;

const DOZEN = { sample: 'dozen' } as const;
const CORRUPT = { database: 'corrupt' } as const;

function chainSteps(...steps: Step[]): Scenario['prepare'] {
  return async (page) => {
    for (const step of steps) await step(page);
  };
}

function createPressStep(name: string | RegExp): Step {
  return (page) => pressButton(page, name);
}

function createPickStep(editText = (text: string) => text): Step {
  return async (page) => {
    const text = await buildBackupText({ subscriptions: generateRecords(45, buildContext()) });
    await pickFile(page, editText(text));
  };
}

const openRestore = createPressStep(/^Restore from a backup/);
const selectReplace: Step = (page) => page.getByRole('radio', { name: /^Replace/ }).click();
const PREVIEW_STEPS = [openBackupScreen, openRestore, createPickStep()];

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
    prepare: chainSteps(openBackupScreen, createPressStep('Share backup')),
  },
  {
    name: 'backup-csv',
    options: DOZEN,
    prepare: chainSteps(openBackupScreen, createPressStep(/^Export as CSV/)),
  },
  {
    name: 'backup-suggestion',
    options: {},
    isMain: true,
    prepare: chainSteps(
      openBackupScreen,
      openRestore,
      createPickStep((text) => text.replace(/"createdAt": "2027/, '"createdAt": "2026')),
      createPressStep('Restore backup'),
      createPressStep('Go to Dashboard'),
    ),
  },
  { name: 'restore', options: {}, prepare: chainSteps(openBackupScreen, openRestore) },
  ...Object.entries(FILE_EDITS).map(([errorName, editText]) => ({
    name: `restore-error-${errorName}`,
    options: {},
    prepare: chainSteps(openBackupScreen, openRestore, createPickStep(editText)),
  })),
  { name: 'restore-new-phone', options: {}, prepare: chainSteps(...PREVIEW_STEPS) },
  { name: 'restore-merge', options: DOZEN, isMain: true, prepare: chainSteps(...PREVIEW_STEPS) },
  {
    name: 'restore-progress',
    options: { ...DOZEN, stalled: 'write' },
    prepare: chainSteps(...PREVIEW_STEPS, createPressStep('Merge backup')),
  },
  {
    name: 'restore-merged',
    options: DOZEN,
    prepare: chainSteps(...PREVIEW_STEPS, createPressStep('Merge backup')),
  },
  { name: 'restore-replace', options: DOZEN, prepare: chainSteps(...PREVIEW_STEPS, selectReplace) },
  {
    name: 'restore-replace-confirmation',
    options: DOZEN,
    prepare: chainSteps(...PREVIEW_STEPS, selectReplace, createPressStep('Replace my data')),
  },
  {
    name: 'restore-finished',
    options: {},
    prepare: chainSteps(...PREVIEW_STEPS, createPressStep('Restore backup')),
  },
  { name: 'recovery-corrupt', options: CORRUPT, isMain: true },
  { name: 'recovery-newer', options: { database: 'newerVersion' } },
  { name: 'recovery-full', options: { database: 'full' } },
  { name: 'recovery-failed', options: { database: 'failed' } },
  {
    name: 'recovery-restore',
    options: CORRUPT,
    prepare: chainSteps(openRestore, createPickStep()),
  },
  {
    name: 'recovery-start-empty',
    options: CORRUPT,
    prepare: chainSteps(createPressStep('Start with an empty list')),
  },
];
