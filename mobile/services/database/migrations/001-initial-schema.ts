const UNIT_VALUES = `('unit', 'kg', 'g', 'l', 'ml', 'lb', 'oz')`;

const SHOPPER_TABLES = [
  'settings',
  'products',
  'product_packages',
  'receipt_names',
  'lists',
  'list_items',
  'recipes',
  'recipe_ingredients',
  'trips',
  'trip_items',
  'price_observations',
];

const CHANGE_TRIGGERS = SHOPPER_TABLES.flatMap((table) =>
  ['insert', 'update', 'delete'].map(
    (event) => `CREATE TRIGGER count_${table}_${event} AFTER ${event} ON ${table}
      BEGIN
        UPDATE backup_state SET change_count = change_count + 1;
        UPDATE undo_copy SET is_retained = 0 WHERE is_retained = 1;
      END;`,
  ),
).join('\n');

const CLEAR_UPLOAD_DELAY = `UPDATE backup_state SET delay_ms = 0 WHERE failure IS NOT 'rateLimited'`;

/** Times are epoch milliseconds. A price is a `cents` column with a `per_quantity` column. */
export const INITIAL_SCHEMA = `
CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  currency_code TEXT NOT NULL CHECK (currency_code GLOB '[A-Z][A-Z][A-Z]'),
  match_tolerance_cents INTEGER NOT NULL DEFAULT 0 CHECK (match_tolerance_cents >= 0),
  suggestions_enabled INTEGER NOT NULL DEFAULT 1 CHECK (suggestions_enabled IN (0, 1)),
  theme TEXT NOT NULL DEFAULT 'system' CHECK (theme IN ('system', 'light', 'dark')),
  aisle_order TEXT NOT NULL DEFAULT '[]' CHECK (json_type(aisle_order) = 'array')
) STRICT;

CREATE TABLE products (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  name_key TEXT NOT NULL UNIQUE,
  search_key TEXT NOT NULL,
  category TEXT NOT NULL,
  default_unit TEXT NOT NULL CHECK (default_unit IN ${UNIT_VALUES}),
  at_home INTEGER NOT NULL DEFAULT 0 CHECK (at_home IN (0, 1)),
  is_archived INTEGER NOT NULL DEFAULT 0 CHECK (is_archived IN (0, 1)),
  created_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE product_packages (
  product_id TEXT NOT NULL REFERENCES products ON DELETE CASCADE,
  unit TEXT NOT NULL CHECK (unit IN ${UNIT_VALUES}),
  quantity REAL NOT NULL CHECK (quantity BETWEEN 0.001 AND 100000),
  PRIMARY KEY (product_id, unit)
) STRICT, WITHOUT ROWID;

-- The shopper's last answer for a printed name: a product, part of the adjustment, or no charge.
CREATE TABLE receipt_names (
  printed_key TEXT PRIMARY KEY,
  answer TEXT NOT NULL CHECK (answer IN ('product', 'extra', 'ignored')),
  product_id TEXT REFERENCES products ON DELETE CASCADE,
  CHECK ((answer = 'product') = (product_id IS NOT NULL))
) STRICT, WITHOUT ROWID;
CREATE INDEX receipt_names_by_product ON receipt_names (product_id);

CREATE TABLE lists (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE list_items (
  id TEXT PRIMARY KEY,
  list_id TEXT NOT NULL REFERENCES lists ON DELETE CASCADE,
  product_id TEXT NOT NULL REFERENCES products,
  quantity REAL NOT NULL CHECK (quantity BETWEEN 0.001 AND 100000),
  unit TEXT NOT NULL CHECK (unit IN ${UNIT_VALUES}),
  position INTEGER NOT NULL,
  UNIQUE (list_id, product_id, unit)
) STRICT, WITHOUT ROWID;
CREATE INDEX list_items_by_product ON list_items (product_id);

CREATE TABLE recipes (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  base_servings INTEGER NOT NULL CHECK (base_servings BETWEEN 1 AND 50),
  active_servings INTEGER CHECK (active_servings BETWEEN 1 AND 50), -- NULL while inactive
  trip_id TEXT REFERENCES trips ON DELETE SET NULL, -- the open trip, once it holds this recipe
  created_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE recipe_ingredients (
  id TEXT PRIMARY KEY,
  recipe_id TEXT NOT NULL REFERENCES recipes ON DELETE CASCADE,
  product_id TEXT NOT NULL REFERENCES products,
  quantity REAL NOT NULL CHECK (quantity BETWEEN 0.001 AND 100000),
  unit TEXT NOT NULL CHECK (unit IN ${UNIT_VALUES}),
  position INTEGER NOT NULL,
  at_home INTEGER NOT NULL DEFAULT 0 CHECK (at_home IN (0, 1)), -- as of the last activation
  UNIQUE (recipe_id, product_id, unit)
) STRICT, WITHOUT ROWID;
CREATE INDEX recipe_ingredients_by_product ON recipe_ingredients (product_id);

CREATE TABLE trips (
  id TEXT PRIMARY KEY,
  status TEXT NOT NULL CHECK (status IN ('open', 'closed')),
  started_at INTEGER NOT NULL,
  closed_at INTEGER,
  budget_cents INTEGER CHECK (budget_cents > 0),
  estimate_cents INTEGER NOT NULL DEFAULT 0 CHECK (estimate_cents >= 0),
  estimate_complete INTEGER NOT NULL DEFAULT 0 CHECK (estimate_complete IN (0, 1)),
  receipt_cents INTEGER CHECK (receipt_cents BETWEEN 1 AND 100000000),
  adjustment_cents INTEGER NOT NULL DEFAULT 0,
  difference_cents INTEGER NOT NULL DEFAULT 0,
  outcome TEXT CHECK (outcome IN ('confirmed', 'inferred', 'partial')),
  error_pct REAL,
  priced_error_pct REAL, -- over the estimated lines, when all other lines were typed
  is_past_receipt INTEGER NOT NULL DEFAULT 0 CHECK (is_past_receipt IN (0, 1)),
  CHECK ((status = 'closed') = (closed_at IS NOT NULL)),
  CHECK ((status = 'closed') = (receipt_cents IS NOT NULL)),
  CHECK ((status = 'closed') = (outcome IS NOT NULL))
) STRICT, WITHOUT ROWID;
CREATE UNIQUE INDEX one_open_trip ON trips (status) WHERE status = 'open';
CREATE INDEX trips_by_closed_at ON trips (closed_at);

CREATE TABLE trip_items (
  id TEXT PRIMARY KEY,
  trip_id TEXT NOT NULL REFERENCES trips ON DELETE CASCADE,
  product_id TEXT NOT NULL REFERENCES products,
  quantity REAL NOT NULL CHECK (quantity BETWEEN 0.001 AND 100000),
  unit TEXT NOT NULL CHECK (unit IN ${UNIT_VALUES}),
  position INTEGER NOT NULL,
  sources TEXT NOT NULL CHECK (json_type(sources) = 'array'),
  checked INTEGER NOT NULL CHECK (checked IN (0, 1)),
  is_quantity_edited INTEGER NOT NULL CHECK (is_quantity_edited IN (0, 1)),
  typed_cents INTEGER CHECK (typed_cents >= 0),
  typed_per_quantity REAL CHECK (typed_per_quantity >= 0.001),
  -- The estimated price is NULL until it is frozen at close.
  estimated_cents INTEGER CHECK (estimated_cents > 0),
  estimated_per_quantity REAL CHECK (estimated_per_quantity >= 0.001),
  is_estimate_inferred INTEGER NOT NULL DEFAULT 0 CHECK (is_estimate_inferred IN (0, 1)),
  CHECK ((typed_cents IS NULL) = (typed_per_quantity IS NULL)),
  CHECK ((estimated_cents IS NULL) = (estimated_per_quantity IS NULL))
) STRICT, WITHOUT ROWID;
CREATE INDEX trip_items_by_trip ON trip_items (trip_id, position);
CREATE INDEX trip_items_by_product ON trip_items (product_id);

CREATE TABLE price_observations (
  trip_item_id TEXT PRIMARY KEY REFERENCES trip_items ON DELETE CASCADE,
  product_id TEXT NOT NULL REFERENCES products,
  unit TEXT NOT NULL CHECK (unit IN ${UNIT_VALUES}),
  cents INTEGER NOT NULL CHECK (cents > 0),
  per_quantity REAL NOT NULL CHECK (per_quantity >= 0.001),
  source TEXT NOT NULL CHECK (source IN ('typed', 'confirmed', 'inferred')),
  observed_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX price_observations_by_product
  ON price_observations (product_id, unit, observed_at, trip_item_id, cents, per_quantity, source);

-- Derived from price_observations, in the transaction that changes them.
CREATE TABLE current_prices (
  product_id TEXT NOT NULL REFERENCES products ON DELETE CASCADE,
  unit TEXT NOT NULL CHECK (unit IN ${UNIT_VALUES}),
  cents INTEGER NOT NULL CHECK (cents > 0),
  per_quantity REAL NOT NULL CHECK (per_quantity >= 0.001),
  is_inferred INTEGER NOT NULL CHECK (is_inferred IN (0, 1)),
  last_observed_at INTEGER NOT NULL,
  change_pct REAL, -- against the price before; NULL after a single observation
  change_since INTEGER, -- when that earlier price was observed
  PRIMARY KEY (product_id, unit)
) STRICT, WITHOUT ROWID;

-- The tables below describe this installation, and are no part of an export.
CREATE TABLE backup_server (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  url TEXT NOT NULL
) STRICT;

-- Has no row until backup is first turned on.
CREATE TABLE backup_state (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  code_fingerprint TEXT NOT NULL,
  is_enabled INTEGER NOT NULL DEFAULT 1 CHECK (is_enabled IN (0, 1)),
  parent_digest TEXT,
  -- 1 if the next upload does not descend from the data of parent_digest.
  is_diverged INTEGER NOT NULL DEFAULT 0 CHECK (is_diverged IN (0, 1)),
  change_count INTEGER NOT NULL DEFAULT 0,
  uploaded_change_count INTEGER,
  succeeded_at INTEGER,
  attempted_at INTEGER NOT NULL DEFAULT 0,
  delay_ms INTEGER NOT NULL DEFAULT 0, -- from attempted_at to the next automatic attempt
  failure TEXT,
  failure_count INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE TABLE pending_upload (
  id INTEGER PRIMARY KEY REFERENCES backup_state ON DELETE CASCADE,
  change_count INTEGER NOT NULL,
  is_diverged INTEGER NOT NULL CHECK (is_diverged IN (0, 1)),
  ciphertext BLOB NOT NULL
) STRICT;

CREATE TABLE undo_copy (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  created_at INTEGER NOT NULL,
  is_redo INTEGER NOT NULL CHECK (is_redo IN (0, 1)),
  descends_from_backup INTEGER NOT NULL CHECK (descends_from_backup IN (0, 1)),
  -- 1 while the data is as restored, so that a further restore keeps this copy.
  is_retained INTEGER NOT NULL CHECK (is_retained IN (0, 1)),
  compressed_json BLOB NOT NULL
) STRICT;

${CHANGE_TRIGGERS}
CREATE TRIGGER upload_after_trip_update AFTER UPDATE OF status ON trips
  WHEN old.status = 'open' AND new.status = 'closed' BEGIN ${CLEAR_UPLOAD_DELAY}; END;
CREATE TRIGGER upload_after_trip_insert AFTER INSERT ON trips
  WHEN new.status = 'closed' BEGIN ${CLEAR_UPLOAD_DELAY}; END`;
