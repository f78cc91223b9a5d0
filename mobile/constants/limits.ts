export const MAX_AMOUNT_CENTS = 100_000_000;
export const MAX_QUANTITY = 100_000;
export const QUANTITY_DECIMAL_COUNT = 3;
export const MAX_NAME_LENGTH = 60;
export const MIN_SERVINGS = 1;
export const MAX_SERVINGS = 50;
export const MAX_EXPORT_MEGABYTES = 50;
