import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SPACING } from '@/constants/theme';

type Props = { buttons: (Omit<ComponentProps<typeof Button>, 'style'> | false)[] };

/** Buttons of equal width, side by side. A `false` entry is omitted. */
export function ButtonRow({ buttons }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {buttons.map(
        (props) => props && <Button key={props.label} style={styles.button} {...props} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  button: { flex: 1, paddingHorizontal: SPACING.sm },
});
