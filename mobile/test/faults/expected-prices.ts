// Recomputes prices from the rows of trips and trip_items alone, and shares no code with the app.
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import orderBy from 'lodash/orderBy';

/** Cents per thousandths of a unit. */
type ExactPrice = { cents: bigint; basis: bigint };

const toThousandths = (quantity: number): bigint => BigInt(Math.round(quantity * 1000));

function divideHalfUp(dividend: bigint, divisor: bigint): bigint {
  return dividend / divisor + ((dividend % divisor) * 2n >= divisor ? 1n : 0n);
}

function getItemPrice(item, kind: 'typed' | 'estimated'): ExactPrice | null {
  const cents = item[`${kind}_cents`];
  if (cents === null) return null;
  return { cents: BigInt(cents), basis: toThousandths(item[`${kind}_per_quantity`]) };
}

const getKnownPrice = (item) => getItemPrice(item, 'typed') ?? getItemPrice(item, 'estimated');

function getRemainder(trip, items): bigint {
  return items.reduce(
    (remainder, item) => {
      const price = getKnownPrice(item);
      if (!price) return remainder;
      return remainder - divideHalfUp(price.cents * toThousandths(item.quantity), price.basis);
    },
    BigInt(trip.receipt_cents - trip.adjustment_cents),
  );
}

function getPaidPrice(trip, items, item): ExactPrice | null {
  const knownPrice = getKnownPrice(item);
  if (item.typed_cents !== null || trip.outcome === 'confirmed') return knownPrice;
  if (trip.outcome !== 'inferred' || knownPrice) return null;
  return { cents: getRemainder(trip, items), basis: toThousandths(item.quantity) };
}

function getMedian(prices: ExactPrice[]): ExactPrice {
  if (prices.length === 1) return prices[0];
  const [low, middle] = [...prices].sort((first, second) =>
    Number(first.cents * second.basis - second.cents * first.basis),
  );
  if (prices.length === 3) return middle;
  const basis = low.basis > middle.basis ? low.basis : middle.basis;
  const dividend = (low.cents * middle.basis + middle.cents * low.basis) * basis;
  return { cents: divideHalfUp(dividend, 2n * low.basis * middle.basis), basis };
}

/** The current price of each `product_id unit`, given a dump of the tables. */
export function getExpectedPrices({ trips, trip_items: tripItems }) {
  const itemsByTripId = groupBy(tripItems, 'trip_id');
  const purchases = trips
    .filter((trip) => trip.status === 'closed')
    .flatMap((trip) =>
      itemsByTripId[trip.id].map((item) => ({
        key: `${item.product_id} ${item.unit}`,
        closedAt: trip.closed_at,
        itemId: item.id,
        price: getPaidPrice(trip, itemsByTripId[trip.id], item),
      })),
    )
    .filter(({ price }) => price && price.cents > 0n);
  const newestFirst = orderBy(purchases, ['closedAt', 'itemId'], ['desc', 'desc']);
  return mapValues(groupBy(newestFirst, 'key'), (history) => {
    const { cents, basis } = getMedian(history.slice(0, 3).map(({ price }) => price));
    return { cents: Number(cents), perQuantity: Number(basis) / 1000 };
  });
}
