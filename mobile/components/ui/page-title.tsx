import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenTitle } from '@/components/ui/screen-header';
import { SPACING } from '@/constants/theme';

/** A `ScreenTitle` with the page margins, for use outside a screen's scrolling content. */
export function PageTitle(props: ComponentProps<typeof ScreenTitle>): ReactElement {
  return (
    <View style={styles.container}>
      <ScreenTitle {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.md },
});
