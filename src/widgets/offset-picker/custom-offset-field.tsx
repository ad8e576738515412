import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseCount } from '@/domain/count-parser';
import { sortOffsets } from '@/domain/subscription-editing';
import { LIMITS } from '@/domain/subscription-schema';
import { Button } from '@/shared/ui/button';
import { TextField } from '@/shared/ui/text-field';

interface CustomOffsetFieldProps {
  offsets: readonly number[];
  onChange: (offsets: number[]) => void;
  onClose: () => void;
}

function parseOffset(offsetText: string): number | null {
  const offset = parseCount(offsetText);
  return offset !== null && offset <= LIMITS.reminderOffset ? offset : null;
}

/** Applies the offset on every keystroke, so that saving without pressing Done keeps it. */
export function CustomOffsetField({
  offsets,
  onChange,
  onClose,
}: CustomOffsetFieldProps): ReactElement {
  const { t } = useTranslation(['form', 'common']);
  const [initialOffsets] = useState(offsets);
  const [offsetText, setOffsetText] = useState('');
  const isInvalid = offsetText.trim() !== '' && parseOffset(offsetText) === null;

  function changeText(text: string): void {
    const offset = parseOffset(text);
    const isNew = offset !== null && !initialOffsets.includes(offset);
    setOffsetText(text);
    onChange(sortOffsets(isNew ? [...initialOffsets, offset] : initialOffsets));
  }

  return (
    <TextField
      label={t('offsets.custom')}
      placeholder={t('offsets.customPlaceholder', { max: LIMITS.reminderOffset })}
      error={isInvalid ? t('offsets.outOfRange', { max: LIMITS.reminderOffset }) : undefined}
      value={offsetText}
      onChangeText={changeText}
      onSubmitEditing={isInvalid ? undefined : onClose}
      inputMode="numeric"
      autoFocus
      className="pb-1"
      right={
        <Button
          variant="text"
          size="compact"
          label={t('common:done')}
          isDisabled={isInvalid}
          onPress={onClose}
        />
      }
    />
  );
}
