import type { Transaction } from '@/services/database/database';
import { getOpenTrip, getOrCreateOpenTrip } from '@/services/database/repositories/open-trip';
import { addActiveRecipesToTrip } from '@/services/database/repositories/recipe-activation';
import { addListToTrip } from '@/services/database/repositories/trip-items';

/** Opens a trip with the items of `listIds` and of the active `recipeIds`; both may be empty. */
export async function startTrip(
  transaction: Transaction,
  { listIds, recipeIds }: { listIds: string[]; recipeIds: string[] },
): Promise<void> {
  await getOrCreateOpenTrip(transaction);
  for (const listId of listIds) await addListToTrip(transaction, { listId });
  await addActiveRecipesToTrip(transaction, recipeIds);
}

/**
 * A list's "Add to trip", with the input and result of `addListToTrip`. If it starts the trip, the
 * active recipes join too, as they do by default in `startTrip`.
 */
export async function addListOrStartTrip(
  transaction: Transaction,
  input: { listId: string; allowsRepeat?: boolean },
): Promise<boolean> {
  const isStarting = (await getOpenTrip(transaction)) === null;
  const isAdded = await addListToTrip(transaction, input);
  if (isStarting) await addActiveRecipesToTrip(transaction);
  return isAdded;
}
