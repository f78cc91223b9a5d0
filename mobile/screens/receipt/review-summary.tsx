import sumBy from 'lodash/sumBy';
import uniqueId from 'lodash/uniqueId';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { MoneyField } from '@/components/ui/money-field';
import { StatusNote } from '@/components/ui/status-note';
import { SPACING } from '@/constants/theme';
import { useMoneyFormat } from '@/contexts/settings-context';
import { formatMoney } from '@/lib/money';
import { sumExtras } from '@/lib/receipt/apply-review';
import { createLine, type ReviewLine } from '@/lib/receipt/review-lines';
import { formatCount, joinDetails } from '@/lib/text';
import type { ReceiptReviewState } from '@/screens/receipt/use-receipt-review';
import type { MoneyFormat } from '@/types/domain';

type Props = { review: ReceiptReviewState; onEdit: (line: ReviewLine) => void };

function formatBalance(unexplainedCents: number | null, format: MoneyFormat): string {
  if (unexplainedCents === null) return 'Enter the total from the receipt';
  if (unexplainedCents === 0) return 'Everything adds up';
  const amount = formatMoney(Math.abs(unexplainedCents), format);
  return unexplainedCents > 0 ? `${amount} unexplained` : `The lines are ${amount} over the total`;
}

/** The receipt's total and how much of it the lines explain. */
export function ReviewSummary({ review, onEdit }: Props): ReactElement {
  const format = useMoneyFormat();
  const { purchases, unexplainedCents } = review;
  const extraCents = sumExtras(review.lines);
  const isBalanced = unexplainedCents === 0;
  const createManualLine = (printedName: string): ReviewLine =>
    createLine({
      id: uniqueId('manual-'),
      kind: 'manual',
      printedName,
      totalCents: unexplainedCents,
    });

  return (
    <Card isHighlighted style={styles.card}>
      <MoneyField label="Receipt total" variant="title" {...review.totalField.inputProps} />
      <StatusNote
        icon={
          <Icon
            name={isBalanced ? 'checkmark-done' : 'alert-circle-outline'}
            color={isBalanced ? 'success' : 'warning'}
            size={22}
          />
        }
        title={formatBalance(unexplainedCents, format)}
        message={joinDetails(
          `${formatCount(purchases.length, 'item')} ${formatMoney(sumBy(purchases, 'totalCents'), format)}`,
          extraCents !== 0 && `tax & extras ${formatMoney(extraCents, format)}`,
        )}
      />
      {unexplainedCents !== null && !isBalanced && (
        <ChipGroup>
          <Chip
            icon="add"
            label="Add a missing line"
            onPress={() => onEdit(createManualLine(''))}
          />
          <Chip
            label="Count as extras"
            onPress={() => review.saveLine(createManualLine('Other'))}
          />
        </ChipGroup>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
