import type { ReactElement, Ref } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { TYPOGRAPHY, type ColorName, type TextVariant } from '@/constants/theme';
import { useColors } from '@/contexts/theme-context';

type Props = TextProps & { ref?: Ref<NativeText>; variant?: TextVariant; color?: ColorName };

/** Large text needs less enlarging than body text, and would otherwise break inside a figure. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.3,
  section: 1.5,
  card: 1.6,
};

export function Text({ variant = 'body', color = 'text', style, ...props }: Props): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      // Unlike `View`, the native `Text` ignores `aria-live`.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
