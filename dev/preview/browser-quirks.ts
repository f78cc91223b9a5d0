import { TextInput } from 'react-native';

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

// react-native-web ignores `submitBehavior` and blurs on Enter, where the phone keeps the focus.
document.addEventListener(
  'keydown',
  ({ key, target }) => {
    if (key !== 'Enter' || !(target instanceof HTMLInputElement) || target.value === '') return;
    target.blur = () => undefined;
    setTimeout(() => Reflect.deleteProperty(target, 'blur'), 50);
  },
  true,
);

// A field draws its own focus border.
const style = document.createElement('style');
style.textContent = 'input:focus, textarea:focus { outline: none; }';
document.head.append(style);
