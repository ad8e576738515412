import type { TFunction } from 'i18next';

import type { InvalidValueError } from '@/domain/backup/backup';

/** Names the record and the field, as the file spells it. */
export function getInvalidValueMessage(
  t: TFunction<'backup'>,
  { record, fieldPath }: InvalidValueError,
): string {
  if (!record) return t('errors.invalid.file', { field: fieldPath });
  const { kind, position, name } = record;
  // A record that is not an object has no path, and lacks its first field like every other.
  const field = fieldPath || 'id';
  return name === null
    ? t(`errors.invalid.${kind}`, { position, field })
    : t(`errors.invalid.${kind}WithName`, { position, name, field });
}
