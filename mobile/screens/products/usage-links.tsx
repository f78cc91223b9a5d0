import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Chip, ChipGroup } from '@/components/ui/chip';
import type { IconName } from '@/components/ui/icon';
import type { ProductUsage } from '@/services/database/repositories/product-detail';

const USAGE_ICONS: Record<ProductUsage['kind'], IconName> = {
  list: 'list',
  recipe: 'restaurant-outline',
  trip: 'cart-outline',
};

function openUsage({ kind, id }: ProductUsage): void {
  if (kind === 'trip') router.dismissTo('/trip');
  else router.push(kind === 'list' ? `/lists/${id}` : `/recipes/${id}`);
}

export function UsageLinks({ usages }: { usages: ProductUsage[] }): ReactElement {
  return (
    <ChipGroup>
      {usages.map((usage) => (
        <Chip
          key={usage.id}
          label={usage.name ?? 'Your trip'}
          accessibilityLabel={usage.name ? `Open ${usage.kind} ${usage.name}` : 'Open your trip'}
          icon={USAGE_ICONS[usage.kind]}
          onPress={() => openUsage(usage)}
        />
      ))}
    </ChipGroup>
  );
}
