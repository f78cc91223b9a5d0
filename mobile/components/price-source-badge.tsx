import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import type { ColorName } from '@/constants/theme';
import type { PriceSource } from '@/types/domain';

const SOURCE_BADGES: Record<PriceSource, { label: string; color: ColorName }> = {
  typed: { label: 'Typed', color: 'textSecondary' },
  confirmed: { label: 'Confirmed', color: 'success' },
  inferred: { label: 'Inferred', color: 'accent' },
};

export function PriceSourceBadge({ source }: { source: PriceSource }): ReactElement {
  return <Badge {...SOURCE_BADGES[source]} />;
}
