import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FIELD_HEADERS, type ColumnRole, type ImportField } from '@/domain/import/column-roles';
import type { ImportColumn } from '@/domain/import/import-types';
import { ListRow } from '@/shared/ui/list-row';
import { SelectField } from '@/shared/ui/select-field';

import { shortenValue } from './shorten-value';

interface ColumnRowProps {
  column: ImportColumn;
  columnIndex: number;
  onAssign: (columnIndex: number, role: ColumnRole) => void;
}

const FIRST_ROLES: readonly ColumnRole[] = [
  'name',
  'price',
  'currency',
  'cycle',
  'nextRenewal',
  'extraNotes',
  'extraCancelInfo',
  'ignored',
];
const ROLES = [...new Set([...FIRST_ROLES, ...(Object.keys(FIELD_HEADERS) as ImportField[])])];

export function ColumnRow({ column, columnIndex, onAssign }: ColumnRowProps): ReactElement {
  const { t } = useTranslation('importing');
  const label = shortenValue(column.header) || t('columns.untitled', { position: columnIndex + 1 });

  return (
    <View className="overflow-hidden rounded-row border border-border bg-card">
      <SelectField
        label={label}
        options={ROLES.map((role) => ({ value: role, label: t(`roles.${role}`) }))}
        value={column.role}
        onChange={(role) => role && onAssign(columnIndex, role)}
        renderTrigger={(openList) => (
          <ListRow
            label={label}
            description={shortenValue(column.example) || t('columns.empty')}
            value={t(`roles.${column.role ?? 'extraNotes'}`)}
            valueTone={
              column.role === null ? 'warning' : column.role === 'ignored' ? 'muted' : 'accent'
            }
            onPress={openList}
          />
        )}
      />
    </View>
  );
}
