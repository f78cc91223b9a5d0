import type { UseQueryResult } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import type { DraftItem } from '@/lib/closing-draft';
import { listPrintedNames, type LineSuggestion } from '@/lib/receipt/review-lines';
import type { ParsedReceipt } from '@/lib/receipt/types';
import { getLineSuggestions } from '@/services/database/repositories/receipt-names';

export function useLineSuggestions(
  receipt: ParsedReceipt,
  tripItems: DraftItem[],
): UseQueryResult<LineSuggestion[]> {
  const products = tripItems.flatMap(({ productId: id, name }) => (id ? { id, name } : []));
  const input = {
    printedNames: listPrintedNames(receipt),
    tripProducts: uniqBy(products, 'id'),
  };
  return useDatabaseQuery(
    ['lineSuggestions', input],
    (connection) => getLineSuggestions(connection, input),
    { isUncached: true },
  );
}
