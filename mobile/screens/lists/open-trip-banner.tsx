import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { useMoneyFormat } from '@/contexts/settings-context';
import { useOpenTrip } from '@/hooks/use-open-trip';
import { estimateItems, formatEstimate } from '@/lib/estimate';
import { joinDetails } from '@/lib/text';

export function OpenTripBanner(): ReactElement | null {
  const format = useMoneyFormat();
  const items = useOpenTrip().data?.items;
  if (!items) return null;

  const checkedCount = items.filter((item) => item.checked).length;
  return (
    <Banner
      icon="cart"
      title="Trip in progress"
      subtitle={joinDetails(
        `${checkedCount} of ${items.length} in the cart`,
        formatEstimate(estimateItems(items), format),
      )}
      onPress={() => router.navigate('/trip')}
    />
  );
}
