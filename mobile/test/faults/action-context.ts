import type { TestPhone } from '@/test/backup-phone';

/** What outlives an action outside the database. */
export type Model = {
  exportedFile: { json: string; tables: object } | null;
  /** The Undo of the last row deleted, which later actions can make stale. */
  undoDeletion: (() => Promise<unknown>) | null;
};

/** The rows of a table dump that an action can apply to. */
export const ROW_SOURCES = {
  list: (tables) => tables.lists,
  listItem: (tables) => tables.list_items,
  recipe: (tables) => tables.recipes,
  product: (tables) => tables.products,
  closedTrip: (tables) => tables.trips.filter((trip) => trip.status === 'closed'),
  openTripItem(tables) {
    const tripId = tables.trips.find((trip) => trip.status === 'open')?.id;
    return tables.trip_items.filter((item) => item.trip_id === tripId);
  },
};

export type ActionContext = {
  phone: TestPhone;
  model: Model;
  /** The row that `index` selects from the action's `source`. */
  row: Record<string, string>;
  /** Runs a repository function in one transaction. */
  write(mutate, input?): Promise<unknown>;
};

export type Action = {
  /** The action is skipped while `source` has no row. */
  source?: keyof typeof ROW_SOURCES;
  /** Keys of `INPUT_FIELDS`. */
  fields?: string[];
  /** The relative frequency; 1 by default. */
  weight?: number;
  run(context: ActionContext, input): Promise<unknown>;
};
