import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { Subscription } from '@/domain/subscription';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { RowLayout } from '@/widgets/subscription-row/row-layout';

interface RecordLinkRowProps extends Omit<ComponentProps<typeof RowLayout>, 'notice'> {
  subscription: Subscription;
}

/** A row without actions, which opens the record's Detail screen. */
export function RecordLinkRow(rowProps: RecordLinkRowProps): ReactElement {
  const { subscription, subtitle, price, caption } = rowProps;
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const amountText = price && formatMoney(price.priceMinor, price.currency);

  return (
    <Pressable
      role="button"
      aria-label={[subscription.name, subtitle, amountText, caption].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Detail', { subscriptionId: subscription.id })}
      className="active:opacity-70"
    >
      <RowLayout {...rowProps} />
    </Pressable>
  );
}
