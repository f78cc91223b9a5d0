import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/chip';
import { MoneyField } from '@/components/ui/money-field';
import type { TextFieldProps } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';

type Props = TextFieldProps & { value: string; onChangeText: (text: string) => void };

const LEADING_MINUS = /^[-−]+/;

/** Chips set the leading minus of `value`, since the iOS decimal pad has no key for it. */
export function SignedMoneyField({ value, onChangeText, ...props }: Props): ReactElement {
  const isNegative = LEADING_MINUS.test(value);
  const unsignedText = value.replace(LEADING_MINUS, '');
  return (
    <View style={styles.field}>
      <MoneyField
        isNegative={isNegative}
        value={unsignedText}
        onChangeText={(text) =>
          onChangeText(isNegative ? `-${text.replace(LEADING_MINUS, '')}` : text)
        }
        {...props}
      />
      <ChipGroup>
        <Chip
          icon="add"
          label="Added"
          isSelected={!isNegative}
          onPress={() => onChangeText(unsignedText)}
        />
        <Chip
          icon="remove"
          label="Taken off"
          isSelected={isNegative}
          onPress={() => onChangeText(`-${unsignedText}`)}
        />
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.xs } });
