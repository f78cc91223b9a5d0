import { router } from 'expo-router';
import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { CardSegment } from '@/components/ui/card';
import { CheckboxRow } from '@/components/ui/checkbox-row';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { SCREEN_CONTENT_STYLE, ScreenFooter } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { VirtualList } from '@/components/ui/virtual-list';
import { SPACING } from '@/constants/theme';
import { useMoneyFormat } from '@/contexts/settings-context';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useListSummaries } from '@/hooks/use-lists';
import { useRecipeSummaries } from '@/hooks/use-recipes';
import { getGroupEdges, type GroupEdges } from '@/lib/aisles';
import { formatCount } from '@/lib/text';
import { CartIllustration } from '@/screens/trip/cart-illustration';
import { formatListSummary } from '@/screens/trip/trip-labels';
import { startTrip } from '@/services/database/repositories/trip-start';
import type { ListSummary } from '@/types/domain';
import type { Recipe } from '@/types/recipe';

type SourceOption = { id: string; name: string; details: string; isSelected: boolean };

type SectionEntry = { option: SourceOption; sectionTitle: string; edges: GroupEdges };

const getSelectedIds = (options: SourceOption[]): string[] =>
  options.filter((option) => option.isSelected).map((option) => option.id);

const toSectionEntries = (sectionTitle: string, options: SourceOption[]): SectionEntry[] =>
  options.map((option, index) => ({
    option,
    sectionTitle,
    edges: getGroupEdges(index, options.length),
  }));

function PickerHeading(): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.heading}>
      {!isLargeText && <CartIllustration />}
      <Text role="heading" variant="section" style={styles.centered}>
        {"What's on this trip?"}
      </Text>
      <Text color="textSecondary" style={styles.centered}>
        Pick any. Shared items are added up.
      </Text>
    </View>
  );
}

function SourcePicker({
  lists,
  recipes,
}: {
  lists: ListSummary[];
  recipes: Recipe[];
}): ReactElement {
  const format = useMoneyFormat();
  const runStartTrip = useDatabaseMutation(startTrip);
  // Holds the departures from the defaults, so that a recipe activated later is also preselected.
  const [toggledIds, setToggledIds] = useState<string[]>([]);

  const listOptions = lists
    .filter((list) => list.itemCount > 0)
    .map((list) => ({
      ...list,
      details: formatListSummary(list, format),
      isSelected: toggledIds.includes(list.id),
    }));
  const recipeOptions = recipes.flatMap(({ id, name, activeServings }) => {
    if (activeServings === null) return [];
    const details = formatCount(activeServings, 'serving');
    return { id, name, details, isSelected: !toggledIds.includes(id) };
  });
  const entries = [
    ...toSectionEntries('Lists', listOptions),
    ...toSectionEntries('Active recipes', recipeOptions),
  ];
  const start = (): void =>
    runStartTrip({
      listIds: getSelectedIds(listOptions),
      recipeIds: getSelectedIds(recipeOptions),
    });

  if (entries.length === 0) {
    return (
      <EmptyState
        illustration={<CartIllustration />}
        title="No trip in progress"
        message="Tick things off as you shop and see the total before you reach the till."
      >
        <Button label="Start trip" icon="cart-outline" onPress={start} />
        <Chip label="Make a list first" onPress={() => router.navigate('/')} />
      </EmptyState>
    );
  }

  const hasSelection = entries.some((entry) => entry.option.isSelected);
  return (
    <>
      <VirtualList
        data={entries}
        keyExtractor={(entry) => entry.option.id}
        renderItem={({ item: { option, sectionTitle, edges } }) => (
          <View>
            {edges.isFirst && <SectionHeader title={sectionTitle} />}
            <CardSegment {...edges}>
              <CheckboxRow
                title={option.name}
                subtitle={option.details}
                accessibilityHint={option.details}
                isChecked={option.isSelected}
                onChange={() => setToggledIds((ids) => xor(ids, [option.id]))}
              />
            </CardSegment>
          </View>
        )}
        ListHeaderComponent={PickerHeading}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
      />
      <ScreenFooter>
        <Button
          label={hasSelection ? 'Start trip' : 'Start an empty trip'}
          icon="cart-outline"
          variant={hasSelection ? 'primary' : 'secondary'}
          onPress={start}
        />
      </ScreenFooter>
    </>
  );
}

export function StartTripView(): ReactElement {
  const listsQuery = useListSummaries();
  const recipesQuery = useRecipeSummaries();
  return (
    <QueryView query={listsQuery}>
      {(lists) => (
        <QueryView query={recipesQuery}>
          {(recipes) => <SourcePicker lists={lists} recipes={recipes} />}
        </QueryView>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.xs },
  centered: { maxWidth: 330, textAlign: 'center' },
});
