import { useEffect, useState, type ReactElement, type Ref } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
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
  style?: StyleProp<ViewStyle>;
};

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  prefix,
  suffix,
  variant = 'body',
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const colorScheme = useAppColorScheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = TYPOGRAPHY[variant];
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
          { backgroundColor: colors.surface, borderColor: error ? colors.error : idleBorderColor },
        ]}
      >
        {prefix ? (
          <Text variant={variant} color="textSecondary">
            {prefix}
          </Text>
        ) : null}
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
            { fontFamily, fontSize, color: colors.text },
            inputProps.multiline && (isTextArea ? styles.multilineInput : styles.wrappingInput),
          ]}
          {...inputProps}
        />
        {suffix ? <Text color="textSecondary">{suffix}</Text> : null}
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
    gap: SPACING.xs,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.control - 2,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
  },
  // iOS aligns multiline text to the top, so padding centres the single line.
  wrappingInput: { maxHeight: 120, paddingVertical: 15 },
  multilineInput: { minHeight: 140, maxHeight: 240, textAlignVertical: 'top' },
});
