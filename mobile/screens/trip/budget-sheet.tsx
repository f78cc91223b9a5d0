import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '@/components/ui/button-row';
import { MoneyField } from '@/components/ui/money-field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useCloseOverlay } from '@/contexts/overlay-context';
import { useMoneyFormat } from '@/contexts/settings-context';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { useField } from '@/hooks/use-field';
import { formatEstimate } from '@/lib/estimate';
import { formatOptionalMoneyInput, parseOptionalMoney } from '@/lib/money';
import { BudgetBadge } from '@/screens/trip/budget-badge';
import { setBudget } from '@/services/database/repositories/open-trip';
import type { Estimate } from '@/types/domain';

type Props = { budgetCents: number | null; estimate: Estimate };

export function BudgetSheet({ budgetCents, estimate }: Props): ReactElement {
  const format = useMoneyFormat();
  const closeOverlay = useCloseOverlay();
  const runSetBudget = useDatabaseMutation(setBudget);
  const budgetField = useField(formatOptionalMoneyInput(budgetCents, format), (text) =>
    parseOptionalMoney(text, format),
  );

  function save(cents: number | null): void {
    runSetBudget(cents, { onSuccess: closeOverlay });
  }

  function submit(): void {
    const result = budgetField.validate();
    if (result) save(result.cents);
  }

  return (
    <Sheet
      title="Budget"
      subtitle="The most you want to spend on this trip"
      hasUnsavedChanges={budgetField.isDirty}
      footer={
        <ButtonRow
          buttons={[
            budgetCents !== null && {
              label: 'No budget',
              variant: 'secondary',
              onPress: () => save(null),
            },
            { label: 'Save', onPress: submit },
          ]}
        />
      }
    >
      <MoneyField
        label="Budget"
        isLabelHidden
        variant="title"
        autoFocus
        onSubmitEditing={submit}
        {...budgetField.inputProps}
      />
      <View aria-live="polite" style={styles.status}>
        <Text variant="caption" color="textSecondary">
          Estimate {formatEstimate(estimate, format)}
        </Text>
        <BudgetBadge budgetCents={budgetField.value?.cents ?? null} estimate={estimate} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: 26,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
