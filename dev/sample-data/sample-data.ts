import type { ChangeContext, Subscription } from '@/domain/subscription';
import { getZonedDate } from '@/domain/time-zone';
import { createInitialData, createReplacementChanges } from '@/domain/user-data';
import { createId } from '@/services/create-id';
import type { Services } from '@/services/services';

import { createExtremeRecords } from './extreme-records';
import { generateRecords } from './generated-records';
import { createTypicalRecords } from './typical-records';

const RECORD_FACTORIES = {
  dozen: createTypicalRecords,
  extremes: createExtremeRecords,
  '500': (context) => generateRecords(500, context),
  '5000': (context) => generateRecords(5000, context),
} satisfies Record<string, (context: ChangeContext) => Subscription[]>;

export type SampleName = keyof typeof RECORD_FACTORIES;

export const SAMPLE_NAMES: readonly SampleName[] = ['dozen', 'extremes', '500', '5000'];

/** Replaces the stored data. The app reads it at its next start. */
export async function storeSampleData(
  sampleName: SampleName,
  { repository, clock }: Services,
): Promise<void> {
  const now = clock.getNow();
  const today = getZonedDate(now, clock.getTimeZone());
  const subscriptions = RECORD_FACTORIES[sampleName]({ today, now: now.toISOString(), createId });
  const data = createInitialData('EUR');
  // A recent backup keeps the backup suggestion off the Dashboard until the clock is moved.
  const settings = { ...data.settings, lastBackupAt: now.toISOString() };
  await repository.applyChanges(createReplacementChanges({ ...data, subscriptions, settings }));
}
