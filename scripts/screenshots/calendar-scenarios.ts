import type { Page } from 'playwright-core';

import { pressButton, scrollDown } from '../page-actions';
import { addCanceledRecord } from '../record-actions';
import type { Scenario } from './scenario';

async function openCalendar(page: Page): Promise<void> {
  await pressButton(page, 'Calendar');
}

export const scenarios: Scenario[] = [
  {
    name: 'calendar',
    options: { sample: 'dozen' },
    isMain: true,
    prepare: async (page) => {
      await openCalendar(page);
      await pressButton(page, /^Nothing on this day/);
    },
  },
  { name: 'calendar-empty-day', options: { sample: 'dozen' }, prepare: openCalendar },
  {
    name: 'calendar-empty',
    options: {},
    prepare: async (page) => {
      await addCanceledRecord(page);
      await openCalendar(page);
    },
  },
  { name: 'calendar-500', options: { sample: '500' }, prepare: openCalendar },
  {
    name: 'calendar-extremes',
    options: { sample: 'extremes' },
    isMain: true,
    prepare: async (page) => {
      await openCalendar(page);
      await pressButton(page, 'Next month');
      await scrollDown(page, 1000);
    },
  },
];
