import type { Category, Item, PricedProduct, Unit } from '@/types/domain';

export type Ingredient = Item & {
  /** The choice made at activation; while the recipe is inactive, the product's pantry flag. */
  atHome: boolean;
};

export type Recipe = {
  id: string;
  name: string;
  baseServings: number;
  /** Null while the recipe is inactive. */
  activeServings: number | null;
  /** True once the open trip holds the recipe. */
  isInTrip: boolean;
  ingredients: Ingredient[];
};

/** A row of the recipe editor. A null `product` is created from `name` when the recipe is saved. */
export type DraftIngredient = {
  id: string;
  position: number;
  name: string;
  category: Category;
  quantity: number;
  unit: Unit;
  product: PricedProduct | null;
};

/** The editor's copy of a recipe. `id` is null until it is first saved. */
export type RecipeDraft = {
  id: string | null;
  name: string;
  baseServings: number;
  ingredients: DraftIngredient[];
};
