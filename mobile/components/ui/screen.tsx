import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { useColors } from '@/contexts/theme-context';
import { useKeyboardHeight } from '@/hooks/use-keyboard-height';

type Props = {
  /** True above the tab bar, which already clears the home indicator. */
  isTab?: boolean;
  children: ReactNode;
};

/** Keeps `children` clear of the system bars and the keyboard. */
export function Screen({ isTab = false, children }: Props): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const paddingBottom = isTab || keyboardHeight > 0 ? 0 : insets.bottom;
  return (
    // Edge-to-edge Android does not resize the window, so both platforms need the padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.fill, { paddingTop: insets.top, paddingBottom }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

/** The bar that holds a screen's main actions, below its scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  return <View style={[styles.footer, { borderColor: colors.border }]}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.xl },
  footer: {
    flexShrink: 1,
    gap: 10,
    paddingHorizontal: SPACING.page,
    paddingVertical: 10,
    borderTopWidth: 1,
  },
});

/** The page margins, for the `contentContainerStyle` of a screen's list. */
export const SCREEN_CONTENT_STYLE = styles.content;
