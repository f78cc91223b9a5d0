import { useEffect, useState } from 'react';
import { Keyboard, Platform, type KeyboardEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The distance from the bottom of the screen to the top of the keyboard; 0 while it is hidden. */
export function useKeyboardHeight(): number {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(() => Keyboard.metrics()?.height ?? 0);

  useEffect(() => {
    const handleShow = (event: KeyboardEvent): void => setHeight(event.endCoordinates.height);
    const handleHide = (): void => setHeight(0);
    // Only iOS sends the `Will` events, and a component that mounts in mid-animation misses them.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', handleShow),
      Keyboard.addListener('keyboardDidShow', handleShow),
      Keyboard.addListener('keyboardWillHide', handleHide),
      Keyboard.addListener('keyboardDidHide', handleHide),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  if (height <= 0) return 0;
  // Android subtracts the navigation bar from the height, but the app draws beneath that bar.
  return Platform.OS === 'android' ? height + insets.bottom : height;
}
