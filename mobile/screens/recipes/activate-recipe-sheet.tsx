import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LineTotal } from '@/components/line-total';
import { Button } from '@/components/ui/button';
import { CheckboxRow } from '@/components/ui/checkbox-row';
import { QueryView } from '@/components/ui/query-view';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useCloseOverlay } from '@/contexts/overlay-context';
import { useMoneyFormat } from '@/contexts/settings-context';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { useOpenTrip } from '@/hooks/use-open-trip';
import { formatEstimate } from '@/lib/estimate';
import {
  estimateIngredients,
  getCostPerServing,
  getIngredientCost,
  scaleIngredients,
} from '@/lib/recipe-scaling';
import { applyActivation, getShareOverrides } from '@/lib/recipe-shares';
import { formatCount } from '@/lib/text';
import { formatIngredientCaption, formatSubmitLabel } from '@/screens/recipes/activation-labels';
import { ServingsStepper } from '@/screens/recipes/servings-stepper';
import {
  activateRecipe,
  deactivateRecipe,
} from '@/services/database/repositories/recipe-activation';
import type { Ingredient, Recipe } from '@/types/recipe';

type ActionsProps = {
  recipe: Recipe;
  isTripOpen: boolean;
  neededIngredients: Ingredient[];
  activation: { servings: number; atHomeProductIds: string[] };
};

function ActivationActions(props: ActionsProps): ReactElement {
  const { recipe, isTripOpen, neededIngredients, activation } = props;
  const format = useMoneyFormat();
  const closeOverlay = useCloseOverlay();
  const runActivate = useDatabaseMutation(activateRecipe);
  const runDeactivate = useDatabaseMutation(deactivateRecipe);

  return (
    <>
      {!isTripOpen && (
        <Text variant="caption" color="textSecondary" style={styles.summary}>
          {formatCount(neededIngredients.length, 'item')} to buy ·{' '}
          {formatEstimate(estimateIngredients(neededIngredients), format)}
        </Text>
      )}
      <Button
        label={formatSubmitLabel(neededIngredients, { ...recipe, isTripOpen }, format)}
        onPress={() =>
          runActivate({ recipeId: recipe.id, ...activation }, { onSuccess: closeOverlay })
        }
      />
      {recipe.activeServings !== null && (
        <Button
          label="Deactivate"
          variant="secondary"
          onPress={() => runDeactivate(recipe.id, { onSuccess: closeOverlay })}
        />
      )}
    </>
  );
}

export function ActivateRecipeSheet({ recipe }: { recipe: Recipe }): ReactElement {
  const format = useMoneyFormat();
  const tripQuery = useOpenTrip();
  const [servings, setServings] = useState(recipe.activeServings ?? recipe.baseServings);
  const [atHomeProductIds, setAtHomeProductIds] = useState(() =>
    recipe.ingredients.filter(({ atHome }) => atHome).map(({ productId }) => productId),
  );

  const activation = { servings, atHomeProductIds };
  const activatedRecipe = applyActivation(recipe, activation);
  const ingredients = scaleIngredients(activatedRecipe, servings);
  const overrides = getShareOverrides(tripQuery.data?.items ?? [], recipe, activatedRecipe);
  const isNeeded = ({ id, atHome }: Ingredient): boolean => !atHome && !overrides.has(id);
  const formatCaption = (ingredient: Ingredient): string =>
    formatIngredientCaption(ingredient, overrides.get(ingredient.id), format.locale);
  const costPerServing = getCostPerServing(
    estimateIngredients(recipe.ingredients),
    recipe.baseServings,
  );

  return (
    <Sheet
      title={recipe.name}
      subtitle="Tick what you already have at home"
      footer={
        <QueryView query={tripQuery}>
          {(trip) => (
            <ActivationActions
              recipe={recipe}
              isTripOpen={trip !== null}
              neededIngredients={ingredients.filter(isNeeded)}
              activation={activation}
            />
          )}
        </QueryView>
      }
    >
      <ServingsStepper
        servings={servings}
        caption={`${formatEstimate(costPerServing, format)} a serving`}
        onChange={setServings}
      />
      <RowGroup>
        {ingredients.map((ingredient) => (
          <CheckboxRow
            key={ingredient.id}
            title={ingredient.name}
            subtitle={formatCaption(ingredient)}
            accessibilityHint={formatCaption(ingredient)}
            isChecked={ingredient.atHome}
            strikesWhenChecked
            onChange={() => setAtHomeProductIds((ids) => xor(ids, [ingredient.productId]))}
            trailing={
              <LineTotal
                cents={getIngredientCost(ingredient)}
                color={isNeeded(ingredient) ? 'text' : 'textSecondary'}
              />
            }
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({ summary: { textAlign: 'center' } });
