import { useEffect, useState, type ReactElement, type Ref } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

import { Text } from '@/components/ui/text';
import { RADII, SIZES, SPACING, TYPOGRAPHY, type TextVariant } from '@/constants/theme';
import { useAppColorScheme, useColors } from '@/contexts/theme-context';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  ref?: Ref<TextInput>;
  label: string;
  /** Leaves `label` to screen readers. */
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  prefix?: string;
  suffix?: string;
  variant?: Extract<TextVariant, 'body' | 'figure' | 'title'>;
  /** A small box that is as wide as its text, for an amount at the end of a row. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** `CHF 12` needs the space that `$12` does not. */
const ENDS_WITH_LETTER = /[a-z.]$/i;

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  prefix,
  suffix,
  variant = 'body',
  isCompact = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const colorScheme = useAppColorScheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize, fontVariant }: TextStyle = TYPOGRAPHY[variant];
  const isTextArea = inputProps.multiline && inputProps.submitBehavior !== 'submit';
  const idleBorderColor = isFocused ? colors.accent : colors.border;

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="eyebrow" color="textSecondary">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          isCompact && styles.compactBox,
          { backgroundColor: colors.surface, borderColor: error ? colors.error : idleBorderColor },
        ]}
      >
        {prefix ? (
          <Text
            variant={variant}
            color={inputProps.value ? 'text' : 'textSecondary'}
            style={ENDS_WITH_LETTER.test(prefix) && styles.wordPrefix}
          >
            {prefix}
          </Text>
        ) : null}
        <View style={isCompact ? styles.compactInputArea : styles.inputArea}>
          {isCompact && (
            <Text aria-hidden variant={variant} numberOfLines={1} style={styles.sizer}>
              {inputProps.value || inputProps.placeholder}
            </Text>
          )}
          <TextInput
            aria-label={label}
            keyboardAppearance={colorScheme}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.accent}
            selectionColor={colors.borderAccent}
            maxFontSizeMultiplier={variant === 'title' ? 1.3 : 2}
            returnKeyType={isTextArea ? 'default' : 'done'}
            // iOS number pads have no return key. Without a label, the first one after launch also
            // lacks the toolbar button that stands in for it.
            inputAccessoryViewButtonLabel={inputProps.returnKeyType === 'next' ? 'Next' : 'Done'}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              { fontFamily, fontSize, fontVariant, color: colors.text },
              isCompact && styles.compactInput,
              inputProps.multiline && (isTextArea ? styles.multilineInput : styles.wrappingInput),
            ]}
            {...inputProps}
          />
        </View>
        {suffix ? (
          <Text variant={variant} color="textSecondary" style={!isCompact && styles.suffix}>
            {suffix}
          </Text>
        ) : null}
      </View>
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  // iOS has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <Text role="alert" variant="caption" color="error">
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  compactBox: { paddingLeft: 10, paddingRight: 7 },
  wordPrefix: { marginRight: SPACING.xs },
  suffix: { marginLeft: SPACING.xs },
  inputArea: { flex: 1, minWidth: 0 },
  compactInputArea: {
    flexShrink: 1,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
  },
  // An invisible copy of the text sets the width. Its padding holds the caret.
  sizer: { opacity: 0, paddingRight: 3, paddingVertical: SPACING.xs },
  compactInput: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    minHeight: 0,
    paddingVertical: 0,
  },
  input: {
    minHeight: SIZES.control - 2,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
  },
  // iOS aligns multiline text to the top, so padding centres the single line.
  wrappingInput: { maxHeight: 120, paddingVertical: 15 },
  multilineInput: { minHeight: 140, maxHeight: 240, textAlignVertical: 'top' },
});
