import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AmountRow } from '@/components/amount-row';
import { CategoryIcon } from '@/components/category-icon';
import { CardSegment } from '@/components/ui/card';
import { SwipeToDelete } from '@/components/ui/swipe-to-delete';
import { UnitRewriteChip } from '@/components/unit-rewrite-chip';
import { getTint } from '@/constants/theme';
import { useMoneyFormat } from '@/contexts/settings-context';
import { useColors } from '@/contexts/theme-context';
import type { GroupEdges } from '@/lib/aisles';
import { getItemTotal } from '@/lib/estimate';
import { formatItemDetails } from '@/lib/item-details';
import type { Amount } from '@/lib/unit-rewrite';
import type { Item } from '@/types/domain';

type Props = GroupEdges & {
  item: Item;
  onPress: (item: Item) => void;
  onDelete: (item: Item) => void;
  isHighlighted?: boolean;
  /** The same amount in a unit that has a price, offered as one tap that calls `onRewrite`. */
  rewrite?: Amount;
  onRewrite?: (item: Item, rewrite: Amount) => void;
};

/** A row of a list or recipe: tap to edit, swipe to delete. */
export const ItemRow = memo(function ItemRow({
  item,
  onPress,
  onDelete,
  isHighlighted = false,
  rewrite,
  onRewrite,
  ...edges
}: Props): ReactElement {
  const format = useMoneyFormat();
  const colors = useColors();
  return (
    <CardSegment {...edges}>
      <SwipeToDelete onDelete={() => onDelete(item)}>
        <View style={isHighlighted && { backgroundColor: getTint(colors.accent) }}>
          <AmountRow
            title={item.name}
            subtitle={formatItemDetails(item, format)}
            leading={<CategoryIcon category={item.category} />}
            cents={getItemTotal(item)}
            onPress={() => onPress(item)}
          />
          {rewrite && onRewrite && (
            <UnitRewriteChip rewrite={rewrite} onPress={() => onRewrite(item, rewrite)} />
          )}
        </View>
      </SwipeToDelete>
    </CardSegment>
  );
});
