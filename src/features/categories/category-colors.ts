import { CATEGORY_COLORS } from '@/domain/category';

/** In order of hue. */
const NAMED_COLORS = [
  { name: 'red', color: '#EF4444' },
  { name: 'orange', color: '#F97316' },
  { name: 'amber', color: '#D97706' },
  { name: 'gold', color: '#CA8A04' },
  { name: 'lime', color: '#65A30D' },
  { name: 'green', color: '#22C55E' },
  { name: 'emerald', color: '#10B981' },
  { name: 'teal', color: '#14B8A6' },
  { name: 'cyan', color: '#06B6D4' },
  { name: 'sky', color: '#0EA5E9' },
  { name: 'blue', color: '#3B82F6' },
  { name: 'indigo', color: '#6366F1' },
  { name: 'violet', color: '#8B5CF6' },
  { name: 'purple', color: '#A855F7' },
  { name: 'magenta', color: '#D946EF' },
  { name: 'pink', color: '#EC4899' },
  { name: 'rose', color: '#F43F5E' },
  { name: 'gray', color: '#64748B' },
] as const;

export interface Swatch {
  name: (typeof NAMED_COLORS)[number]['name'] | 'custom';
  color: string;
}

/** Adds `storedColor` when it is not in the palette, as in a category from a backup file. */
export function listSwatches(storedColor: string): readonly Swatch[] {
  return CATEGORY_COLORS.includes(storedColor)
    ? NAMED_COLORS
    : [...NAMED_COLORS, { name: 'custom', color: storedColor }];
}
