import type { Transaction } from '@/services/database/database';

import { seedDemoData } from './demo-data';
import { seedExtremeData } from './extreme-data';

/** What the preview's `?data=` parameter can load. */
export const DATA_SETS: Record<string, (transaction: Transaction) => Promise<void>> = {
  empty: () => Promise.resolve(),
  demo: seedDemoData,
  extreme: seedExtremeData,
};
