import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CardSegment } from '@/components/ui/card';
import { CheckboxRow } from '@/components/ui/checkbox-row';
import { SwipeToDelete } from '@/components/ui/swipe-to-delete';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { UnitRewriteChip } from '@/components/unit-rewrite-chip';
import { RADII, SIZES } from '@/constants/theme';
import { useMoneyFormat } from '@/contexts/settings-context';
import { useColors } from '@/contexts/theme-context';
import { useProductByName } from '@/hooks/use-products';
import type { GroupEdges } from '@/lib/aisles';
import { getItemTotal, getPurchaseQuantity } from '@/lib/estimate';
import { formatItemDetails } from '@/lib/item-details';
import { formatMoney, UNKNOWN_PRICE_LABEL } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { findPricedRewrite } from '@/lib/unit-rewrite';
import { getTypedPriceChange } from '@/screens/trip/trip-labels';
import type { TripItemActions } from '@/screens/trip/use-trip-item-actions';
import type { TripItem } from '@/types/domain';

function PriceButton({ item, onPress }: { item: TripItem; onPress: () => void }): ReactElement {
  const colors = useColors();
  const format = useMoneyFormat();
  const cents = getItemTotal(item);
  const amount = cents === null ? UNKNOWN_PRICE_LABEL : formatMoney(cents, format);
  const estimateColor = item.checked ? 'textSecondary' : 'text';
  return (
    <Touchable
      aria-label={`Price of ${item.name}: ${cents === null ? 'unknown' : amount}`}
      accessibilityHint="Enter the shelf price, edit or remove the item"
      style={[styles.price, { borderColor: item.typedPrice ? colors.accent : colors.border }]}
      onPress={onPress}
    >
      <Text variant="figure" color={item.typedPrice ? 'accent' : estimateColor}>
        {amount}
      </Text>
    </Touchable>
  );
}

type Props = GroupEdges & { item: TripItem; actions: TripItemActions };

/** Reads the product's prices, so it is rendered only for an unpriced row with a measure. */
function RewriteOffer({ item, actions }: Pick<Props, 'item' | 'actions'>): ReactElement | null {
  const prices = useProductByName(item.name).data?.prices ?? {};
  const amount = { quantity: getPurchaseQuantity(item), unit: item.unit };
  const rewrite = findPricedRewrite(amount, prices);
  return (
    rewrite && (
      <UnitRewriteChip rewrite={rewrite} onPress={() => actions.rewriteItem(item, rewrite)} />
    )
  );
}

/** Tap to check, tap the price to enter it, hold to edit, swipe to delete. */
export const TripRow = memo(function TripRow({ item, actions, ...edges }: Props): ReactElement {
  const format = useMoneyFormat();
  const priceChange = getTypedPriceChange(item, format.locale);
  const details = joinDetails(
    formatItemDetails(item, format),
    item.sources.length > 1 && `${item.sources.length} sources`,
  );

  return (
    <CardSegment {...edges}>
      <SwipeToDelete onDelete={() => actions.deleteItem(item)}>
        <CheckboxRow
          title={item.name}
          subtitle={
            <>
              {details}
              {priceChange && ' · '}
              {priceChange && (
                <Text variant="caption" color={priceChange.color}>
                  {priceChange.label}
                </Text>
              )}
            </>
          }
          accessibilityHint={joinDetails(details, priceChange?.label)}
          isChecked={item.checked}
          strikesWhenChecked
          onChange={(checked) => actions.checkItem(item, checked)}
          onLongPress={() => actions.editItem(item)}
          trailing={<PriceButton item={item} onPress={() => actions.priceItem(item)} />}
        />
      </SwipeToDelete>
      {item.unit !== 'unit' && getItemTotal(item) === null && (
        <RewriteOffer item={item} actions={actions} />
      )}
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  price: {
    minWidth: 66,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
});
