import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/chip';
import { QuantityField } from '@/components/ui/quantity-field';
import { SPACING } from '@/constants/theme';
import type { DraftItem } from '@/lib/closing-draft';
import type { ClosingForm } from '@/screens/closing/use-closing-form';

type Props = { item: DraftItem; form: ClosingForm };

/** Offers the pack size below a price row, so that a bag's price is not learned for a recipe's 200 g. */
export function PackageInput({ item, form }: Props): ReactElement {
  const [isRequested, setIsRequested] = useState(false);
  const text = form.packageTexts[item.id];
  return (
    <View style={styles.container}>
      {isRequested || text !== undefined ? (
        <QuantityField
          label={`${item.name} is sold in packs of`}
          unit={item.unit}
          autoFocus={isRequested}
          value={text ?? ''}
          error={form.packageErrors[item.id]}
          onChangeText={(newText) => form.setPackageText(item.id, newText)}
        />
      ) : (
        <ChipGroup>
          <Chip
            label="Bought a bigger pack?"
            accessibilityLabel={`Bought a bigger pack of ${item.name}?`}
            onPress={() => setIsRequested(true)}
          />
        </ChipGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligned with the row's text.
  container: { paddingLeft: 58, paddingRight: SPACING.sm, paddingBottom: SPACING.sm },
});
