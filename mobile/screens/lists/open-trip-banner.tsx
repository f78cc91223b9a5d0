import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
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
    <Card isHighlighted style={styles.banner}>
      <Row
        title="Trip in progress"
        subtitle={joinDetails(
          `${checkedCount} of ${items.length} in the cart`,
          formatEstimate(estimateItems(items), format),
        )}
        leading={<Icon name="cart" size={24} />}
        trailing={<Icon name="chevron-forward" color="textSecondary" />}
        onPress={() => router.navigate('/trip')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ banner: { padding: 2, marginBottom: 10 } });
