import { memo, type ReactElement } from 'react';

import { CategoryIcon } from '@/components/category-icon';
import { LineTotal } from '@/components/line-total';
import { CardSegment } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { SwipeToDelete } from '@/components/ui/swipe-to-delete';
import { useMoneyFormat } from '@/contexts/settings-context';
import type { GroupEdges } from '@/lib/aisles';
import { getItemTotal } from '@/lib/estimate';
import { formatItemDetails } from '@/lib/item-details';
import type { Item } from '@/types/domain';

type Props = GroupEdges & {
  item: Item;
  onPress: (item: Item) => void;
  onDelete: (item: Item) => void;
};

/** A row of a list or recipe: tap to edit, swipe to delete. */
export const ItemRow = memo(function ItemRow({
  item,
  onPress,
  onDelete,
  ...edges
}: Props): ReactElement {
  const format = useMoneyFormat();
  return (
    <CardSegment {...edges}>
      <SwipeToDelete onDelete={() => onDelete(item)}>
        <Row
          title={item.name}
          subtitle={formatItemDetails(item, format)}
          leading={<CategoryIcon category={item.category} />}
          trailing={<LineTotal cents={getItemTotal(item)} />}
          onPress={() => onPress(item)}
        />
      </SwipeToDelete>
    </CardSegment>
  );
});
