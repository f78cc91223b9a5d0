import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import type { PasteReviewLine } from '@/lib/paste-review';
import { matchProducts, type ProductMatch } from '@/services/database/repositories/product-catalog';

/** The product that each ready line of `lines` joins, by the name in the line's entry. */
export function usePasteMatches(
  lines: PasteReviewLine[],
): UseQueryResult<Map<string, ProductMatch>> {
  const names = lines.flatMap((line) => (line.status === 'ready' ? line.entry.name : []));
  return useDatabaseQuery(
    ['pasteMatches', names],
    async (connection) => {
      const matches = await matchProducts(connection, names);
      return new Map(matches.map((match, index) => [names[index] ?? match.name, match]));
    },
    { keepsPreviousData: true, isUncached: true },
  );
}
