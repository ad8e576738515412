import { useTranslation } from 'react-i18next';

import type { CurrencyCode } from '@/domain/currency';
import { setMonthlyBudget } from '@/domain/spending/budget';
import { useWrite } from '@/features/use-write';
import { playHaptic } from '@/shared/theme/haptics';
import { showToast } from '@/shared/ui/toast';
import { useData } from '@/stores/app-context';

interface BudgetWriter {
  /** A null `budgetMinor` removes the budget. Resolves to whether the write succeeded. */
  saveBudget: (budgetMinor: number | null) => Promise<boolean>;
  isSaving: boolean;
}

export function useSaveBudget(currency: CurrencyCode): BudgetWriter {
  const { t } = useTranslation('spending');
  const commit = useData((state) => state.commit);
  const { runWrite, isWriting } = useWrite();

  function saveBudget(budgetMinor: number | null): Promise<boolean> {
    return runWrite(async () => {
      await commit(({ settings }) => ({
        settings: setMonthlyBudget(settings, currency, budgetMinor),
      }));
      const isRemoved = budgetMinor === null;
      playHaptic(isRemoved ? 'warning' : 'success');
      showToast({ message: t(isRemoved ? 'budget.removed' : 'budget.saved') });
    });
  }

  return { saveBudget, isSaving: isWriting };
}
