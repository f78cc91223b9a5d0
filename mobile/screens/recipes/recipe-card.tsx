import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { useOpenOverlay } from '@/contexts/overlay-context';
import { useColors } from '@/contexts/theme-context';
import { estimateIngredients } from '@/lib/recipe-scaling';
import { formatCount, joinDetails } from '@/lib/text';
import { ActivateRecipeSheet } from '@/screens/recipes/activate-recipe-sheet';
import { RecipeCost } from '@/screens/recipes/recipe-cost';
import type { Recipe } from '@/types/recipe';

function formatStatus({ activeServings, isInTrip, ingredients }: Recipe): string {
  if (activeServings !== null) {
    return `${formatCount(activeServings, 'serving')} in your ${isInTrip ? 'trip' : 'next trip'}`;
  }
  const atHomeCount = ingredients.filter(({ atHome }) => atHome).length;
  return joinDetails(
    `${ingredients.length - atHomeCount} to buy`,
    atHomeCount > 0 && `${atHomeCount} at home`,
  );
}

export function RecipeCard({ recipe }: { recipe: Recipe }): ReactElement {
  const colors = useColors();
  const openOverlay = useOpenOverlay();
  const cost = estimateIngredients(recipe.ingredients);
  const isActive = recipe.activeServings !== null;
  const hasIngredients = recipe.ingredients.length > 0;
  const actionLabel = isActive ? 'Change' : 'Activate';

  return (
    <Card isHighlighted={isActive} style={styles.card}>
      <Touchable onPress={() => router.push(`/recipes/${recipe.id}`)} style={styles.summary}>
        <View style={styles.heading}>
          <View style={styles.title}>
            <Text variant="card">{recipe.name}</Text>
            <Text variant="caption" color="textSecondary">
              {joinDetails(
                `Serves ${recipe.baseServings}`,
                !hasIngredients && 'no ingredients yet',
                cost.unpricedCount > 0 && `${cost.unpricedCount} without a price`,
              )}
            </Text>
          </View>
          {isActive && <Badge label="Active" color="success" />}
        </View>
        {hasIngredients && <RecipeCost cost={cost} servings={recipe.baseServings} />}
      </Touchable>
      {(hasIngredients || isActive) && (
        <View style={[styles.footer, { borderColor: colors.border }]}>
          <Text variant="caption" color="textSecondary" style={styles.status}>
            {formatStatus(recipe)}
          </Text>
          <Chip
            icon={isActive ? 'options-outline' : 'cart-outline'}
            label={actionLabel}
            accessibilityLabel={`${actionLabel}: ${recipe.name}`}
            onPress={() => openOverlay(<ActivateRecipeSheet recipe={recipe} />)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, marginBottom: 10 },
  summary: { gap: SPACING.sm, padding: SPACING.lg, paddingBottom: SPACING.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1, gap: SPACING.xxs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    borderTopWidth: 1,
  },
  status: { flexGrow: 1, flexBasis: 110 },
});
