import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CycleUnit } from '@/domain/billing-cycle';
import { MAX_CUSTOM_COUNTS, type CycleChoice } from '@/domain/form/form-values';
import { useLabels } from '@/shared/i18n/use-labels';
import { Field } from '@/shared/ui/field';

import { ChoiceChips } from './choice-chips';
import { FormTextField } from './form-text-field';
import { useFormField } from './use-form-field';

const CYCLE_ROWS: CycleChoice[][] = [
  ['weekly', 'monthly', 'quarterly'],
  ['semiannual', 'yearly', 'custom', 'oneTime'],
];
const CUSTOM_UNITS: CycleUnit[] = ['days', 'weeks', 'months', 'years'];

function CustomCycleFields(): ReactElement {
  const { t } = useTranslation('form');
  const { value: unit, onChange } = useFormField('customUnit');

  return (
    <>
      <FormTextField
        name="customCountText"
        label={t('cycle.count')}
        limit={MAX_CUSTOM_COUNTS[unit]}
        inputMode="numeric"
        selectTextOnFocus
      />
      <ChoiceChips
        label={t('cycle.unit')}
        rows={[CUSTOM_UNITS.map((value) => ({ value, label: t(`units.${value}`) }))]}
        value={unit}
        onChange={onChange}
      />
    </>
  );
}

export function CycleFields(): ReactElement {
  const { t } = useTranslation('form');
  const { getCycleLabel } = useLabels();
  const { value: cycleChoice, onChange } = useFormField('cycleChoice');
  const rows = CYCLE_ROWS.map((row) =>
    row.map((kind) => ({
      value: kind,
      label: kind === 'custom' ? t('cycle.custom') : getCycleLabel({ kind }),
    })),
  );

  return (
    <>
      <Field label={t('cycle.label')}>
        <ChoiceChips label={t('cycle.label')} rows={rows} value={cycleChoice} onChange={onChange} />
      </Field>
      {cycleChoice === 'custom' && <CustomCycleFields />}
    </>
  );
}
