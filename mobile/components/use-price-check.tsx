import { Dialog } from '@/components/ui/dialog';
import { useOpenOverlay } from '@/contexts/overlay-context';
import { useMoneyFormat } from '@/contexts/settings-context';
import { formatUnitPrice } from '@/lib/price';
import { isPriceOutlier } from '@/lib/price-outlier';
import type { TripItem } from '@/types/domain';

type CheckedItem = Pick<TripItem, 'name' | 'unit' | 'typedPrice' | 'estimatedPrice'>;

/** Returns a function that calls `onAccept`, first asking about any typed price that is an outlier. */
export function usePriceCheck(): (items: CheckedItem[], onAccept: () => void) => void {
  const format = useMoneyFormat();
  const openOverlay = useOpenOverlay();

  return (items, onAccept) => {
    const descriptions = items.flatMap(({ name, unit, typedPrice, estimatedPrice }) => {
      if (!typedPrice || !estimatedPrice || !isPriceOutlier(typedPrice, estimatedPrice)) return [];
      const typedLabel = formatUnitPrice(typedPrice, unit, format);
      return `${name} is ${typedLabel}. You usually pay ${formatUnitPrice(estimatedPrice, unit, format)}.`;
    });
    if (descriptions.length === 0) {
      onAccept();
      return;
    }
    openOverlay(
      <Dialog
        title={descriptions.length === 1 ? 'Is this price right?' : 'Are these prices right?'}
        message={descriptions.join('\n\n')}
        actions={[{ label: 'Yes, save', onPress: onAccept }]}
        cancelLabel="Correct it"
      />,
    );
  };
}
