import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QuantityField } from '@/components/ui/quantity-field';
import type { TextFieldProps } from '@/components/ui/text-field';
import { UnitPicker } from '@/components/ui/unit-picker';
import type { Unit } from '@/types/domain';

type Props = Omit<TextFieldProps, 'label' | 'style'> & {
  unit: Unit;
  onUnitChange: (unit: Unit) => void;
};

/** A quantity field beside its unit picker. */
export function AmountFields({ unit, onUnitChange, ...quantityProps }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <QuantityField label="Quantity" style={styles.column} {...quantityProps} />
      <UnitPicker unit={unit} onChange={onUnitChange} style={styles.column} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, alignItems: 'flex-start' },
  column: { flex: 1 },
});
