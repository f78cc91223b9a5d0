import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/icon';
import { getTint } from '@/constants/theme';
import { useColors } from '@/contexts/theme-context';

type Props = { onDelete: () => void; children: ReactNode };

const ACTION_WIDTH = 96;
/** A drag must travel this far sideways before it counts as a swipe and not as a scroll. */
const ACTIVATION_DISTANCE = 40;

/** The row must also offer deletion by tap, since a screen reader cannot swipe. */
export function SwipeToDelete({ onDelete, children }: Props): ReactElement {
  const colors = useColors();
  const [swipeCount, setSwipeCount] = useState(0);

  function handleOpen(): void {
    // The view is recycled for another row, or stays if the write fails, so it is remounted closed.
    // `reset()` would leave Swipeable's tap gesture enabled, which cancels every press on the row.
    setSwipeCount((count) => count + 1);
    onDelete();
  }

  return (
    <Swipeable
      key={swipeCount}
      dragOffsetFromRightEdge={ACTIVATION_DISTANCE}
      dragOffsetFromLeftEdge={Number.MAX_SAFE_INTEGER}
      rightThreshold={ACTION_WIDTH * 0.75}
      onSwipeableOpen={handleOpen}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      containerStyle={{ backgroundColor: getTint(colors.error) }}
      renderRightActions={() => (
        <View style={styles.action}>
          <Icon name="trash-outline" color="error" size={22} />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center' },
});
