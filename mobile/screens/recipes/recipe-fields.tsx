import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/ui/panel';
import { ScreenTitle } from '@/components/ui/screen-header';
import { SectionHeader } from '@/components/ui/section-header';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import type { Field } from '@/hooks/use-field';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { estimateIngredients } from '@/lib/recipe-scaling';
import { formatListCounts } from '@/screens/lists/list-counts';
import { RecipeCost } from '@/screens/recipes/recipe-cost';
import type { Item } from '@/types/domain';

type Props = {
  isNew: boolean;
  nameField: Field<{ name: string }>;
  servingsField: Field<{ servings: number }>;
  items: Item[];
};

/** Everything above the editor's ingredient rows. */
export function RecipeFields({ isNew, nameField, servingsField, items }: Props): ReactElement {
  const cost = estimateIngredients(items);
  const isLargeText = useIsLargeText();
  const hasItems = items.length > 0;
  return (
    <View>
      <View style={styles.form}>
        <ScreenTitle title={isNew ? 'New recipe' : 'Edit recipe'} />
        <View style={styles.fields}>
          <TextField
            label="Name"
            placeholder="e.g. Pancakes"
            autoFocus={isNew}
            style={[styles.name, isLargeText && styles.fullWidth]}
            {...nameField.inputProps}
          />
          <TextField
            label="Base servings"
            keyboardType="number-pad"
            selectTextOnFocus
            style={styles.servings}
            {...servingsField.inputProps}
          />
        </View>
        {hasItems && servingsField.value && (
          <Panel>
            <RecipeCost cost={cost} servings={servingsField.value.servings} />
          </Panel>
        )}
      </View>
      <SectionHeader
        title="Ingredients"
        detail={hasItems ? formatListCounts(items.length, cost) : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 14 },
  fields: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: SPACING.md },
  name: { flexGrow: 100, flexBasis: 180 },
  fullWidth: { flexBasis: '100%' },
  servings: { flexGrow: 1, flexBasis: 120 },
});
