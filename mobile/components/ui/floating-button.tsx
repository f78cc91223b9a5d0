import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/contexts/theme-context';

/** The bottom padding that lets a list scroll clear of a `FloatingButton`. */
export const FLOATING_BUTTON_CLEARANCE = SIZES.control + 2 * SPACING.xl;

type Props = { label: string; onPress: () => void };

/** A tab's create button, in reach of the thumb. */
export function FloatingButton(props: Props): ReactElement {
  const colors = useColors();
  return (
    <Button
      icon="add"
      style={[styles.button, { boxShadow: `0 6px 18px ${colors.shadow}` }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.page,
    bottom: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADII.pill,
  },
});
