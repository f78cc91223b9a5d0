import { use, useEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { AccessibilityInfo, TextInput, type Text as NativeText } from 'react-native';

import { Text } from '@/components/ui/text';
import { CloseOverlayContext } from '@/contexts/overlay-context';

/** Longer than a sheet's opening animation, since a view that is off screen cannot take focus. */
const FOCUS_DELAY_MS = 400;

/** A main title. In an overlay it takes the screen reader's focus, unless a field has the focus. */
export function Heading(props: ComponentProps<typeof Text>): ReactElement {
  const textRef = useRef<NativeText>(null);
  const isInOverlay = use(CloseOverlayContext) !== null;

  useEffect(() => {
    if (!isInOverlay) return undefined;
    const timer = setTimeout(() => {
      if (textRef.current && !TextInput.State.currentlyFocusedInput()) {
        AccessibilityInfo.sendAccessibilityEvent(textRef.current, 'focus');
      }
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isInOverlay]);

  return <Text ref={textRef} accessible role="heading" {...props} />;
}
