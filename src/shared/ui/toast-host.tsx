import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { applyOpacity } from '@/shared/theme/color';
import { PALETTES } from '@/shared/theme/tokens';

import { AppText } from './app-text';
import { Button } from './button';
import { Icon } from './icon';
import { hideToast, TOAST_TYPE, type ToastContent } from './toast';
import { suspendTouches } from './touch-guard';
import { useBottomPadding } from './use-bottom-padding';

/** The height of a footer, or of the tab bar with its raised button, plus a margin. */
const BOTTOM_BAR_CLEARANCE = 78;

const SHADOW_STYLE = { boxShadow: `0 6px 20px ${applyOpacity(PALETTES.dark.black, 0.25)}` };

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});

const TONE_ICONS = {
  success: { name: 'checkmark-circle', tone: 'success' },
  error: { name: 'alert-circle', tone: 'danger' },
  info: { name: 'information-circle', tone: 'accent' },
} as const;

function renderToast({ isVisible, props }: ToastConfigParams<ToastContent>): ReactElement | null {
  // The library only makes a hidden toast transparent, which would leave its action reachable.
  if (!isVisible) return null;
  const { message, tone = 'success', action } = props;

  return (
    <View className="w-full max-w-[480px] px-gutter">
      <View
        className="min-h-field flex-row items-center gap-2.5 rounded-row border border-muted/30 bg-raised px-4 py-1"
        style={SHADOW_STYLE}
      >
        <Icon {...TONE_ICONS[tone]} />
        <AppText role="alert" weight="medium" className="flex-1 py-2">
          {message}
        </AppText>
        {action && (
          <Button
            variant="text"
            size="compact"
            label={action.label}
            onPress={() => {
              hideToast();
              suspendTouches();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { [TOAST_TYPE]: renderToast };
const SLIDE_ANIMATION = { type: 'timing', duration: 200 } as const;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

export function ToastHost(): ReactElement {
  const bottomPadding = useBottomPadding();
  const isMotionReduced = useReducedMotion();

  return (
    // The library avoids the keyboard on iOS only, and an edge-to-edge Android window is not resized.
    <KeyboardStickyView offset={{ opened: bottomPadding }} style={styles.overlay}>
      <Toast
        config={TOAST_CONFIG}
        type={TOAST_TYPE}
        position="bottom"
        bottomOffset={bottomPadding + BOTTOM_BAR_CLEARANCE}
        avoidKeyboard={false}
        animationConfig={isMotionReduced ? NO_ANIMATION : SLIDE_ANIMATION}
      />
    </KeyboardStickyView>
  );
}
