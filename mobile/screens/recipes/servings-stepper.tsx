import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { MAX_SERVINGS, MIN_SERVINGS } from '@/constants/limits';
import { SIZES, SPACING } from '@/constants/theme';
import { formatCount } from '@/lib/text';

type Props = { servings: number; caption: string; onChange: (servings: number) => void };

export function ServingsStepper({ servings, caption, onChange }: Props): ReactElement {
  return (
    <View style={styles.line}>
      <View style={styles.label}>
        <Text variant="label">Servings</Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </View>
      <IconButton
        icon="remove"
        label="Fewer servings"
        disabled={servings <= MIN_SERVINGS}
        onPress={() => onChange(servings - 1)}
      />
      <Text
        aria-label={formatCount(servings, 'serving')}
        aria-live="polite"
        variant="section"
        style={styles.count}
      >
        {servings}
      </Text>
      <IconButton
        icon="add"
        label="More servings"
        disabled={servings >= MAX_SERVINGS}
        onPress={() => onChange(servings + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flex: 1 },
  count: { minWidth: SIZES.touchTarget, textAlign: 'center' },
});
