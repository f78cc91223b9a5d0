import { z } from 'zod/v3';

import {
  MAX_AMOUNT_CENTS,
  MAX_EXPORT_MEGABYTES,
  MAX_QUANTITY,
  MAX_SERVINGS,
  MIN_SERVINGS,
} from '@/constants/limits';
import { parseName } from '@/lib/names';
import { BackupError } from '@/services/backup/backup-error';
import type { TableDefinition } from '@/services/database/repositories/backup-tables';
import { CATEGORIES, THEME_PREFERENCES, UNITS } from '@/types/domain';

export const FORMAT_NAME = 'tillcast-export';
export const FORMAT_VERSION = 1;

const MAX_EXPORT_BYTES = MAX_EXPORT_MEGABYTES * 1_000_000;
const INTEGER_LIMIT = 2 ** 63;
const MAX_TIMESTAMP = Date.UTC(9999, 11, 31);

export type ExportTable = TableDefinition & { columnSchemas: z.ZodType[] };

export function checkExportSize(byteCount: number): void {
  if (byteCount <= MAX_EXPORT_BYTES) return;
  throw new BackupError('dataTooLarge', `byteCount ${byteCount} exceeds ${MAX_EXPORT_BYTES}`);
}

export function checkFormatVersion(formatVersion: number): void {
  if (formatVersion <= FORMAT_VERSION) return;
  throw new BackupError('newerFormat', `formatVersion ${formatVersion} exceeds ${FORMAT_VERSION}`);
}

/** A text column that holds JSON. */
function createJsonTextSchema(contentSchema: z.ZodType): z.ZodType {
  return z.string().refine((text) => {
    try {
      return contentSchema.safeParse(JSON.parse(text)).success;
    } catch {
      return false;
    }
  });
}

function defineTable(
  name: string,
  schemasByColumn: Record<string, z.ZodType>,
  keyColumns = ['id'],
): ExportTable {
  const columns = Object.keys(schemasByColumn);
  return { name, columns, keyColumns, columnSchemas: Object.values(schemasByColumn) };
}

const id = z.string().regex(/^[\w-]{1,64}$/);
const name = z.string().refine((text) => parseName(text).ok);
const flag = z.union([z.literal(0), z.literal(1)]);
const safeInteger = z.number().int().safe();
const timestamp = safeInteger.min(-MAX_TIMESTAMP).max(MAX_TIMESTAMP);
// A price times a quantity can pass 2^53, where `safeInteger` ends. Whatever SQLite stores must import.
const signedCents = z.number().int().gt(-INTEGER_LIMIT).lt(INTEGER_LIMIT);
const cents = signedCents.nonnegative();
const unit = z.enum(UNITS);
const category = z.enum(CATEGORIES);
const quantity = z.number().min(0.001).max(MAX_QUANTITY);
const perQuantity = z.number().min(0.001).max(Number.MAX_SAFE_INTEGER);
const servings = safeInteger.min(MIN_SERVINGS).max(MAX_SERVINGS);
const itemColumns = { product_id: id, quantity, unit, position: safeInteger };
const tripItemSource = z.object({
  kind: z.enum(['list', 'recipe', 'adhoc']),
  refId: z.string().nullable(),
  name: z.string().nullable(),
  quantity: z.number().nonnegative().max(Number.MAX_SAFE_INTEGER),
});

/**
 * The shopper's data, with each table after those it references. Derived data (`current_prices`,
 * `name_key` and `search_key`) is left out, and recomputed on import.
 */
export const EXPORT_TABLES: ExportTable[] = [
  defineTable('settings', {
    id: z.literal(1),
    currency_code: z.string().regex(/^[A-Z]{3}$/),
    match_tolerance_cents: cents,
    suggestions_enabled: flag,
    theme: z.enum(THEME_PREFERENCES),
    aisle_order: createJsonTextSchema(z.array(category)),
  }),
  defineTable('products', {
    id,
    name,
    category,
    default_unit: unit,
    at_home: flag,
    is_archived: flag,
    created_at: timestamp,
  }),
  defineTable('product_packages', { product_id: id, unit, quantity }, ['product_id', 'unit']),
  defineTable(
    'receipt_names',
    {
      printed_key: z.string(),
      answer: z.enum(['product', 'extra', 'ignored']),
      product_id: id.nullable(),
    },
    ['printed_key'],
  ),
  defineTable('lists', { id, name, created_at: timestamp, updated_at: timestamp }),
  defineTable('list_items', { id, list_id: id, ...itemColumns }),
  defineTable('trips', {
    id,
    status: z.enum(['open', 'closed']),
    started_at: timestamp,
    closed_at: timestamp.nullable(),
    budget_cents: cents.nullable(),
    estimate_cents: cents,
    estimate_complete: flag,
    receipt_cents: cents.max(MAX_AMOUNT_CENTS).nullable(),
    adjustment_cents: safeInteger,
    difference_cents: signedCents,
    outcome: z.enum(['confirmed', 'inferred', 'partial']).nullable(),
    error_pct: z.number().finite().nullable(),
    priced_error_pct: z.number().finite().nullable(),
    is_past_receipt: flag,
  }),
  defineTable('recipes', {
    id,
    name,
    base_servings: servings,
    active_servings: servings.nullable(),
    trip_id: id.nullable(),
    created_at: timestamp,
  }),
  defineTable('recipe_ingredients', { id, recipe_id: id, ...itemColumns, at_home: flag }),
  defineTable('trip_items', {
    id,
    trip_id: id,
    ...itemColumns,
    sources: createJsonTextSchema(z.array(tripItemSource)),
    checked: flag,
    is_quantity_edited: flag,
    typed_cents: cents.nullable(),
    typed_per_quantity: perQuantity.nullable(),
    estimated_cents: cents.nullable(),
    estimated_per_quantity: perQuantity.nullable(),
    is_estimate_inferred: flag,
  }),
  defineTable(
    'price_observations',
    {
      trip_item_id: id,
      product_id: id,
      unit,
      cents,
      per_quantity: perQuantity,
      source: z.enum(['typed', 'confirmed', 'inferred']),
      observed_at: timestamp,
    },
    ['trip_item_id'],
  ),
];
