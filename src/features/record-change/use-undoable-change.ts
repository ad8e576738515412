import { useTranslation } from 'react-i18next';

import type { ChangeContext, Subscription } from '@/domain/subscription';
import { useWriteErrorToast } from '@/features/use-write-error-toast';
import { playHaptic } from '@/shared/theme/haptics';
import type { LabeledAction } from '@/shared/ui/labeled-action';
import { showToast } from '@/shared/ui/toast';
import { useAppContext } from '@/stores/app-context';

export interface RecordChange {
  /** The records as the user saw them. */
  subscriptions: readonly Subscription[];
  /** Returns its argument for a record that it does not change. */
  transition: (subscription: Subscription, context: ChangeContext) => Subscription;
  haptic: 'success' | 'warning';
  getMessage: (firstChanged: Subscription, changedCount: number) => string;
}

interface Revision {
  before: Subscription;
  after: Subscription;
}

/** The store replaces a record's object whenever it changes, so identity detects any change. */
function areRecordsUnchanged(
  expected: readonly Subscription[],
  stored: readonly Subscription[],
): boolean {
  const storedSet = new Set(stored);
  return expected.every((subscription) => storedSet.has(subscription));
}

/**
 * Returns the function that writes a change and offers Undo. Neither the change nor its Undo
 * overwrites a record that has changed in the meantime. The function rejects when the write fails.
 */
export function useUndoableChange(): (change: RecordChange) => Promise<void> {
  const { t } = useTranslation(['actions', 'common']);
  const { dataStore } = useAppContext();
  const showWriteError = useWriteErrorToast();

  async function undoRevisions(revisions: readonly Revision[]): Promise<void> {
    const expected = revisions.map(({ after }) => after);
    const savedSubscriptions = revisions.map(({ before }) => before);
    const isUndone = await dataStore
      .getState()
      .commit((data) =>
        areRecordsUnchanged(expected, data.subscriptions) ? { savedSubscriptions } : null,
      );
    showToast({ tone: 'info', message: t(isUndone ? 'undone' : 'undoRefused') });
  }

  /** The action runs once. The toast of a failed write offers a new one. */
  function createUndoAction(revisions: readonly Revision[]): LabeledAction {
    let hasRun = false;
    return {
      label: t('common:undo'),
      onPress: () => {
        if (hasRun) return;
        hasRun = true;
        undoRevisions(revisions).catch((error: unknown) =>
          showWriteError(error, createUndoAction(revisions)),
        );
      },
    };
  }

  return async ({ subscriptions, transition, haptic, getMessage }) => {
    const revisions: Revision[] = [];
    await dataStore.getState().commit((data, context) => {
      if (!areRecordsUnchanged(subscriptions, data.subscriptions)) return null;
      for (const before of subscriptions) {
        const after = transition(before, context);
        if (after !== before) revisions.push({ before, after });
      }
      const savedSubscriptions = revisions.map(({ after }) => after);
      return savedSubscriptions.length > 0 ? { savedSubscriptions } : null;
    });

    const [firstRevision] = revisions;
    if (!firstRevision) {
      showToast({ tone: 'info', message: t('changedMeanwhile') });
      return;
    }
    playHaptic(haptic);
    showToast({
      message: getMessage(firstRevision.after, revisions.length),
      action: createUndoAction(revisions),
    });
  };
}
