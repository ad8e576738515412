import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '@/shared/theme/tokens';

import { AppText } from './app-text';
import { joinClassNames } from './class-names';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { SwitchRow } from './switch-row';
import { useIsNarrowLayout } from './use-narrow-layout';

interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconName;
  /** A #RRGGBB color that comes from data. */
  iconColor?: string;
  value?: string;
  valueTone?: Tone;
  isDanger?: boolean;
}

interface ListRowProps extends RowContentProps {
  /** Without it the row is static and has no chevron. */
  onPress?: () => void;
  /** Replaces the chevron. */
  right?: ReactNode;
}

interface ListSwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const ROW_CLASSES = 'min-h-[54px] flex-row items-center gap-3 px-3.5 py-2.5';

function getSpokenLabel({ label, value, description }: RowContentProps): string {
  return [label, value, description].filter(Boolean).join(', ');
}

function RowContent({
  label,
  description,
  icon,
  iconColor,
  value,
  valueTone = 'muted',
  isDanger = false,
}: RowContentProps): ReactElement {
  const isNarrow = useIsNarrowLayout();

  return (
    <>
      {icon && !isNarrow && (
        <IconTile icon={icon} size={32} tone={isDanger ? 'danger' : 'accent'} color={iconColor} />
      )}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText weight="medium" tone={isDanger ? 'danger' : 'foreground'} className="shrink">
            {label}
          </AppText>
          {value !== undefined && (
            <AppText variant="caption" tone={valueTone} className="shrink">
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="caption" tone="muted">
            {description}
          </AppText>
        )}
      </View>
    </>
  );
}

export function ListRow({ onPress, right, ...contentProps }: ListRowProps): ReactElement {
  if (!onPress) {
    return (
      <View className={ROW_CLASSES}>
        <RowContent {...contentProps} />
        {right}
      </View>
    );
  }

  return (
    <Pressable
      role="button"
      aria-label={getSpokenLabel(contentProps)}
      onPress={onPress}
      className={joinClassNames(ROW_CLASSES, 'active:bg-raised')}
    >
      <RowContent {...contentProps} />
      {right ?? <Icon name="chevron-forward" size={16} tone="muted" />}
    </Pressable>
  );
}

export function ListSwitchRow({
  isOn,
  onChange,
  ...contentProps
}: ListSwitchRowProps): ReactElement {
  return (
    <SwitchRow
      label={getSpokenLabel(contentProps)}
      isOn={isOn}
      onChange={onChange}
      className={joinClassNames(ROW_CLASSES, 'active:bg-raised')}
    >
      <RowContent {...contentProps} />
    </SwitchRow>
  );
}
