import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeadlineKind } from '@/domain/form/form-values';
import type { NoticePeriod } from '@/domain/subscription';
import { LIMITS } from '@/domain/subscription-schema';
import { Field } from '@/shared/ui/field';

import { ChoiceChips } from './choice-chips';
import { FormDateField } from './form-date-field';
import { FormTextField } from './form-text-field';
import { useFormField } from './use-form-field';

const DEADLINE_KINDS: DeadlineKind[] = ['none', 'date', 'noticePeriod'];
const NOTICE_UNITS: NoticePeriod['unit'][] = ['days', 'months'];

function NoticePeriodFields(): ReactElement {
  const { t } = useTranslation('form');
  const { value: unit, onChange } = useFormField('noticeUnit');

  return (
    <>
      <FormTextField
        name="noticeCountText"
        label={t('deadline.noticeCount')}
        limit={unit === 'days' ? LIMITS.noticeDayCount : LIMITS.noticeMonthCount}
        inputMode="numeric"
        selectTextOnFocus
      />
      <ChoiceChips
        label={t('deadline.noticeUnit')}
        rows={[NOTICE_UNITS.map((value) => ({ value, label: t(`units.${value}`) }))]}
        value={unit}
        onChange={onChange}
      />
    </>
  );
}

export function DeadlineFields(): ReactElement {
  const { t } = useTranslation('form');
  const { value: kind, onChange } = useFormField('deadlineKind');

  return (
    <>
      <Field label={t('deadline.label')} hint={kind === 'none' ? undefined : t('deadline.hint')}>
        <ChoiceChips
          label={t('deadline.label')}
          rows={[DEADLINE_KINDS.map((value) => ({ value, label: t(`deadline.kinds.${value}`) }))]}
          value={kind}
          onChange={onChange}
        />
      </Field>
      {kind === 'date' && <FormDateField name="cancelDeadline" label={t('deadline.date')} />}
      {kind === 'noticePeriod' && <NoticePeriodFields />}
    </>
  );
}
