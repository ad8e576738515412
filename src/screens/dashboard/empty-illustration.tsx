import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { joinClassNames } from '@/shared/ui/class-names';
import { IconTile } from '@/shared/ui/icon-tile';

const SKELETON_ROWS = [
  { icon: 'film', tone: 'accent', className: 'w-full' },
  { icon: 'hourglass', tone: 'trial', className: 'w-[90%] opacity-70' },
  { icon: 'shield-checkmark', tone: 'success', className: 'w-4/5 opacity-40' },
] as const;

/** A shorter screen shows one row fewer, so that the buttons below stay visible. */
const MIN_HEIGHT_FOR_ALL_ROWS = 640;

export function EmptyIllustration(): ReactElement {
  const { height } = useWindowDimensions();
  const rows = height < MIN_HEIGHT_FOR_ALL_ROWS ? SKELETON_ROWS.slice(0, -1) : SKELETON_ROWS;

  return (
    <View className="w-full max-w-[290px] items-center gap-2">
      {rows.map(({ icon, tone, className }) => (
        <View
          key={icon}
          className={joinClassNames(
            'flex-row items-center gap-3 rounded-row border border-border bg-card px-3.5 py-[11px]',
            className,
          )}
        >
          <IconTile icon={icon} tone={tone} size={36} />
          <View className="flex-1 gap-2">
            <View className="h-2.5 w-3/5 rounded-full bg-border" />
            <View className="h-2 w-2/5 rounded-full bg-raised" />
          </View>
          <View className="h-2.5 w-10 rounded-full bg-border" />
        </View>
      ))}
    </View>
  );
}
