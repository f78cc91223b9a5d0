import { formatQuantity } from '@/lib/quantity';
import { MIN_SUGGESTION_TRIP_COUNT } from '@/lib/suggestions';
import { formatCount, joinDetails } from '@/lib/text';
import type { Suggestion } from '@/services/database/repositories/suggestions';

/** Gives `2 L · In 4 of your last 5 trips`. */
export function formatSuggestionDetails(
  { tripCount, quantity, unit }: Suggestion,
  recentTripCount: number,
  locale: string,
): string {
  return joinDetails(
    formatQuantity(quantity, unit, locale),
    `In ${tripCount} of your last ${recentTripCount} trips`,
  );
}

/** Says why there is nothing to suggest. */
export function getNoSuggestionsText(
  recentTripCount: number,
  isNewList: boolean,
): { title: string; message: string } {
  const missingTripCount = MIN_SUGGESTION_TRIP_COUNT - recentTripCount;
  if (missingTripCount > 0) {
    const trips = formatCount(missingTripCount, recentTripCount > 0 ? 'more trip' : 'trip');
    return {
      title: 'Suggestions need more history',
      message: `Close ${trips} and Tillcast will know what you usually buy.`,
    };
  }
  const rule = `${MIN_SUGGESTION_TRIP_COUNT} or more of your last ${recentTripCount} trips`;
  return isNewList
    ? { title: 'No regulars yet', message: `Nothing was in ${rule}.` }
    : { title: 'Nothing missing', message: `This list has everything that was in ${rule}.` };
}
