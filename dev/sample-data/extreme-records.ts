import { getMaxPriceMinor } from '@/domain/currency';
import { addDays } from '@/domain/iso-date';
import type { ChangeContext, Subscription } from '@/domain/subscription';

import { createSampleRecord } from './sample-record';

const NAMES_BY_CURRENCY = {
  EUR: 'International Association of Amateur Astronomers, Gold Level',
  USD: 'AT&T {{name}} $t(x) 50% O’Neil 🎬',
  KWD: 'Donaudampfschifffahrtsgesellschaftskapitänsversicherung',
  JPY: '日本経済新聞 電子版',
  GBP: 'École',
  CHF: 'x',
};

/** A 60-character name, the largest amounts, six currencies and dates far in the past. */
export function createExtremeRecords(context: ChangeContext): Subscription[] {
  return Object.entries(NAMES_BY_CURRENCY).map(([currency, name], index) =>
    createSampleRecord(
      {
        name,
        currency,
        priceMinor: getMaxPriceMinor(currency),
        cycle: index % 2 === 0 ? { kind: 'weekly' } : { kind: 'customDays', dayCount: 3650 },
        nextRenewal: addDays(context.today, index * 20 - 45),
        reminderOffsets: [90, 30, 14, 7, 0],
        notes: `${name}\n`.repeat(8),
      },
      context,
    ),
  );
}
