import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays } from '@/domain/iso-date';
import { SwitchField } from '@/shared/ui/switch-field';
import { useData } from '@/stores/app-context';

import { ChoiceChips } from './choice-chips';
import { FormDateField } from './form-date-field';
import { useFormField } from './use-form-field';

const TRIAL_DAY_COUNTS = [7, 14, 30];

export function TrialFields(): ReactElement {
  const { t } = useTranslation('form');
  const today = useData((state) => state.today);
  const { value: isTrial, onChange: changeIsTrial } = useFormField('isTrial');
  const { value: trialEnd, onChange: changeTrialEnd } = useFormField('trialEnd');
  const choices = TRIAL_DAY_COUNTS.map((count) => ({
    label: t('dates.inDays', { count }),
    value: addDays(today, count),
  }));

  return (
    <>
      <SwitchField
        label={t('dates.trial')}
        icon="hourglass-outline"
        iconTone="trial"
        isOn={isTrial}
        onChange={changeIsTrial}
      />
      {isTrial && (
        <>
          <FormDateField name="trialEnd" label={t('dates.trialEnd')} />
          <ChoiceChips
            label={t('dates.trialLength')}
            rows={[choices]}
            value={trialEnd}
            onChange={changeTrialEnd}
          />
        </>
      )}
    </>
  );
}
