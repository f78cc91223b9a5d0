export const UNITS = ['unit', 'kg', 'g', 'l', 'ml', 'lb', 'oz'] as const;
export type Unit = (typeof UNITS)[number];

/** In the default aisle order. */
export const CATEGORIES = [
  'produce',
  'bakery',
  'dairy',
  'meat',
  'fish',
  'pantry',
  'snacks',
  'drinks',
  'frozen',
  'household',
  'personalCare',
  'baby',
  'pets',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

/** `cents` (the currency's minor unit) per `perQuantity` of a unit, as on a shelf label. */
export type Price = { cents: number; perQuantity: number };

/** A current price. `isInferred` is true while it rests on an inferred observation. */
export type KnownPrice = Price & { isInferred: boolean };

export type PriceSource = 'typed' | 'confirmed' | 'inferred';

export type MoneyFormat = { locale: string; currencyCode: string };

/** `reason` is shown to the shopper. */
export type ParseFailure = { ok: false; reason: string };

export type Product = {
  id: string;
  name: string;
  category: Category;
  defaultUnit: Unit;
  atHome: boolean;
};

export type PricesByUnit = Partial<Record<Unit, KnownPrice>>;

export type PricedProduct = Product & {
  prices: PricesByUnit;
  packageQuantities: Partial<Record<Unit, number>>;
};

/** A row of a list, a recipe or a trip, joined with its product. */
export type Item = {
  id: string;
  productId: string;
  name: string;
  category: Category;
  quantity: number;
  unit: Unit;
  position: number;
  packageQuantity: number | null;
  /** The product's current price in `unit`; on a closed trip, the price frozen at close. */
  estimatedPrice: KnownPrice | null;
};

/** An item to add. A null `unit` selects the product's starting unit; a null `quantity`, its default. */
export type ItemInput = { name: string; quantity: number | null; unit: Unit | null };

export type Estimate = { cents: number; isComplete: boolean; unpricedCount: number };

export type List = { id: string; name: string; items: Item[] };

export type ListSummary = {
  id: string;
  name: string;
  itemCount: number;
  estimate: Estimate;
  categories: Category[];
};

export type TripItemSource = {
  kind: 'list' | 'recipe' | 'adhoc';
  refId: string | null;
  /** Copied from the list or recipe, so that it outlives their deletion. */
  name: string | null;
  quantity: number;
};

export type TripItem = Item & {
  sources: TripItemSource[];
  checked: boolean;
  /** True once the shopper set `quantity`: it is then exact and not rounded up to packs. */
  isQuantityEdited: boolean;
  typedPrice: Price | null;
};

export type OpenTrip = {
  id: string;
  startedAt: number;
  budgetCents: number | null;
  items: TripItem[];
};

export type TripOutcome = 'confirmed' | 'inferred' | 'partial';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export type Settings = {
  currencyCode: string;
  matchToleranceCents: number;
  suggestionsEnabled: boolean;
  theme: ThemePreference;
  aisleOrder: Category[];
};
