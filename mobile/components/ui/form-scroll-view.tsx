import { useRef, type ReactElement, type RefObject } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Room below the input for its error message. */
const INPUT_CLEARANCE = 32;

/** Keeps the focused input in view when the keyboard shrinks this view, as Android does by itself. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null) as RefObject<View>;
  const scrollOffsetRef = useRef(0);

  function revealFocusedInput({ nativeEvent }: LayoutChangeEvent): void {
    const viewportHeight = nativeEvent.layout.height;
    // The callback runs only for an input inside `contentRef`.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = Math.min(top, top + height + INPUT_CLEARANCE - viewportHeight);
        if (y > scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y)}
      onLayout={Platform.OS === 'ios' ? revealFocusedInput : undefined}
      {...props}
    />
  );
}
