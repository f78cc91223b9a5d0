import range from 'lodash/range';
import uniq from 'lodash/uniq';
import moment from 'moment';

import { getAxisFraction, getAxisScale, type AxisScale } from '@/lib/chart-scale';
import { formatMoney } from '@/lib/money';
import { formatPriceChange } from '@/lib/percent';
import { getBasisCents } from '@/lib/price';
import type { DatedObservation, PriceChange } from '@/lib/price-change';
import { formatCount } from '@/lib/text';
import type { MoneyFormat, PriceSource, Unit } from '@/types/domain';

/** `x` and `y` run from 0 to 1: oldest to newest, and bottom to top. */
export type PricePoint = {
  cents: number;
  source: PriceSource;
  observedAt: number;
  x: number;
  y: number;
};

/** `points` is never empty, oldest first. */
export type PriceSeries = {
  points: PricePoint[];
  scale: AxisScale;
  lowestCents: number;
  highestCents: number;
  startTime: number;
  endTime: number;
};

/** The axis of a constant price spans this fraction of it on each side. */
const CONSTANT_PRICE_MARGIN = 0.1;

/** The tighter of the axes with two and three steps, so that the line fills the plot. */
function getPriceScale(lowestCents: number, highestCents: number): AxisScale {
  const margin = lowestCents === highestCents ? Math.ceil(lowestCents * CONSTANT_PRICE_MARGIN) : 0;
  const coarse = getAxisScale(lowestCents - margin, highestCents + margin, 2);
  const fine = getAxisScale(lowestCents - margin, highestCents + margin, 3);
  return fine.max - fine.min < coarse.max - coarse.min ? fine : coarse;
}

/** `observations` are in `unit`, oldest first. Null if there are none. */
export function getPriceSeries(observations: DatedObservation[], unit: Unit): PriceSeries | null {
  const startTime = observations[0]?.observedAt;
  const endTime = observations.at(-1)?.observedAt;
  if (startTime === undefined || endTime === undefined) return null;

  const amounts = observations.map((observation) => getBasisCents(observation, unit));
  const lowestCents = Math.min(...amounts);
  const highestCents = Math.max(...amounts);
  const scale = getPriceScale(lowestCents, highestCents);
  const points = observations.map(({ source, observedAt }, index) => {
    const cents = amounts[index] ?? 0;
    const x = endTime === startTime ? 0.5 : (observedAt - startTime) / (endTime - startTime);
    return { cents, source, observedAt, x, y: getAxisFraction(scale, cents) };
  });
  return { points, scale, lowestCents, highestCents, startTime, endTime };
}

/** The index of the point whose `x` is nearest to the given one; of equally near, the newest. */
export function findNearestIndex(points: PricePoint[], x: number): number {
  const distances = points.map((point) => Math.abs(point.x - x));
  return distances.lastIndexOf(Math.min(...distances));
}

/** Gives `8 Jan`, with the year if that alone could mean another day. */
export function formatPurchaseDay(timestamp: number, now: number): string {
  return moment(timestamp).format(isWithinElevenMonths(timestamp, now) ? 'D MMM' : 'D MMM YYYY');
}

function isWithinElevenMonths(timestamp: number, now: number): boolean {
  return moment(now).diff(timestamp, 'months') < 11;
}

/** Distinct labels for evenly spaced times, from `startTime` to `endTime`. */
export function formatTimeTicks({ startTime, endTime }: PriceSeries, now: number): string[] {
  const isRecent = isWithinElevenMonths(startTime, now);
  const spansMonths = moment(endTime).diff(startTime, 'months') >= 3;
  const pattern = `${spansMonths ? '' : 'D '}MMM${isRecent ? '' : ' YYYY'}`;
  const intervalCount = isRecent && spansMonths ? 3 : 2;
  const labels = range(intervalCount + 1).map((index) =>
    moment(startTime + ((endTime - startTime) * index) / intervalCount).format(pattern),
  );
  const hasDuplicates = uniq(labels).length < labels.length;
  return hasDuplicates ? uniq(labels.filter((_, index) => index % intervalCount === 0)) : labels;
}

/** Gives `up 11% since Oct` or `down 4% since 28 Dec`, or null if `pct` rounds to 0. */
export function formatRecentChange(
  { pct, since }: PriceChange,
  locale: string,
  now: number,
): string | null {
  const changeText = formatPriceChange(pct, locale);
  if (!changeText) return null;
  if (moment(now).diff(since, 'months') < 2) {
    return `${changeText} since ${formatPurchaseDay(since, now)}`;
  }
  const pattern = isWithinElevenMonths(since, now) ? 'MMM' : 'MMM YYYY';
  return `${changeText} since ${moment(since).format(pattern)}`;
}

export function formatSeriesSummary(series: PriceSeries, format: MoneyFormat, now: number): string {
  const lowest = formatMoney(series.lowestCents, format);
  const highest = formatMoney(series.highestCents, format);
  const startDay = formatPurchaseDay(series.startTime, now);
  if (series.points.length === 1) return `1 price so far: ${lowest} on ${startDay}`;
  const spread = lowest === highest ? `always ${lowest}` : `from ${lowest} to ${highest}`;
  return `${formatCount(series.points.length, 'price')} since ${startDay}, ${spread}`;
}
