import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import { SCREEN_CONTENT_STYLE } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { VirtualList } from '@/components/ui/virtual-list';
import { CATEGORY_LABELS } from '@/constants/categories';
import type { AisleEntry, GroupEdges } from '@/lib/aisles';

type Props<Item> = Omit<FlashListProps<AisleEntry<Item>>, 'renderItem'> & {
  ref?: Ref<FlashListRef<AisleEntry<Item>>>;
  /** The text at the end of an aisle's header. */
  formatAisleDetail: (items: Item[]) => string | undefined;
  renderRow: (item: Item, edges: GroupEdges) => ReactElement;
};

/** Renders the result of `groupByAisle`: each aisle's header, then its rows. */
export function AisleList<Item>({
  formatAisleDetail,
  renderRow,
  ...listProps
}: Props<Item>): ReactElement {
  return (
    <VirtualList<AisleEntry<Item>>
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.kind}
      renderItem={({ item: entry }) =>
        entry.kind === 'header' ? (
          <SectionHeader
            title={CATEGORY_LABELS[entry.category]}
            detail={formatAisleDetail(entry.items)}
          />
        ) : (
          renderRow(entry.item, { isFirst: entry.isFirst, isLast: entry.isLast })
        )
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      {...listProps}
    />
  );
}
