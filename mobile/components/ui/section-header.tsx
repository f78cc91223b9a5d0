import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/ui/caption';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';

type Props = { title: string; detail?: string };

export const SectionHeader = memo(function SectionHeader({ title, detail }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="eyebrow" color="textSecondary">
        {title}
      </Text>
      <Caption>{detail}</Caption>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
