import { Animated, TextInput } from 'react-native';

// The bottom sheet calls this on blur; react-native-web has only its deprecated predecessor.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// The bottom sheet asks each of its inputs for a native handle, and warns if it gets none.
Object.assign(HTMLElement.prototype, {
  getNativeScrollRef(this: HTMLElement) {
    return this;
  },
});

// A browser scrolls a clipped view to reveal a focused field, such as one in an opening sheet.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden') {
      target.scrollTop = 0;
    }
  },
  true,
);

// The checkbox requests the native animation driver, which only a phone has.
const { spring, timing } = Animated;
Object.assign(Animated, {
  spring: (value, config) => spring(value, { ...config, useNativeDriver: false }),
  timing: (value, config) => timing(value, { ...config, useNativeDriver: false }),
} satisfies Partial<typeof Animated>);

// A field draws its own focus border.
const style = document.createElement('style');
style.textContent = 'input:focus, textarea:focus { outline: none; }';
document.head.append(style);

// react-native-web's Switch ignores `thumbColor` while on, and is smaller than a phone's.
const switchStyle = document.createElement('style');
switchStyle.textContent = `
  div:has(> input[role='switch']) { width: 51px !important; height: 31px !important; }
  div:has(+ div + input[role='switch']) { height: 100%; border-radius: 16px !important; }
  div:has(+ input[role='switch']) { margin: 5.5px; scale: 1.35; background: white !important; }
  div:has(+ input[role='switch']:checked) { translate: -5.5px; }`;
document.head.append(switchStyle);
