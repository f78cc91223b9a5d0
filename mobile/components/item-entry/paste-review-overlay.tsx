import partition from 'lodash/partition';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PasteLineRow } from '@/components/item-entry/paste-line-row';
import { usePasteMatches } from '@/components/item-entry/use-paste-matches';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { FullScreenOverlay } from '@/components/ui/full-screen-overlay';
import { QueryView } from '@/components/ui/query-view';
import { SCREEN_CONTENT_STYLE, ScreenFooter } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { VirtualList } from '@/components/ui/virtual-list';
import { SPACING } from '@/constants/theme';
import { useCloseOverlay, useOpenOverlay } from '@/contexts/overlay-context';
import { useMoneyFormat } from '@/contexts/settings-context';
import { getGroupEdges } from '@/lib/aisles';
import { estimateItems, formatEstimate } from '@/lib/estimate';
import { previewItem } from '@/lib/item-preview';
import { isUnsettled, type PasteReview, type PasteReviewLine } from '@/lib/paste-review';
import { formatCount, joinDetails } from '@/lib/text';
import type { ItemInput } from '@/types/domain';

type Props = {
  review: PasteReview;
  /** True if dismissing `review` would lose text that the clipboard does not hold. */
  hasUnsavedChanges: boolean;
  /** `review` is the final state, with which to reopen the overlay if `entries` are not stored. */
  onAdd: (entries: ItemInput[], review: PasteReview) => void;
};

/** Lets the shopper correct or leave out pasted lines. Show it with `useOpenOverlay`. */
export function PasteReviewOverlay({ review, hasUnsavedChanges, onAdd }: Props): ReactElement {
  const format = useMoneyFormat();
  const openOverlay = useOpenOverlay();
  const closeOverlay = useCloseOverlay();
  const [lines, setLines] = useState(review.lines);
  const isSubmittedRef = useRef(false);
  const matchesQuery = usePasteMatches(lines);

  const replaceLine = useCallback((newLine: PasteReviewLine) => {
    setLines((oldLines) => oldLines.map((line) => (line.index === newLine.index ? newLine : line)));
  }, []);

  // Flagged lines come first, and stay there once they are settled.
  const sortedLines = partition(
    lines,
    (line) => review.lines[line.index]?.status === 'flagged',
  ).flat();
  const unsettledCount = lines.filter(isUnsettled).length;
  const entries = lines.flatMap((line) =>
    line.status === 'ready' && line.isIncluded ? line.entry : [],
  );
  const excludedCount = lines.length - entries.length - unsettledCount;
  const estimate = estimateItems(
    entries.map((entry) => previewItem(entry, matchesQuery.data?.get(entry.name)?.product ?? null)),
  );
  const addLabel = `Add ${formatCount(entries.length, 'item')}`;

  function addEntries(): void {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    closeOverlay();
    onAdd(entries, { ...review, lines });
  }

  function submit(): void {
    if (unsettledCount === 0) {
      addEntries();
      return;
    }
    openOverlay(
      <Dialog
        title={`Leave out ${formatCount(unsettledCount, 'line')}?`}
        message="The marked lines at the top can't be added as they are. Tap one to correct it."
        actions={[{ label: 'Add the rest', onPress: addEntries }]}
        cancelLabel="Go back"
      />,
    );
  }

  return (
    <FullScreenOverlay
      title="Review items"
      eyebrow={formatCount(lines.length, 'pasted line')}
      hasUnsavedChanges={hasUnsavedChanges || lines !== review.lines}
    >
      <QueryView query={matchesQuery}>
        {(matchesByName) => (
          <VirtualList
            data={sortedLines}
            keyExtractor={(line) => String(line.index)}
            getItemType={(line) => line.status}
            renderItem={({ item: line, index }) => (
              <PasteLineRow
                line={line}
                match={line.status === 'ready' ? matchesByName.get(line.entry.name) : undefined}
                onChange={replaceLine}
                {...getGroupEdges(index, lines.length)}
              />
            )}
            ListHeaderComponent={<HeadingsNote headings={review.headings} />}
            contentContainerStyle={SCREEN_CONTENT_STYLE}
          />
        )}
      </QueryView>
      <ScreenFooter>
        <View style={styles.summary}>
          <Text variant="caption" color={unsettledCount > 0 ? 'warning' : 'textSecondary'}>
            {joinDetails(
              unsettledCount > 0 && `${formatCount(unsettledCount, 'line')} to check`,
              excludedCount > 0 && `${excludedCount} left out`,
            ) || "Untick what you don't need"}
          </Text>
          {estimate.cents > 0 && <Text variant="figure">{formatEstimate(estimate, format)}</Text>}
        </View>
        <Button label={addLabel} disabled={entries.length === 0} onPress={submit} />
      </ScreenFooter>
    </FullScreenOverlay>
  );
}

function HeadingsNote({ headings }: { headings: string[] }): ReactElement | null {
  if (headings.length === 0) return null;
  return (
    <Text variant="caption" color="textSecondary" style={styles.headings}>
      {`${headings.length === 1 ? 'Heading' : 'Headings'}, not added: ${joinDetails(...headings)}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  headings: { paddingBottom: SPACING.md },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
