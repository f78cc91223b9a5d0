import type { ReactElement } from 'react';

import { AmountRow } from '@/components/amount-row';
import { CategoryIcon } from '@/components/category-icon';
import { Text } from '@/components/ui/text';
import { useServices } from '@/contexts/services-context';
import { useMoneyFormat } from '@/contexts/settings-context';
import { formatPriceBasis, getBasisCents } from '@/lib/price';
import type { PriceBookEntry } from '@/lib/price-book';
import { formatPurchaseDay, formatRecentChange } from '@/lib/price-history';
import { joinDetails } from '@/lib/text';

function PriceTrend({ entry }: { entry: PriceBookEntry }): ReactElement {
  const { locale } = useMoneyFormat();
  const now = useServices().getTime();
  const { changePct: pct, changeSince: since, lastObservedAt } = entry;
  const changeText = pct && since && formatRecentChange({ pct, since }, locale, now);
  if (changeText) {
    return (
      <Text variant="caption" color={pct > 0 ? 'warning' : 'success'}>
        {changeText}
      </Text>
    );
  }
  return (
    <>{lastObservedAt ? `Updated ${formatPurchaseDay(lastObservedAt, now)}` : 'No price yet'}</>
  );
}

type Props = { entry: PriceBookEntry; onPress: () => void };

export function PriceBookRow({ entry, onPress }: Props): ReactElement {
  const { unit, cents, perQuantity } = entry;
  const hasPrice = unit !== null && cents !== null && perQuantity !== null;
  return (
    <AmountRow
      title={entry.name}
      subtitle={<PriceTrend entry={entry} />}
      leading={<CategoryIcon category={entry.category} />}
      cents={hasPrice ? getBasisCents({ cents, perQuantity }, unit) : null}
      note={hasPrice && joinDetails(entry.isInferred === 1 && 'inferred', formatPriceBasis(unit))}
      onPress={onPress}
    />
  );
}
