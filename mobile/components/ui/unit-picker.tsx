import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useColors } from '@/contexts/theme-context';
import { UNIT_LABELS } from '@/lib/units';
import { UNITS, type Unit } from '@/types/domain';

type Props = {
  unit: Unit;
  onChange: (unit: Unit) => void;
  style?: StyleProp<ViewStyle>;
};

const OPTIONS = UNITS.map((unit) => ({ value: unit, label: UNIT_LABELS[unit] }));

/** The options open in the layout's flow, where a sheet cannot clip them. */
export function UnitPicker({ unit, onChange, style }: Props): ReactElement {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const boxColors = { backgroundColor: colors.surface, borderColor: colors.border };

  function selectUnit(selectedUnit: Unit): void {
    setIsOpen(false);
    onChange(selectedUnit);
  }

  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="eyebrow" color="textSecondary">
        Unit
      </Text>
      <DropDownPicker
        open={isOpen}
        setOpen={setIsOpen}
        onOpen={Keyboard.dismiss}
        items={OPTIONS}
        value={unit}
        setValue={(getUnit) => onChange(getUnit(unit) as Unit)}
        listMode="SCROLLVIEW"
        dropDownDirection="BOTTOM"
        maxHeight={1000}
        // The enclosing view scrolls, and a tap selects while the keyboard is shown.
        scrollViewProps={{ scrollEnabled: false, keyboardShouldPersistTaps: 'handled' }}
        props={{
          // TouchableOpacity does not pass `role` on.
          accessibilityRole: 'button',
          'aria-label': `Unit: ${UNIT_LABELS[unit]}`,
          'aria-expanded': isOpen,
        }}
        style={[styles.box, boxColors]}
        dropDownContainerStyle={[styles.options, boxColors]}
        textStyle={[TYPOGRAPHY.body, { color: colors.text }]}
        ArrowDownIconComponent={() => <Icon name="chevron-down" />}
        ArrowUpIconComponent={() => <Icon name="chevron-up" />}
        renderListItem={({ value, isSelected }) => (
          <Touchable
            role="radio"
            aria-label={UNIT_LABELS[value]}
            aria-checked={isSelected}
            onPress={() => selectUnit(value)}
            style={styles.option}
          >
            <Text color={isSelected ? 'accent' : 'text'}>{UNIT_LABELS[value]}</Text>
            {isSelected && <Icon name="checkmark" />}
          </Touchable>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { minHeight: SIZES.control, paddingHorizontal: 14, borderRadius: RADII.control },
  options: { position: 'relative', top: 0, borderTopWidth: 0, borderRadius: RADII.control },
  option: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: 14,
  },
});
