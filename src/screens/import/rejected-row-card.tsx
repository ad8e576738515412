import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RejectedRow } from '@/domain/import/import-types';
import { LIMITS } from '@/domain/subscription-schema';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { Banner } from '@/shared/ui/banner';

import { shortenValue } from './shorten-value';

interface RejectedRowCardProps {
  row: RejectedRow;
}

export function RejectedRowCard({ row }: RejectedRowCardProps): ReactElement {
  const { t } = useTranslation('importing');
  const { formatInteger } = useFormatters();
  const { rowNumber, cause } = row;
  const name = shortenValue(row.name);
  const limit = cause === 'nameTooLong' ? LIMITS.nameLength : LIMITS.longTextLength;

  return (
    <View accessible>
      <Banner
        icon="alert"
        tone="danger"
        title={t(name === '' ? 'rejected.row' : 'rejected.namedRow', { rowNumber, name })}
        message={t(`causes.${cause}`, {
          value: shortenValue(row.value),
          limit: formatInteger(limit),
        })}
      />
    </View>
  );
}
