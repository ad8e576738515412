import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/shared/ui/button';
import { ListGroup } from '@/shared/ui/list-group';
import { StatusPage } from '@/shared/ui/status-page';

import { CountRow } from './count-row';
import type { RestoreOutcome } from './use-restore';

interface RestoreResultProps {
  outcome: RestoreOutcome;
  onDone: () => void;
}

const SUCCESS_PROPS = { icon: 'checkmark-circle', tone: 'success' } as const;

export function RestoreResult({ outcome, onDone }: RestoreResultProps): ReactElement {
  const { t } = useTranslation('backup');
  const doneButton = <Button label={t('result.action')} onPress={onDone} />;

  if (outcome.mode === 'replace') {
    const message = t('result.replaced', { count: outcome.subscriptionCount });
    return (
      <StatusPage {...SUCCESS_PROPS} title={t('result.replacedTitle')} message={message}>
        {doneButton}
      </StatusPage>
    );
  }

  const { addedCount, updatedCount } = outcome.counts;
  if (addedCount + updatedCount === 0) {
    return (
      <StatusPage
        {...SUCCESS_PROPS}
        title={t('result.unchangedTitle')}
        message={t('result.unchanged')}
      >
        {doneButton}
      </StatusPage>
    );
  }

  return (
    <StatusPage {...SUCCESS_PROPS} title={t('result.mergedTitle')}>
      <View className="pb-5">
        <ListGroup>
          <CountRow icon="add" label={t('preview.added')} count={addedCount} />
          <CountRow icon="refresh" label={t('preview.updated')} count={updatedCount} />
        </ListGroup>
      </View>
      {doneButton}
    </StatusPage>
  );
}
