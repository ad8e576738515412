import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useId, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHEET_ANIMATION_CONFIG } from '@/shared/theme/motion';

import { AppText } from './app-text';
import { SheetBackdrop, SheetBackground, SheetHandle } from './sheet-chrome';
import {
  addOpenSheet,
  isSheetOpen,
  removeOpenSheet,
  useSheetStackStore,
} from './sheet-stack.store';
import { hideToast } from './toast';
import { suspendTouches } from './touch-guard';
import { useAndroidBack } from './use-android-back';
import { useAnnouncement } from './use-announcement';
import { useBottomPadding } from './use-bottom-padding';

interface PresentedSheetProps {
  title: string;
  message?: string;
  /** Called on a backdrop press, a swipe down and Android Back. It must set `isOpen` to false. */
  onClose: () => void;
  /** Turn off for content with its own vertical gesture. The handle still drags the sheet. */
  isContentDraggable?: boolean;
  children: ReactNode;
}

interface SheetProps extends PresentedSheetProps {
  isOpen: boolean;
}

interface SheetContentProps extends PresentedSheetProps {
  sheetId: string;
}

const TOP_MARGIN = 12;

/**
 * Renders `children` in the portal of `UiProviders`, so they see only the contexts above it. Each
 * opening mounts a new modal, and a closing one keeps its last content during the exit animation.
 */
export function Sheet({ isOpen, ...sheetProps }: SheetProps): ReactElement | null {
  return isOpen ? <PresentedSheet {...sheetProps} /> : null;
}

function PresentedSheet({
  title,
  message,
  onClose,
  isContentDraggable = true,
  children,
}: PresentedSheetProps): ReactElement {
  const sheetId = useId();
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  useAnnouncement(title);
  useAndroidBack(onClose);

  // A layout effect, so that `dismiss` runs before the library unmounts its portal.
  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    hideToast();
    suspendTouches();
    addOpenSheet(sheetId);
    modal?.present();
    return () => {
      removeOpenSheet(sheetId);
      modal?.dismiss();
    };
  }, [sheetId]);

  function handleDismiss(): void {
    // A modal that the parent closed reports it late, when the parent may have opened another.
    if (isSheetOpen(sheetId)) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      enableContentPanningGesture={isContentDraggable}
      topInset={insets.top + TOP_MARGIN}
      animationConfigs={SHEET_ANIMATION_CONFIG}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // By default the whole sheet is one accessibility element.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetContent sheetId={sheetId} title={title} message={message} onClose={onClose}>
          {children}
        </SheetContent>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetContent({
  sheetId,
  title,
  message,
  onClose,
  children,
}: SheetContentProps): ReactElement {
  const paddingBottom = useBottomPadding();
  // A covered or closing sheet takes no input, so a double tap cannot confirm twice.
  const isTopmost = useSheetStackStore(({ sheetIds }) => sheetIds.at(-1) === sheetId);

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isTopmost}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onClose}
      className="gap-4 px-gutter"
      style={{ paddingBottom, pointerEvents: isTopmost ? 'auto' : 'none' }}
    >
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText tone="muted" className="-mt-2">
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}
