import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen, SCREEN_CONTENT_STYLE, ScreenFooter } from '@/components/ui/screen';
import { BackBar, ScreenTitle } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useLeaveGuard } from '@/components/use-leave-guard';
import { SPACING } from '@/constants/theme';
import { useOpenOverlay } from '@/contexts/overlay-context';
import { PastReceiptReview } from '@/screens/receipt/past-receipt-review';
import { useReceiptPasteForm } from '@/screens/receipt/use-receipt-paste-form';

export function PastReceiptScreen(): ReactElement {
  const openOverlay = useOpenOverlay();
  const { fields, button, hasText } = useReceiptPasteForm((receipt) =>
    openOverlay(<PastReceiptReview receipt={receipt} />),
  );
  useLeaveGuard(hasText);

  return (
    <Screen>
      <BackBar />
      <ScrollView
        style={styles.scrollView}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.content]}
      >
        <ScreenTitle eyebrow="Know prices from day one" title="Add a past receipt" />
        <Text color="textSecondary">
          Tillcast reads its items and prices on your phone. You check them before anything is
          saved.
        </Text>
        {fields}
      </ScrollView>
      <ScreenFooter>{button}</ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ scrollView: { flex: 1 }, content: { gap: SPACING.lg } });
