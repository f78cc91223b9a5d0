import { evaluateClosing, type ClosingResult } from '@/lib/closing';
import { getPurchaseQuantity } from '@/lib/estimate';
import { sumSourceQuantities } from '@/lib/merging';
import { roundUpToPackages } from '@/lib/quantity';
import type { TripItem } from '@/types/domain';

/** `quantity` is the quantity paid for, so no pack size applies. `productId` is null until a new product is saved. */
export type DraftItem = Pick<
  TripItem,
  'id' | 'name' | 'category' | 'quantity' | 'unit' | 'estimatedPrice' | 'typedPrice'
> & {
  productId: string | null;
  packageQuantity: null;
  isBought: boolean;
  /** True if `quantity` is only what recipes need, which may be less than the pack paid for. */
  isRecipeAmount?: boolean;
  /** A pack size to store with the product. `quantity` is already a whole number of such packs. */
  newPackageQuantity?: number;
};

/** An extra counts in the adjustment; an ignored line counts nowhere. */
export type NonProductAnswer = 'extra' | 'ignored';

/** What the shopper said that the printed name with `key` is. */
export type PrintedNameAnswer = { key: string } & (
  { answer: 'product'; productName: string } | { answer: NonProductAnswer; productName: null }
);

/** What closing a trip, editing a closed one or adding a past receipt is about to save. */
export type ClosingDraft = {
  items: DraftItem[];
  /** Null until the shopper enters a valid total. */
  receiptCents: number | null;
  adjustmentCents: number;
  isInferenceAccepted: boolean;
  printedNames: PrintedNameAnswer[];
};

export type CompleteDraft = ClosingDraft & { receiptCents: number };

export const EMPTY_DRAFT: ClosingDraft = {
  items: [],
  receiptCents: null,
  adjustmentCents: 0,
  isInferenceAccepted: true,
  printedNames: [],
};

/** On a closed trip, only a quantity above that of the sources shows that packs were counted. */
function isRecipeAmount(item: TripItem): boolean {
  if (item.isQuantityEdited || item.typedPrice || item.packageQuantity !== null) return false;
  const neededQuantity = sumSourceQuantities(item);
  return item.quantity === neededQuantity && item.sources.some(({ kind }) => kind === 'recipe');
}

function toDraftItem(item: TripItem, quantity: number, isBought: boolean): DraftItem {
  const { id, productId, name, category, unit, estimatedPrice, typedPrice } = item;
  return {
    id,
    productId,
    name,
    category,
    quantity,
    unit,
    estimatedPrice,
    typedPrice,
    isBought,
    packageQuantity: null,
    isRecipeAmount: isRecipeAmount(item),
  };
}

export function createOpenTripDraft(items: TripItem[], removesUnbought: boolean): ClosingDraft {
  return {
    ...EMPTY_DRAFT,
    items: items.map((item) =>
      toDraftItem(item, getPurchaseQuantity(item), item.checked || !removesUnbought),
    ),
  };
}

/** A trip that allowed an inference and is stored as partial had its inferred price left out. */
export function createClosedTripDraft(trip: {
  items: TripItem[];
  receiptCents: number;
  adjustmentCents: number;
  outcome: ClosingResult['outcome'];
}): ClosingDraft {
  const { receiptCents, adjustmentCents } = trip;
  const items = trip.items.map((item) => toDraftItem(item, item.quantity, true));
  const draft = { ...EMPTY_DRAFT, items, receiptCents, adjustmentCents };
  const isLeftOut = trip.outcome === 'partial' && findInference(draft) !== null;
  return { ...draft, isInferenceAccepted: !isLeftOut };
}

export function getBoughtItems(draft: Pick<ClosingDraft, 'items'>): DraftItem[] {
  return draft.items.filter((item) => item.isBought);
}

/** `draft` with only the items bought, or null while it has no total. */
export function completeDraft(draft: ClosingDraft): CompleteDraft | null {
  const { receiptCents } = draft;
  return receiptCents === null ? null : { ...draft, receiptCents, items: getBoughtItems(draft) };
}

/** A null `cents` removes the typed price. */
export function setTypedTotal(item: DraftItem, cents: number | null): DraftItem {
  return { ...item, typedPrice: cents === null ? null : { cents, perQuantity: item.quantity } };
}

/** Rounds the quantity of `item` up to whole packs of `packageQuantity`. */
export function applyPackageQuantity(item: DraftItem, packageQuantity: number): DraftItem {
  const quantity = roundUpToPackages(item.quantity, packageQuantity);
  return { ...item, quantity, isRecipeAmount: false, newPackageQuantity: packageQuantity };
}

/** The line total that `draft` would infer, whether or not the shopper accepts it. */
export function findInference(draft: ClosingDraft): { item: DraftItem; cents: number } | null {
  const input = completeDraft(draft);
  if (!input) return null;
  const result = evaluateClosing({ ...input, toleranceCents: 0, isInferenceAccepted: true });
  const observation = result.observations.find(({ source }) => source === 'inferred');
  const item = input.items.find(({ id }) => id === observation?.itemId);
  return observation && item ? { item, cents: observation.price.cents } : null;
}

/** The bought items of `draft` whose typed price differs from that in `initialDraft`. */
export function getRepricedItems(draft: ClosingDraft, initialDraft: ClosingDraft): DraftItem[] {
  const initialPrices = new Map(initialDraft.items.map((item) => [item.id, item.typedPrice]));
  return getBoughtItems(draft).filter((item) => item.typedPrice !== initialPrices.get(item.id));
}
