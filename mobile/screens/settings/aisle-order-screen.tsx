import isEqual from 'lodash/isEqual';
import type { ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import { CategoryIcon } from '@/components/category-icon';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/ui/screen';
import { BackBar, ScreenTitle } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { CATEGORY_LABELS } from '@/constants/categories';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/services-context';
import { useSettings } from '@/contexts/settings-context';
import { useShowToast } from '@/contexts/toast-context';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { moveAisle, updateSettings } from '@/services/database/repositories/settings';
import { CATEGORIES, type Category } from '@/types/domain';

export function AisleOrderScreen(): ReactElement {
  const { aisleOrder } = useSettings();
  const { playHaptic } = useServices();
  const showToast = useShowToast();
  const runMoveAisle = useDatabaseMutation(moveAisle, { isRepeatable: true });
  const runUpdateSettings = useDatabaseMutation(updateSettings);

  function moveCategory(category: Category, offset: number): void {
    playHaptic('selection');
    const position = aisleOrder.indexOf(category) + offset + 1;
    const announcement = `${CATEGORY_LABELS[category]}, ${position} of ${aisleOrder.length}`;
    runMoveAisle(
      { category, offset },
      { onSuccess: () => AccessibilityInfo.announceForAccessibility(announcement) },
    );
  }

  function resetOrder(): void {
    const action = { label: 'Undo', onPress: () => runUpdateSettings({ aisleOrder }) };
    runUpdateSettings(
      { aisleOrder: [...CATEGORIES] },
      { onSuccess: () => showToast({ message: 'Aisle order reset', action }) },
    );
  }

  return (
    <Screen>
      <BackBar />
      <ScrollView contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.content]}>
        <ScreenTitle eyebrow="Settings" title="Aisle order" />
        <Text color="textSecondary">
          Put the aisles in the order you walk your shop. Lists and trips follow it.
        </Text>
        <RowGroup>
          {aisleOrder.map((category, index) => (
            <Row
              key={category}
              title={CATEGORY_LABELS[category]}
              leading={<CategoryIcon category={category} />}
              trailing={
                <View style={styles.buttons}>
                  <IconButton
                    icon="arrow-up"
                    label={`Move ${CATEGORY_LABELS[category]} up`}
                    disabled={index === 0}
                    onPress={() => moveCategory(category, -1)}
                  />
                  <IconButton
                    icon="arrow-down"
                    label={`Move ${CATEGORY_LABELS[category]} down`}
                    disabled={index === aisleOrder.length - 1}
                    onPress={() => moveCategory(category, 1)}
                  />
                </View>
              }
            />
          ))}
        </RowGroup>
        {!isEqual(aisleOrder, CATEGORIES) && (
          <Button label="Reset order" variant="secondary" onPress={resetOrder} />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  buttons: { flexDirection: 'row', gap: SPACING.xs },
});
