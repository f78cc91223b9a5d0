import { AccessibilityInfo, Animated, Appearance, Keyboard, TextInput } from 'react-native';

import { COLORS } from '@/constants/theme';

// react-native-web lacks these functions.
Object.assign(AccessibilityInfo, { sendAccessibilityEvent: () => undefined });
Object.assign(Appearance, { setColorScheme: () => undefined });
Object.assign(Keyboard, { metrics: () => undefined });
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// A browser scrolls an `overflow: hidden` view to reveal a field or button in an opening sheet,
// which then moves between the press and the release. `overflow: clip` cannot scroll, as on a phone.
const clipStyle = document.createElement('style');
clipStyle.textContent = '[style*="overflow: hidden"] { overflow: clip !important; }';
document.head.append(clipStyle);

// The checkbox requests the native animation driver, which only a phone has.
const { spring, timing } = Animated;
Object.assign(Animated, {
  spring: (value, config) => spring(value, { ...config, useNativeDriver: false }),
  timing: (value, config) => timing(value, { ...config, useNativeDriver: false }),
} satisfies Partial<typeof Animated>);

// A field draws its own focus border, and the browser ignores its `selectionColor`.
const style = document.createElement('style');
style.textContent = `
  input:focus, textarea:focus { outline: none; }
  ::selection { background: ${COLORS.light.borderAccent}80; }
`;
document.head.append(style);

// react-native-web's Switch ignores `thumbColor` while on, and is smaller than a phone's.
const switchStyle = document.createElement('style');
switchStyle.textContent = `
  div:has(> input[role='switch']) { width: 51px !important; height: 31px !important; }
  div:has(+ div + input[role='switch']) { height: 100%; border-radius: 16px !important; }
  div:has(+ input[role='switch']) { margin: 5.5px; scale: 1.35; background: white !important; }
  div:has(+ input[role='switch']:checked) { translate: -5.5px; }`;
document.head.append(switchStyle);

// A phone breaks a word that is wider than its row; a browser's flex item grows to fit it.
const textStyle = document.createElement('style');
textStyle.textContent = `button > [dir='auto'] { min-width: 0; }`;
document.head.append(textStyle);
