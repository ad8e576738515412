import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { readShareCount } from '@/domain/form/form-schema';
import type { FormValues } from '@/domain/form/form-values';
import { LIMITS } from '@/domain/subscription-schema';
import { AppText } from '@/shared/ui/app-text';

import { DeadlineFields } from './deadline-fields';
import { FormTextField } from './form-text-field';

function ShareUnit(): ReactElement {
  const { t } = useTranslation('form');
  const count = useWatch({
    compute: ({ shareCountText }: FormValues) => readShareCount(shareCountText),
  });
  return <AppText tone="muted">{t('details.people', { count })}</AppText>;
}

export function DetailFields(): ReactElement {
  const { t } = useTranslation('form');
  const { setFocus } = useFormContext<FormValues>();

  return (
    <>
      <FormTextField
        name="notes"
        label={t('details.notes')}
        placeholder={t('details.notesPlaceholder')}
        limit={LIMITS.longTextLength}
        multiline
      />
      <FormTextField
        name="cancelMethod"
        label={t('details.cancelMethod')}
        placeholder={t('details.cancelMethodPlaceholder')}
        limit={LIMITS.longTextLength}
        onNext={() => setFocus('cancelInfo')}
      />
      <FormTextField
        name="cancelInfo"
        label={t('details.cancelInfo')}
        placeholder={t('details.cancelInfoPlaceholder')}
        limit={LIMITS.longTextLength}
        multiline
      />
      <DeadlineFields />
      <FormTextField
        name="paymentMethod"
        label={t('details.paymentMethod')}
        placeholder={t('details.paymentMethodPlaceholder')}
        limit={LIMITS.paymentMethodLength}
        autoComplete="off"
        onNext={() => setFocus('shareCountText')}
      />
      <FormTextField
        name="shareCountText"
        label={t('details.shareCount')}
        hint={t('details.shareHint')}
        placeholder="1"
        limit={LIMITS.shareCount}
        inputMode="numeric"
        selectTextOnFocus
        right={<ShareUnit />}
      />
    </>
  );
}
