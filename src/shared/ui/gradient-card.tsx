import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { applyOpacity } from '@/shared/theme/color';
import { TINT_OPACITY } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';

import { joinClassNames } from './class-names';

interface GradientCardProps extends ViewProps {
  /** Marks a card that holds an invalid input. */
  hasError?: boolean;
}

export function GradientCard({
  hasError = false,
  className,
  children,
  ...viewProps
}: GradientCardProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      {...viewProps}
      className={joinClassNames(
        'overflow-hidden rounded-card border bg-card p-5',
        hasError ? 'border-danger' : 'border-accent/25',
        className,
      )}
    >
      <LinearGradient
        colors={[applyOpacity(colors.accent, TINT_OPACITY), applyOpacity(colors.accent, 0)]}
        start={{ x: 0.1, y: 0 }}
        end={{ x: 0.55, y: 0.85 }}
        style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
      />
      {children}
    </View>
  );
}
