import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/ui/icon';
import type { ColorName } from '@/constants/theme';
import type { TripOutcome } from '@/types/domain';

export const OUTCOME_LABELS: Record<TripOutcome, string> = {
  confirmed: 'All prices confirmed',
  inferred: '1 price inferred',
  partial: 'Difference recorded',
};

const OUTCOME_ICONS: Record<TripOutcome, { name: IconName; color: ColorName }> = {
  confirmed: { name: 'checkmark-done', color: 'success' },
  inferred: { name: 'bulb-outline', color: 'accent' },
  partial: { name: 'swap-vertical', color: 'warning' },
};

export function OutcomeIcon({ outcome }: { outcome: TripOutcome }): ReactElement {
  return <Icon {...OUTCOME_ICONS[outcome]} size={22} />;
}
