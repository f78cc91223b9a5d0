import partition from 'lodash/partition';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/ui/card';
import { CheckboxRow } from '@/components/ui/checkbox-row';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { SCREEN_CONTENT_STYLE } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { VirtualList } from '@/components/ui/virtual-list';
import { SPACING } from '@/constants/theme';
import { useOpenOverlay } from '@/contexts/overlay-context';
import { getGroupEdges, type GroupEdges } from '@/lib/aisles';
import { getLineDoubts, type LineDoubt } from '@/lib/receipt/line-doubt';
import type { ReceiptPurchase } from '@/lib/receipt/purchases';
import { isUnmatched, type ReviewLine } from '@/lib/receipt/review-lines';
import { formatCount } from '@/lib/text';
import { LineEditorSheet } from '@/screens/receipt/line-editor-sheet';
import { ReviewLineRow } from '@/screens/receipt/review-line-row';
import { ReviewSummary } from '@/screens/receipt/review-summary';
import type { ReceiptReviewState } from '@/screens/receipt/use-receipt-review';

type LineRow = { line: ReviewLine; purchase: ReceiptPurchase | undefined; doubts: LineDoubt[] };
type MissingRow = ReceiptReviewState['missingItems'][number];

type Entry = { key: string } & (
  | { kind: 'header'; title: string; detail: string }
  | ({ kind: 'line'; edges: GroupEdges } & LineRow)
  | ({ kind: 'missing'; edges: GroupEdges } & MissingRow)
);

function getLineRows({ lines, purchases }: ReceiptReviewState): LineRow[] {
  const purchasesByLineId = new Map(
    purchases.flatMap((purchase) => purchase.lineIds.map((id) => [id, purchase] as const)),
  );
  return lines.map((line) => {
    const purchase = purchasesByLineId.get(line.id);
    return { line, purchase, doubts: getLineDoubts(line, purchase) };
  });
}

function createSection(title: string, rows: (LineRow | MissingRow)[]): Entry[] {
  const [firstRow] = rows;
  if (!firstRow) return [];
  const detail =
    'line' in firstRow
      ? `${formatCount(rows.length, 'line')} · tap to change`
      : formatCount(rows.length, 'item');
  return [
    { kind: 'header', key: title, title, detail },
    ...rows.map((row, index): Entry => {
      const edges = getGroupEdges(index, rows.length);
      return 'line' in row
        ? { kind: 'line', key: row.line.id, edges, ...row }
        : { kind: 'missing', key: row.item.id, edges, ...row };
    }),
  ];
}

type Props = { review: ReceiptReviewState; fields: ReactNode };

export function ReviewList({ review, fields }: Props): ReactElement {
  const openOverlay = useOpenOverlay();
  // The filter holds ids, so that a line stays in place once it is answered.
  const [filteredIds, setFilteredIds] = useState<Set<string> | null>(null);
  const editLine = (line: ReviewLine): void =>
    openOverlay(<LineEditorSheet line={line} review={review} />);

  const [ignoredRows, rows] = partition(getLineRows(review), ({ line }) => line.isIgnored);
  const readRows = rows.filter(({ line }) => line.totalCents !== null);
  const doubtfulIds = readRows.flatMap(({ line, doubts }) => (doubts.length > 0 ? line.id : []));
  const addableCount = review.lines.filter(
    (line) => isUnmatched(line) && line.proposedProduct,
  ).length;
  const entries = [
    ...createSection(
      'On the receipt',
      readRows.filter(({ line }) => filteredIds?.has(line.id) ?? true),
    ),
    ...createSection('Not on the receipt', review.missingItems),
    ...createSection(
      'Not read',
      rows.filter(({ line }) => line.totalCents === null),
    ),
    ...createSection('Ignored', ignoredRows),
  ];

  function renderEntry({ item: entry }: { item: Entry }): ReactElement {
    if (entry.kind === 'header') return <SectionHeader title={entry.title} detail={entry.detail} />;
    return (
      <CardSegment {...entry.edges}>
        {entry.kind === 'line' ? (
          <ReviewLineRow
            line={entry.line}
            purchase={entry.purchase}
            doubts={entry.doubts}
            onEdit={editLine}
            onSave={review.saveLine}
          />
        ) : (
          <CheckboxRow
            title={entry.item.name}
            subtitle={entry.isKept ? 'Stays on the trip as bought' : 'Not bought. Tick to keep it.'}
            isChecked={entry.isKept}
            onChange={(isKept) => review.setItemKept(entry.item.id, isKept)}
          />
        )}
      </CardSegment>
    );
  }

  return (
    <VirtualList
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.kind}
      renderItem={renderEntry}
      ListHeaderComponent={
        <View style={styles.header}>
          <ReviewSummary review={review} onEdit={editLine} />
          {fields}
          <ChipGroup>
            {filteredIds && <Chip label="Show all lines" onPress={() => setFilteredIds(null)} />}
            {!filteredIds && doubtfulIds.length > 0 && doubtfulIds.length < readRows.length && (
              <Chip
                icon="funnel-outline"
                label={`${doubtfulIds.length} to check`}
                onPress={() => setFilteredIds(new Set(doubtfulIds))}
              />
            )}
            {addableCount > 1 && (
              <Chip
                icon="add"
                label={`Add ${addableCount} as new items`}
                onPress={review.addUnmatched}
              />
            )}
          </ChipGroup>
        </View>
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={SCREEN_CONTENT_STYLE}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md } });
