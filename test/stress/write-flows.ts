import { enterText, pressButton, pressControl } from '@test/app/controls';
import { startNewRecord } from '@test/app/record-actions';
import { openSettings } from '@test/app/settings-actions';

import type { Subscription } from '@/domain/subscription';

import { tapNotification, type StressServices } from './stress-actions';
import { active, canceled, overdue, trial } from './stress-data';

interface WriteFlow {
  /** Leads to the screen or sheet that holds the button. */
  prepare: (services: StressServices) => Promise<void>;
  /** The button that starts the write. */
  buttonName: string | RegExp;
}

/** Opens the record's Detail screen and presses `buttonNames`, of which the last one writes. */
function createDetailFlow(record: Subscription, ...buttonNames: (string | RegExp)[]): WriteFlow {
  return {
    prepare: async (services) => {
      await tapNotification(services, record);
      for (const name of buttonNames.slice(0, -1)) await pressButton(name);
    },
    buttonName: buttonNames.at(-1)!,
  };
}

export const WRITE_FLOWS = {
  'a new record': {
    prepare: () => startNewRecord({ name: 'Musicly', price: '5' }),
    buttonName: 'Save',
  },
  'an edit': {
    prepare: async (services) => {
      await tapNotification(services, active);
      await pressButton('Edit');
      await enterText('Price', '15');
    },
    buttonName: 'Save',
  },
  'a renewal': createDetailFlow(active, 'Mark renewed'),
  'a catch-up': createDetailFlow(overdue, /^Catch up to/),
  'a catch-up of all records': {
    prepare: () => pressButton('Catch up all'),
    buttonName: 'Catch up',
  },
  'a trial conversion': createDetailFlow(trial, 'Trial converted'),
  'a cancellation': createDetailFlow(active, 'Cancel', 'Mark canceled'),
  'a reactivation': createDetailFlow(canceled, 'Reactivate', 'One cycle from today'),
  'an Undo': createDetailFlow(active, 'Mark renewed', 'Undo'),
  'a record deletion': createDetailFlow(active, 'Delete', 'Delete'),
  'a past price removal': createDetailFlow(active, /^Remove price EUR 10/),
  'a current price removal': createDetailFlow(active, /^Remove price EUR 12/, 'Remove price'),
  'a payment removal': createDetailFlow(active, /^Remove payment/),
  'a new category': {
    prepare: async () => {
      await openSettings(/^Categories,/, 'Add category');
      await enterText('Name', 'Garden');
    },
    buttonName: 'Save',
  },
  'a category deletion': {
    prepare: () => openSettings(/^Categories,/, /^Pets/, 'Delete category'),
    buttonName: 'Delete',
  },
  'new default offsets': {
    prepare: async () => {
      await openSettings(/^Remind me,/);
      await pressControl('checkbox', 'On the day');
    },
    buttonName: 'Save',
  },
  'an erase': {
    prepare: async () => {
      await openSettings('Erase all data');
      await enterText('Type ERASE to confirm', 'ERASE');
    },
    buttonName: 'Erase everything',
  },
} satisfies Record<string, WriteFlow>;
