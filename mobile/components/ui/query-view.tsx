import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { ErrorState } from '@/components/ui/error-state';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/contexts/theme-context';

type Props<Data> = { query: UseQueryResult<Data>; children: (data: Data) => ReactNode };

/** Most reads finish before this, so that no spinner flashes. */
const SPINNER_DELAY_MS = 200;

/** Renders the loading and error states of `query`, and `children` once it has data. */
export function QueryView<Data>({ query, children }: Props<Data>): ReactNode {
  const colors = useColors();
  if (query.isError) return <ErrorState onRetry={() => void query.refetch()} />;
  if (query.isSuccess) return children(query.data);
  return (
    <Animated.View entering={FadeIn.delay(SPINNER_DELAY_MS)} style={styles.loading}>
      <ActivityIndicator aria-label="Loading" color={colors.accent} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xl },
});
