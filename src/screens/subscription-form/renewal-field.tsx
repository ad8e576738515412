import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FormValues } from '@/domain/form/form-values';
import { addDays, addMonths, type IsoDate } from '@/domain/iso-date';
import { useData } from '@/stores/app-context';

import { FormDateField } from './form-date-field';
import { useChangeValues } from './use-form-field';

export function RenewalField(): ReactElement {
  const { t } = useTranslation('form');
  const today = useData((state) => state.today);
  const changeValues = useChangeValues();
  const { isTrial, isOneTime } = useWatch({
    compute: (values: FormValues) => ({
      isTrial: values.isTrial,
      isOneTime: values.cycleChoice === 'oneTime',
    }),
  });

  const renewalChoices = [
    { label: t('dates.tomorrow'), date: addDays(today, 1) },
    { label: t('dates.inDays', { count: 7 }), date: addDays(today, 7) },
    { label: t('dates.inMonths', { count: 1 }), date: addMonths(today, 1) },
  ];
  const expiryChoices = [1, 2, 3].map((count) => ({
    label: t('dates.inYears', { count }),
    date: addMonths(today, 12 * count),
  }));

  function pickDate(nextRenewal: IsoDate): void {
    changeValues({ nextRenewal, isRenewalPicked: true });
  }

  return (
    <FormDateField
      name="nextRenewal"
      label={t(isOneTime ? 'dates.expiresOn' : 'dates.nextRenewal')}
      placeholder={isTrial ? t('dates.afterTrial') : undefined}
      quickChoices={isOneTime ? expiryChoices : renewalChoices}
      onChange={pickDate}
      onClear={isTrial ? () => changeValues({ isRenewalPicked: false }) : undefined}
    />
  );
}
