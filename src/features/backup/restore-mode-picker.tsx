import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Backup } from '@/domain/backup/backup';
import { countMergeEffects } from '@/domain/backup/backup-restoration';
import { AppText } from '@/shared/ui/app-text';
import { Card } from '@/shared/ui/card';
import { ListGroup } from '@/shared/ui/list-group';
import { OptionRow } from '@/shared/ui/option-row';
import { useData } from '@/stores/app-context';

import { CountRow } from './count-row';
import type { RestoreMode } from './use-restore';

interface RestoreModePickerProps {
  backup: Backup;
  mode: RestoreMode;
  onChange: (mode: RestoreMode) => void;
}

const MODES = [
  { value: 'merge', icon: 'git-merge' },
  { value: 'replace', icon: 'swap-horizontal' },
] as const;

export function RestoreModePicker({
  backup,
  mode,
  onChange,
}: RestoreModePickerProps): ReactElement {
  const { t } = useTranslation('backup');
  const subscriptions = useData((state) => state.subscriptions);
  const { addedCount, updatedCount, skippedCount } = countMergeEffects(backup, subscriptions);

  return (
    <>
      <View className="gap-2">
        <AppText role="heading" variant="label" className="px-1">
          {t('preview.modeLabel')}
        </AppText>
        <Card
          role="radiogroup"
          aria-label={t('preview.modeLabel')}
          hasPadding={false}
          className="p-1.5"
        >
          {MODES.map(({ value, icon }) => (
            <OptionRow
              key={value}
              option={{
                value,
                icon,
                label: t(`preview.${value}`),
                description: t(`preview.${value}Description`),
              }}
              isSelected={value === mode}
              onSelect={onChange}
            />
          ))}
        </Card>
      </View>
      {mode === 'merge' ? (
        <ListGroup title={t('preview.effects')}>
          <CountRow icon="add" label={t('preview.added')} count={addedCount} />
          <CountRow icon="refresh" label={t('preview.updated')} count={updatedCount} />
          <CountRow icon="checkmark" label={t('preview.skipped')} count={skippedCount} />
        </ListGroup>
      ) : (
        <ListGroup title={t('preview.effects')}>
          <CountRow
            icon="trash"
            label={t('preview.deleted')}
            count={subscriptions.length}
            isDanger
          />
          <CountRow icon="add" label={t('preview.restored')} count={backup.subscriptions.length} />
        </ListGroup>
      )}
    </>
  );
}
