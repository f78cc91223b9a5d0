import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import type { TextVariant } from '@/constants/theme';
import { useMoneyFormat } from '@/contexts/settings-context';
import { formatMoney } from '@/lib/money';
import type { Estimate } from '@/types/domain';

type Props = {
  estimate: Pick<Estimate, 'cents' | 'isComplete'>;
  variant: Extract<TextVariant, 'display' | 'title' | 'section' | 'card'>;
};

/** A longer amount does not fit a narrow phone at display size. */
const MAX_DISPLAY_LENGTH = 9;

/** A serif total, preceded by "from" while a price is unknown. */
export function EstimateText({ estimate, variant }: Props): ReactElement {
  const amount = formatMoney(estimate.cents, useMoneyFormat());
  const isTooLong = variant === 'display' && amount.length > MAX_DISPLAY_LENGTH;
  return (
    <Text variant={isTooLong ? 'title' : variant}>
      {!estimate.isComplete && (
        <Text color="textSecondary" maxFontSizeMultiplier={1.5} style={styles.inline}>
          {'from '}
        </Text>
      )}
      {amount}
    </Text>
  );
}

// A nested line height would override the figure's and clip it.
const styles = StyleSheet.create({ inline: { lineHeight: undefined } });
