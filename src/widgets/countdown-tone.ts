import type { Countdown } from '@/domain/key-date';

export type CountdownTone = 'danger' | 'trial' | 'warning' | 'muted';

const WARNING_DAY_COUNT = 7;

export function getCountdownTone({ kind, dayCount }: Countdown): CountdownTone {
  if (dayCount < 0) return 'danger';
  if (kind === 'trial') return 'trial';
  return dayCount <= WARNING_DAY_COUNT ? 'warning' : 'muted';
}
