import { isBuiltInCategoryId, type BuiltInCategoryId, type Category } from '@/domain/category';

import type { IconName } from './icon';

const BUILT_IN_ICON_NAMES: Record<BuiltInCategoryId, IconName> = {
  streaming: 'tv',
  mobile: 'phone-portrait',
  internet: 'wifi',
  software: 'apps',
  aiTools: 'sparkles',
  cloudStorage: 'cloud',
  domains: 'globe',
  hosting: 'server',
  vpn: 'lock-closed',
  gaming: 'game-controller',
  music: 'musical-notes',
  video: 'videocam',
  magazines: 'newspaper',
  learning: 'school',
  fitness: 'barbell',
  warranties: 'shield-checkmark',
  insurance: 'umbrella',
  memberships: 'id-card',
};

export function getCategoryIconName(category: Category | null): IconName {
  if (category === null) return 'pricetag-outline';
  return isBuiltInCategoryId(category.id) ? BUILT_IN_ICON_NAMES[category.id] : 'pricetag';
}
