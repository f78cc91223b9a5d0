import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from '@/components/ui/backdrop';
import { Caption } from '@/components/ui/caption';
import { FormScrollView } from '@/components/ui/form-scroll-view';
import { Heading } from '@/components/ui/heading';
import { IconButton } from '@/components/ui/icon-button';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { RADII, SPACING } from '@/constants/theme';
import { useCloseOverlay } from '@/contexts/overlay-context';
import { useColors } from '@/contexts/theme-context';
import { useBackButton } from '@/hooks/use-back-button';
import { useKeyboardHeight } from '@/hooks/use-keyboard-height';

type Props = {
  title: string;
  subtitle?: string;
  /** Stays in view below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Asks before the sheet is dismissed. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
};

/** The drag handle plus a strip of backdrop. */
const TOP_CLEARANCE = 48;
/** A longer title is set smaller, so that a whole name leaves room for the content. */
const MAX_TITLE_LENGTH = 36;
const TITLE_STYLE = { variant: 'section' } as const;
const LONG_TITLE_STYLE = { variant: 'card', maxFontSizeMultiplier: 1.2 } as const;
const ANIMATION_CONFIG = { duration: 220 };

/** A bottom sheet as tall as its content. Show it with `useOpenOverlay`. */
export function Sheet({
  title,
  subtitle,
  footer,
  hasUnsavedChanges = false,
  children,
}: Props): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();
  const confirmDiscard = useDiscardGuard(hasUnsavedChanges);
  const closeOverlay = useCloseOverlay();

  function requestClose(): void {
    Keyboard.dismiss();
    confirmDiscard(closeOverlay);
  }
  useBackButton(requestClose);

  // The padding grows by the keyboard's height, and the sheet rises to fit it. The library's own
  // avoidance (BottomSheetTextInput) would miss a keyboard that was shown before the sheet opened.
  const paddingBottom = SPACING.lg + Math.max(keyboardHeight, insets.bottom);
  const titleStyle = title.length > MAX_TITLE_LENGTH ? LONG_TITLE_STYLE : TITLE_STYLE;
  const maxHeight = windowHeight - insets.top - TOP_CLEARANCE;

  return (
    <>
      <Backdrop onPress={requestClose} />
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animationConfigs={ANIMATION_CONFIG}
        topInset={insets.top}
        enablePanDownToClose={!hasUnsavedChanges}
        enableContentPanningGesture={false}
        onClose={closeOverlay}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        style={[styles.sheet, { backgroundColor: colors.surfaceElevated }]}
      >
        <BottomSheetView>
          <View
            collapsable={false}
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={requestClose}
            style={{ maxHeight, paddingBottom }}
          >
            <View style={styles.header}>
              <View style={styles.heading}>
                <Heading {...titleStyle}>{title}</Heading>
                <Caption>{subtitle}</Caption>
              </View>
              <IconButton icon="close" label="Dismiss" variant="plain" onPress={requestClose} />
            </View>
            <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </View>
        </BottomSheetView>
      </BottomSheet>
    </>
  );
}

function SheetHandle(): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.handle}>
      <View style={[styles.handleBar, { backgroundColor: colors.textSecondary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: RADII.panel, borderTopRightRadius: RADII.panel },
  handle: { alignItems: 'center', paddingVertical: 10 },
  handleBar: { width: 40, height: 5, borderRadius: RADII.pill, opacity: 0.5 },
  header: {
    flexDirection: 'row',
    paddingLeft: SPACING.page,
    paddingRight: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  heading: { flex: 1, paddingTop: 6 },
  content: { gap: 14, paddingHorizontal: SPACING.page },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.page, paddingTop: 14 },
});
