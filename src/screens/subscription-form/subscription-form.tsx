import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { FormFieldName } from '@/domain/form/form-schema';
import { hasOptionalDetails } from '@/domain/form/form-values';
import type { Subscription } from '@/domain/subscription';
import { FieldButton } from '@/shared/ui/field-button';

import { CategoryField } from './category-field';
import { CycleFields } from './cycle-fields';
import { DetailFields } from './detail-fields';
import { findFirstErrorField, isDetailField } from './field-order';
import { FieldPair } from './field-pair';
import { NameField } from './name-field';
import { PriceCard } from './price-card';
import { PriceDateField } from './price-date-field';
import { ReminderFields } from './reminder-fields';
import { RenewalField } from './renewal-field';
import { SaveButton } from './save-button';
import { SubscriptionFormLayout } from './subscription-form-layout';
import { TrialFields } from './trial-fields';
import { useSubscriptionForm } from './use-subscription-form';

interface SubscriptionFormProps {
  /** Undefined when adding. */
  subscription: Subscription | undefined;
}

/** Each field subscribes to its own values, so a keystroke does not render this component. */
export function SubscriptionForm({ subscription }: SubscriptionFormProps): ReactElement {
  const { t } = useTranslation('form');
  const [original] = useState(subscription);
  const form = useSubscriptionForm(original);
  const [areDetailsOpen, setAreDetailsOpen] = useState(() => hasOptionalDetails(form.getValues()));
  const [scrollTarget, setScrollTarget] = useState<FormFieldName | null>(null);

  function revealErrors(fieldNames: string[]): void {
    Keyboard.dismiss();
    if (fieldNames.some(isDetailField)) setAreDetailsOpen(true);
    setScrollTarget(findFirstErrorField(fieldNames));
  }

  return (
    <FormProvider {...form}>
      <SubscriptionFormLayout
        title={t(original ? 'editTitle' : 'addTitle')}
        footer={<SaveButton original={original} onInvalid={revealErrors} />}
        scrollTarget={scrollTarget}
        onScrolled={() => setScrollTarget(null)}
      >
        <NameField original={original} />
        <PriceCard />
        {original && <PriceDateField original={original} />}
        <CycleFields />
        <FieldPair left={<RenewalField />} right={<CategoryField />} />
        <TrialFields />
        <ReminderFields isCanceled={original?.status === 'canceled'} />
        <FieldButton
          icon="document-text-outline"
          text={t('details.title')}
          isExpanded={areDetailsOpen}
          onPress={() => {
            setAreDetailsOpen(!areDetailsOpen);
            if (!areDetailsOpen) setScrollTarget('notes');
          }}
        />
        {areDetailsOpen && <DetailFields />}
      </SubscriptionFormLayout>
    </FormProvider>
  );
}
