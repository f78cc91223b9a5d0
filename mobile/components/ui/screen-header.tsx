import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Heading } from '@/components/ui/heading';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SIZES, SPACING } from '@/constants/theme';
import { usePreviousScreenTitle } from '@/hooks/use-previous-screen-title';

type ScreenTitleProps = { title: string; eyebrow?: string };

/** A longer title would fill half of a narrow screen at full size. */
const MAX_TITLE_LENGTH = 28;
/** That of the title, so that the eyebrow stays the smaller of the two. */
const MAX_EYEBROW_FONT_SCALE = 1.3;

export function ScreenTitle({ title, eyebrow }: ScreenTitleProps): ReactElement {
  return (
    <View style={styles.title}>
      {eyebrow ? (
        <Text
          variant="eyebrow"
          color="accent"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_EYEBROW_FONT_SCALE}
        >
          {eyebrow}
        </Text>
      ) : null}
      <Heading variant={title.length > MAX_TITLE_LENGTH ? 'section' : 'title'}>{title}</Heading>
    </View>
  );
}

/** A tab's title, with icon buttons as `children`. */
export function TabHeader({
  children,
  ...titleProps
}: ScreenTitleProps & { children?: ReactNode }): ReactElement {
  return (
    <View style={[styles.bar, styles.tabBar]}>
      <ScreenTitle {...titleProps} />
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

/** A screen opened by a link has no history to return to. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** A stack screen's back button, with icon buttons as `children`. */
export function BackBar({ children }: { children?: ReactNode }): ReactElement {
  const label = usePreviousScreenTitle() ?? 'Back';
  return (
    <View style={styles.bar}>
      <Touchable aria-label="Back" onPress={goBack} style={styles.back}>
        <Icon name="chevron-back" size={22} />
        <Text color="accent" numberOfLines={1} style={styles.title}>
          {label}
        </Text>
      </Touchable>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.page,
    paddingTop: 14,
    paddingBottom: SPACING.xs,
  },
  tabBar: { paddingBottom: SPACING.md },
  title: { flexShrink: 1 },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  back: {
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    marginLeft: -6,
    paddingRight: SPACING.md,
  },
});
