import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PriceChart } from '@/components/charts/price-chart';
import { Badge } from '@/components/ui/badge';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { MetricStrip } from '@/components/ui/metric-strip';
import { Panel } from '@/components/ui/panel';
import { QueryView } from '@/components/ui/query-view';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/services-context';
import { useMoneyFormat } from '@/contexts/settings-context';
import { usePriceHistory } from '@/hooks/use-products';
import { formatMoney, UNKNOWN_PRICE_LABEL } from '@/lib/money';
import { formatPriceBasis, getBasisCents } from '@/lib/price';
import { formatRecentChange, getPriceSeries } from '@/lib/price-history';
import { formatQuantity } from '@/lib/quantity';
import { formatBasisLabel } from '@/screens/products/basis-label';
import type { CurrentPrice, ProductDetail } from '@/services/database/repositories/product-detail';

/** A longer amount would break across lines at the display size. */
const MAX_DISPLAY_LENGTH = 9;

function PriceFigure({ unit, price, change }: CurrentPrice): ReactElement {
  const format = useMoneyFormat();
  const now = useServices().getTime();
  const amount = formatMoney(getBasisCents(price, unit), format);
  const changeText = change && formatRecentChange(change, format.locale, now);
  return (
    <View style={styles.figureRow}>
      <Text
        variant={amount.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
        style={styles.figure}
      >
        {amount}
        <Text color="textSecondary"> {formatPriceBasis(unit)}</Text>
      </Text>
      {price.isInferred && <Badge label="Inferred" color="accent" />}
      {changeText ? (
        <Badge label={changeText} color={change.pct > 0 ? 'warning' : 'success'} />
      ) : null}
    </View>
  );
}

function UnpricedPanel({ purchaseCount }: { purchaseCount: number }): ReactElement {
  return (
    <Panel hasRings>
      <Text variant="eyebrow" color="accent">
        No price yet
      </Text>
      <Text variant="display">{UNKNOWN_PRICE_LABEL}</Text>
      <Text color="textSecondary">
        {purchaseCount > 0
          ? 'You bought this without a price being learned. Type it in next time, and its graph starts here.'
          : 'Buy it on a trip and Tillcast learns what you pay. Its graph starts here.'}
      </Text>
    </Panel>
  );
}

type PricedPanelProps = { product: ProductDetail; latestPrice: CurrentPrice };

function PricedPanel({ product, latestPrice }: PricedPanelProps): ReactElement {
  const format = useMoneyFormat();
  const [selectedUnit, setSelectedUnit] = useState(latestPrice.unit);
  const findPrice = (unit?: string): CurrentPrice =>
    product.currentPrices.find((price) => price.unit === unit) ?? latestPrice;
  const historyQuery = usePriceHistory({
    productId: product.id,
    unit: findPrice(selectedUnit).unit,
  });
  const history = historyQuery.data;
  const series = useMemo(
    () => history && getPriceSeries(history.observations, history.unit),
    [history],
  );
  const currentPrice = findPrice(history?.unit);
  const { unit } = currentPrice;
  const packageQuantity = product.packageQuantities[unit];
  const formatAmount = (cents?: number): string =>
    cents === undefined ? UNKNOWN_PRICE_LABEL : formatMoney(cents, format);

  return (
    <>
      <Panel style={styles.panel}>
        {product.currentPrices.length > 1 && (
          <ChipGroup>
            {product.currentPrices.map((price) => (
              <Chip
                key={price.unit}
                label={formatBasisLabel(price.unit)}
                isSelected={price.unit === unit}
                onPress={() => setSelectedUnit(price.unit)}
              />
            ))}
          </ChipGroup>
        )}
        <PriceFigure {...currentPrice} />
        {packageQuantity !== undefined && (
          <Text variant="caption" color="textSecondary">
            Sold in packs of {formatQuantity(packageQuantity, unit, format.locale)}
          </Text>
        )}
        <QueryView query={historyQuery}>
          {() => series && <PriceChart key={unit} series={series} />}
        </QueryView>
      </Panel>
      <MetricStrip
        metrics={[
          { label: 'Lowest', value: formatAmount(series?.lowestCents) },
          { label: 'Highest', value: formatAmount(series?.highestCents) },
          {
            label: product.purchaseCount === 1 ? 'Purchase' : 'Purchases',
            value: String(product.purchaseCount),
          },
        ]}
      />
    </>
  );
}

/** The current price, its graph and its range, in one unit at a time. */
export function PricePanel({ product }: { product: ProductDetail }): ReactElement {
  const [latestPrice] = product.currentPrices;
  return latestPrice ? (
    <PricedPanel product={product} latestPrice={latestPrice} />
  ) : (
    <UnpricedPanel purchaseCount={product.purchaseCount} />
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm },
  figureRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
