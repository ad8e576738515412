import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CatalogService } from '@/domain/catalog/service-catalog';
import { getNameChanges, getSuggestionChanges } from '@/domain/form/form-changes';
import type { FormValues } from '@/domain/form/form-values';
import type { Subscription } from '@/domain/subscription';
import { LIMITS } from '@/domain/subscription-schema';
import { normalizeSearchText } from '@/domain/text';
import { ServiceIcon } from '@/shared/ui/service-icon';
import { TextField } from '@/shared/ui/text-field';
import { useAppContext, useCategory } from '@/stores/app-context';

import { ScrollAnchor } from './scroll-anchor';
import { ServiceSuggestions } from './service-suggestions';
import { useErrorText } from './use-error-text';
import { useChangeValues, useFormField } from './use-form-field';

interface NameFieldProps {
  original: Subscription | undefined;
}

/** Read once, so that a record is not its own duplicate in the moment after it is saved. */
function useOtherNames(original: Subscription | undefined): Set<string> {
  const { dataStore } = useAppContext();
  const [otherNames] = useState(() => {
    const others = dataStore
      .getState()
      .subscriptions.filter(({ id, status }) => id !== original?.id && status !== 'canceled');
    return new Set(others.map(({ name }) => normalizeSearchText(name)));
  });
  return otherNames;
}

export function NameField({ original }: NameFieldProps): ReactElement {
  const { t } = useTranslation('form');
  const { getValues, setFocus } = useFormContext<FormValues>();
  const { value: name, errorCode, registerInput } = useFormField('name');
  const [serviceId, categoryId, isServicePicked] = useWatch<
    FormValues,
    ['serviceId', 'categoryId', 'isServicePicked']
  >({ name: ['serviceId', 'categoryId', 'isServicePicked'] });
  const category = useCategory(categoryId);
  const changeValues = useChangeValues();
  const errorText = useErrorText(errorCode, LIMITS.nameLength);
  const otherNames = useOtherNames(original);
  const isDuplicate = name !== original?.name && otherNames.has(normalizeSearchText(name));

  function selectService(service: CatalogService): void {
    changeValues(getSuggestionChanges(service));
    setFocus('priceText');
  }

  return (
    <ScrollAnchor fieldName="name">
      <TextField
        ref={registerInput}
        variant="section"
        label={t('name.label')}
        isLabelHidden
        placeholder={t('name.label')}
        value={name}
        error={errorText}
        hint={isDuplicate ? t('name.duplicate') : undefined}
        onChangeText={(text) => changeValues(getNameChanges(getValues(), text))}
        onNext={() => setFocus('priceText')}
        autoFocus={!original}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        left={
          <View className="-ml-2 py-1.5">
            <ServiceIcon name={name} serviceId={serviceId} category={category} />
          </View>
        }
      />
      {/* A suggestion replaces the cycle, which a stored record must keep. */}
      {!original && !isServicePicked && (
        <ServiceSuggestions query={name} onSelect={selectService} />
      )}
    </ScrollAnchor>
  );
}
