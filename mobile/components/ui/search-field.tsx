import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';

type Props = {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ label, placeholder = label, ...props }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <TextField
        label={label}
        isLabelHidden
        placeholder={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.field}
        {...props}
      />
      {props.value !== '' && (
        <IconButton icon="close" label="Clear search" onPress={() => props.onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  field: { flex: 1 },
});
