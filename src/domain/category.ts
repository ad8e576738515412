import { isWithinLength } from './text';

export interface Category {
  id: string;
  /** Null for a built-in category that was not renamed, whose name follows the app's language. */
  name: string | null;
  /** `#RRGGBB` */
  color: string;
  builtIn: boolean;
}

export type CategoryNameErrorCode = 'required' | 'tooLong' | 'duplicate';

export const MAX_CATEGORY_NAME_LENGTH = 30;

const BUILT_IN_CATEGORY_COLORS = {
  streaming: '#EF4444',
  mobile: '#14B8A6',
  internet: '#3B82F6',
  software: '#6366F1',
  aiTools: '#D946EF',
  cloudStorage: '#0EA5E9',
  domains: '#06B6D4',
  hosting: '#64748B',
  vpn: '#10B981',
  gaming: '#8B5CF6',
  music: '#22C55E',
  video: '#F43F5E',
  magazines: '#D97706',
  learning: '#A855F7',
  fitness: '#F97316',
  warranties: '#65A30D',
  insurance: '#CA8A04',
  memberships: '#EC4899',
} as const;

export type BuiltInCategoryId = keyof typeof BUILT_IN_CATEGORY_COLORS;

const BUILT_IN_CATEGORY_IDS = Object.keys(BUILT_IN_CATEGORY_COLORS) as BuiltInCategoryId[];

export const CATEGORY_COLORS: readonly string[] = Object.values(BUILT_IN_CATEGORY_COLORS);

/** Cycles through the palette, so that consecutive new categories differ. */
export function getSuggestedColor(categoryCount: number): string {
  return CATEGORY_COLORS[categoryCount % CATEGORY_COLORS.length] as string;
}

export function isBuiltInCategoryId(categoryId: string): categoryId is BuiltInCategoryId {
  return Object.hasOwn(BUILT_IN_CATEGORY_COLORS, categoryId);
}

export function createBuiltInCategories(): Category[] {
  return BUILT_IN_CATEGORY_IDS.map((id) => ({
    id,
    name: null,
    color: BUILT_IN_CATEGORY_COLORS[id],
    builtIn: true,
  }));
}

/** Two names with the same key are the same category. */
export function getCategoryNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** `otherNames` holds the displayed names of every other category. */
export function findCategoryNameError(
  name: string,
  otherNames: readonly string[],
): CategoryNameErrorCode | null {
  const nameKey = getCategoryNameKey(name);
  if (nameKey === '') return 'required';
  if (!isWithinLength(name.trim(), MAX_CATEGORY_NAME_LENGTH)) return 'tooLong';
  return otherNames.some((other) => getCategoryNameKey(other) === nameKey) ? 'duplicate' : null;
}
