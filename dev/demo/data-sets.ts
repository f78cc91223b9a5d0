import type { Transaction } from '@/services/database/database';

import { seedBenchmarkData } from './benchmark-data';
import { seedDemoData } from './demo-data';
import { seedExtremeData } from './extreme-data';
import { LARGE_SIZE, SMALL_SIZE } from './large-history';

/** What the preview's `?data=` parameter can load. */
export const DATA_SETS: Record<string, (transaction: Transaction) => Promise<void>> = {
  empty: () => Promise.resolve(),
  demo: seedDemoData,
  small: (transaction) => seedBenchmarkData(transaction, SMALL_SIZE),
  large: (transaction) => seedBenchmarkData(transaction, LARGE_SIZE),
  extreme: seedExtremeData,
};
