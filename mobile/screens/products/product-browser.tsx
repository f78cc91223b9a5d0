import type { FlashListRef } from '@shopify/flash-list';
import {
  useDeferredValue,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconIllustration } from '@/components/ui/illustration';
import { SCREEN_CONTENT_STYLE } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { SectionHeader } from '@/components/ui/section-header';
import { VirtualList } from '@/components/ui/virtual-list';
import { SPACING } from '@/constants/theme';
import { getGroupEdges } from '@/lib/aisles';
import {
  searchPriceBook,
  sortPriceBook,
  type PriceBookEntry,
  type PriceBookOrder,
} from '@/lib/price-book';
import { formatCount } from '@/lib/text';
import { PriceBookRow } from '@/screens/products/price-book-row';

type Props = {
  entries: PriceBookEntry[];
  order?: PriceBookOrder;
  /** Scrolls with the rows, above them. */
  header?: ReactNode;
  onSelect: (entry: PriceBookEntry) => void;
};

/** A search field above a virtualised list of the `entries` that match it. */
export function ProductBrowser({ entries, order = 'name', header, onSelect }: Props): ReactElement {
  const listRef = useRef<FlashListRef<PriceBookEntry>>(null);
  const [typedText, setTypedText] = useState('');
  const queryText = useDeferredValue(typedText).trim();
  const matches = useMemo(
    () => sortPriceBook(searchPriceBook(entries, queryText), order),
    [entries, queryText, order],
  );

  function changeText(text: string): void {
    listRef.current?.scrollToTop();
    setTypedText(text);
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search products" value={typedText} onChangeText={changeText} />
      </View>
      {matches.length === 0 ? (
        <EmptyState
          illustration={<IconIllustration icon="search-outline" />}
          title="No match"
          message={`No product matches “${queryText}”. Try fewer letters.`}
        />
      ) : (
        <VirtualList
          ref={listRef}
          data={matches}
          keyExtractor={(entry) => entry.id}
          renderItem={({ item: entry, index }) => (
            <CardSegment {...getGroupEdges(index, matches.length)}>
              <PriceBookRow entry={entry} onPress={() => onSelect(entry)} />
            </CardSegment>
          )}
          ListHeaderComponent={
            <>
              {header}
              <SectionHeader title={formatCount(matches.length, 'product')} />
            </>
          }
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={SCREEN_CONTENT_STYLE}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.sm },
});
