import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/icon';
import { getTint } from '@/constants/theme';
import { useColors } from '@/contexts/theme-context';

type Props = { onDelete: () => void; children: ReactNode };

const ACTION_WIDTH = 96;
const ICON_SIZE = 22;
/** A drag must travel this far sideways before it counts as a swipe and not as a scroll. */
const ACTIVATION_DISTANCE = 40;
const DELETE_DISTANCE = ACTION_WIDTH * 0.75;
/** A release counts as the position that its velocity would reach in this time. */
const PROJECTION_SECONDS = 0.05;
const RETURN_CONFIG = { duration: 150 };

/**
 * The row must also offer deletion by tap, since a screen reader cannot swipe. It uses one pan
 * gesture, because mounting a `ReanimatedSwipeable` costs about as much as the row itself.
 */
export function SwipeToDelete({ onDelete, children }: Props): ReactElement {
  const colors = useColors();
  const [isActionShown, setIsActionShown] = useState(false);
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const pan = Gesture.Pan()
    .withTestId('swipe-to-delete')
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .onStart(() => scheduleOnRN(setIsActionShown, true))
    .onUpdate(({ translationX }) => offset.set(Math.min(translationX, 0)))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = -(translationX + velocityX * PROJECTION_SECONDS);
      const shouldDelete = isCompleted && distance > DELETE_DISTANCE;
      // The view is recycled for another row, or stays if the write fails, so it closes at once.
      offset.set(shouldDelete ? 0 : withTiming(0, RETURN_CONFIG));
      if (shouldDelete) scheduleOnRN(onDelete);
    });

  return (
    <View>
      {isActionShown && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.action,
            { backgroundColor: getTint(colors.error) },
          ]}
        >
          <Icon name="trash-outline" color="error" size={ICON_SIZE} />
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[{ backgroundColor: colors.surface }, offsetStyle]}>
          {children}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: (ACTION_WIDTH - ICON_SIZE) / 2,
  },
});
