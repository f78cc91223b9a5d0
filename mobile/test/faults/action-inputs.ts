import fc from 'fast-check';

import { MAX_AMOUNT_CENTS, MAX_QUANTITY, MAX_SERVINGS } from '@/constants/limits';

// Few names and units, so that rows collide; everyday values, with each limit mixed in.
const withLimits = (everyday, ...limits) =>
  fc.oneof(
    { arbitrary: everyday, weight: 4 },
    { arbitrary: fc.constantFrom(...limits), weight: 1 },
  );

const name = withLimits(fc.constantFrom('Milk', 'Äpfel', 'Eggs'), 'ÄPFEL', '"=1"', '🥛'.repeat(60));
const unit = withLimits(fc.constant('unit'), 'kg', 'g');
const quantity = withLimits(fc.constantFrom(1, 2, 0.345, 6, 250), 0.001, 99_999.999, MAX_QUANTITY);
const cents = withLimits(fc.integer({ min: 1, max: 2000 }), 1, MAX_AMOUNT_CENTS);
const everydayPrice = fc.record({ cents, perQuantity: quantity });
const price = withLimits(
  everydayPrice,
  { cents: 0, perQuantity: 1 },
  { cents: 1, perQuantity: MAX_QUANTITY },
  { cents: MAX_AMOUNT_CENTS, perQuantity: 0.001 },
);
const typedPrice = fc.option(price, { freq: 3 });
const items = fc.array(fc.record({ name, quantity, unit }), { minLength: 1, maxLength: 3 });

/** The arbitrary of each field that an action can ask for. An index selects a row, modulo the count. */
export const INPUT_FIELDS = {
  index: fc.nat(20),
  otherIndex: fc.nat(20),
  flag: fc.boolean(),
  name,
  unit,
  quantity,
  cents,
  typedPrice,
  items,
  packageQuantity: fc.option(quantity, { freq: 2 }),
  servings: withLimits(fc.integer({ min: 1, max: 6 }), MAX_SERVINGS),
  dayCount: fc.nat(3),
  receipt: fc.record({
    /** Null selects the total that confirms the trip. */
    receiptCents: fc.option(cents, { freq: 2 }),
    adjustmentCents: withLimits(fc.constantFrom(0, 80, -50), MAX_AMOUNT_CENTS, -MAX_AMOUNT_CENTS),
    isInferenceAccepted: withLimits(fc.constant(true), false),
    /** Applied to the trip's rows in turn. */
    lines: fc.array(fc.record({ isBought: withLimits(fc.constant(true), false), typedPrice }), {
      minLength: 1,
      maxLength: 3,
    }),
    addedItems: fc.array(fc.record({ name, quantity, unit, typedPrice }), { maxLength: 2 }),
  }),
};
