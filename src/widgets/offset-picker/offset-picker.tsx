import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sortOffsets } from '@/domain/subscription-editing';
import { LIMITS } from '@/domain/subscription-schema';
import { useLabels } from '@/shared/i18n/use-labels';
import { Chip } from '@/shared/ui/chip';
import { FieldError } from '@/shared/ui/field-error';

import { CustomOffsetField } from './custom-offset-field';

interface OffsetPickerProps {
  offsets: readonly number[];
  /** Receives valid offsets in descending order. */
  onChange: (offsets: number[]) => void;
}

const PRESET_OFFSETS = [0, 1, 3, 7, 14, 30];

/** Seven fill a row. The gap is padding, so that it counts toward each touch target. */
function GridChip(chipProps: ComponentProps<typeof Chip>): ReactElement {
  return (
    <View className="min-w-[14.2%]">
      <Chip {...chipProps} variant="tinted" isDense className="px-[3px]" />
    </View>
  );
}

export function OffsetPicker({ offsets, onChange }: OffsetPickerProps): ReactElement {
  const { t } = useTranslation('form');
  const { getOffsetsLabel } = useLabels();
  const [isCustomOpen, setIsCustomOpen] = useState(false);
  const [hasLimitError, setHasLimitError] = useState(false);

  const isAtLimit = offsets.length >= LIMITS.reminderOffsetCount;
  const chipOffsets = sortOffsets([...new Set([...PRESET_OFFSETS, ...offsets])]).reverse();

  function toggleOffset(offset: number): void {
    const isSelected = offsets.includes(offset);
    setIsCustomOpen(false);
    setHasLimitError(!isSelected && isAtLimit);
    if (isSelected) onChange(offsets.filter((other) => other !== offset));
    else if (!isAtLimit) onChange(sortOffsets([...offsets, offset]));
  }

  function toggleCustomField(): void {
    setHasLimitError(!isCustomOpen && isAtLimit);
    setIsCustomOpen(!isCustomOpen && !isAtLimit);
  }

  return (
    <View className="gap-1">
      <View role="group" aria-label={t('offsets.label')} className="-mx-[3px] flex-row flex-wrap">
        {chipOffsets.map((offset) => (
          <GridChip
            key={offset}
            role="checkbox"
            label={String(offset)}
            aria-label={getOffsetsLabel([offset])}
            isSelected={offsets.includes(offset)}
            onPress={() => toggleOffset(offset)}
          />
        ))}
        <GridChip
          icon="add"
          aria-label={t('offsets.addCustom')}
          isSelected={isCustomOpen}
          onPress={toggleCustomField}
        />
      </View>
      {isCustomOpen && (
        <CustomOffsetField
          offsets={offsets}
          onChange={onChange}
          onClose={() => setIsCustomOpen(false)}
        />
      )}
      {hasLimitError && (
        <FieldError message={t('offsets.tooMany', { max: LIMITS.reminderOffsetCount })} />
      )}
    </View>
  );
}
