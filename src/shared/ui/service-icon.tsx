import type { ReactElement } from 'react';

import { findServiceById } from '@/domain/catalog/service-catalog';
import type { Category } from '@/domain/category';
import { SIZES } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';

import { BrandTile } from './brand-tile';
import { getCategoryIconName } from './category-icon-names';
import { IconTile } from './icon-tile';
import { Monogram } from './monogram';

interface ServiceIconProps {
  name: string;
  serviceId: string | null;
  category: Category | null;
  size?: number;
}

/** Decorative: the record's name is always rendered beside it. */
export function ServiceIcon({
  name,
  serviceId,
  category,
  size = SIZES.tile,
}: ServiceIconProps): ReactElement {
  const { colors } = useTheme();
  const service = findServiceById(serviceId);
  if (service) return <BrandTile service={service} size={size} />;

  const color = category?.color ?? colors.accent;
  // The user's own categories share one icon, so an initial distinguishes their records.
  if (category?.builtIn || name.trim() === '') {
    return <IconTile icon={getCategoryIconName(category)} color={color} size={size} />;
  }
  return (
    <IconTile color={color} size={size}>
      <Monogram name={name} tileSize={size} color={color} />
    </IconTile>
  );
}
