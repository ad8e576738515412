import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { CurrencyCode } from '@/domain/currency';
import type { IsoDate } from '@/domain/iso-date';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { Amount } from '@/shared/ui/amount';
import { AppText } from '@/shared/ui/app-text';
import { Icon } from '@/shared/ui/icon';
import type { LabeledAction } from '@/shared/ui/labeled-action';

interface AmountEntryRowProps {
  date: IsoDate;
  amountMinor: number;
  currency: CurrencyCode;
  removeAction?: LabeledAction;
  /** Badges beside the date. */
  children?: ReactNode;
}

/** A line of a price history or of a list of payments. */
export function AmountEntryRow({
  date,
  amountMinor,
  currency,
  removeAction,
  children,
}: AmountEntryRowProps): ReactElement {
  const { formatDate } = useFormatters();

  return (
    <View className="min-h-touch flex-row items-center border-t border-border">
      <View accessible className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1 py-2">
        <View className="min-w-[40%] flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <AppText variant="caption" tone="muted">
            {formatDate(date)}
          </AppText>
          {children}
        </View>
        <View className="ml-auto">
          <Amount amountMinor={amountMinor} currency={currency} />
        </View>
      </View>
      {removeAction && (
        <Pressable
          role="button"
          aria-label={removeAction.label}
          onPress={removeAction.onPress}
          className="-mr-3 h-touch w-touch items-center justify-center active:opacity-60"
        >
          <Icon name="remove-circle-outline" size={18} tone="muted" />
        </Pressable>
      )}
    </View>
  );
}
