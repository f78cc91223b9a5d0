import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/contexts/theme-context';
import { ShowToastContext, type Toast } from '@/contexts/toast-context';
import { useKeyboardHeight } from '@/hooks/use-keyboard-height';

const TOAST_DURATION_MS = 6000;
/** Clears the tab bar and the buttons above it. */
const BOTTOM_OFFSET = 150;

function ToastView({ toast, onHide }: { toast: Toast; onHide: () => void }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const { message, isError, action } = toast;
  // An error sits at the top, where it covers neither the form nor its button.
  const position =
    isError || keyboardHeight > 0
      ? { top: insets.top + SPACING.sm }
      : { bottom: insets.bottom + BOTTOM_OFFSET };

  return (
    <Animated.View entering={FadeIn.duration(150)} style={[styles.container, position]}>
      <View
        role="alert"
        style={[
          styles.toast,
          {
            backgroundColor: colors.surfaceElevated,
            borderColor: isError ? colors.error : colors.borderAccent,
            boxShadow: `0 6px 18px ${colors.shadow}`,
          },
        ]}
      >
        {isError && <Icon name="alert-circle" color="error" />}
        <Text variant="label" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={() => {
              onHide();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="strong" color="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && <ToastView toast={toast} onHide={() => setToast(null)} />}
    </ShowToastContext>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.page,
    right: SPACING.page,
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADII.control,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingVertical: SPACING.sm, pointerEvents: 'none' },
  action: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center' },
});
