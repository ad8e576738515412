import type { Subscription } from '@/domain/subscription';
import { enterText, pressButton, pressControl } from '@test/app/controls';
import { startNewRecord } from '@test/app/record-actions';
import { openSettings } from '@test/app/settings-actions';

import { tapNotification, type StressServices } from './stress-actions';
import { activeRecord, canceledRecord, overdueRecord, trialRecord } from './stress-data';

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
      await tapNotification(services, activeRecord);
      await pressButton('Edit');
      await enterText('Price', '15');
    },
    buttonName: 'Save',
  },
  'a renewal': createDetailFlow(activeRecord, 'Mark renewed'),
  'a catch-up': createDetailFlow(overdueRecord, /^Catch up to/),
  'a catch-up of all records': {
    prepare: () => pressButton('Catch up all'),
    buttonName: 'Catch up',
  },
  'a trial conversion': createDetailFlow(trialRecord, 'Trial converted'),
  'a cancellation': createDetailFlow(activeRecord, 'Cancel', 'Mark canceled'),
  'a reactivation': createDetailFlow(canceledRecord, 'Reactivate', 'One cycle from today'),
  'an Undo': createDetailFlow(activeRecord, 'Mark renewed', 'Undo'),
  'a record deletion': createDetailFlow(activeRecord, 'Delete', 'Delete'),
  'a past price removal': createDetailFlow(activeRecord, /^Remove price EUR 10/),
  'a current price removal': createDetailFlow(activeRecord, /^Remove price EUR 12/, 'Remove price'),
  'a payment removal': createDetailFlow(activeRecord, /^Remove payment/),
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
