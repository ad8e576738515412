import type { ReactElement } from 'react';

import { useFormatters } from '@/shared/i18n/use-formatters';
import { AppText } from '@/shared/ui/app-text';
import type { IconName } from '@/shared/ui/icon';
import { ListRow } from '@/shared/ui/list-row';

interface CountRowProps {
  icon: IconName;
  label: string;
  count: number;
  isDanger?: boolean;
}

export function CountRow({ count, ...rowProps }: CountRowProps): ReactElement {
  const { formatInteger } = useFormatters();

  return (
    <ListRow
      {...rowProps}
      right={
        <AppText weight="semibold" isTabular>
          {formatInteger(count)}
        </AppText>
      }
    />
  );
}
