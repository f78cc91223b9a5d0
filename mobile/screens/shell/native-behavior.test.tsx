import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  Appearance,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { hideKeyboard, pressBackButton, showKeyboard } from '@/test/native-events';
import { getField, press, renderApp, typeText } from '@/test/render-app';
import { renderList } from '@/test/render-list';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const BOTTOM_INSET = 24;
const KEYBOARD_HEIGHT = 300;
const COVERED_HEIGHT = KEYBOARD_HEIGHT + (Platform.OS === 'android' ? BOTTOM_INSET : 0);

function getSheetPadding(title) {
  return StyleSheet.flatten(screen.getByLabelText(title).props.style).paddingBottom - SPACING.lg;
}

beforeEach(() => {
  const insets = { top: 47, bottom: BOTTOM_INSET, left: 0, right: 0 };
  useSafeAreaInsets.mockReturnValue(insets);
});
afterEach(hideKeyboard);

describe('a sheet', () => {
  test('clears the keyboard, and then the bottom inset', async () => {
    await renderApp();
    await press('New list');

    await showKeyboard(KEYBOARD_HEIGHT);
    expect(getSheetPadding('New list')).toBe(COVERED_HEIGHT);

    await hideKeyboard();
    expect(getSheetPadding('New list')).toBe(BOTTOM_INSET);
  });

  test('clears a keyboard that was shown before it opened', async () => {
    await renderApp();
    await showKeyboard(KEYBOARD_HEIGHT);

    await press('New list');

    expect(getSheetPadding('New list')).toBe(COVERED_HEIGHT);
  });

  test("gives its title the screen reader's focus", async () => {
    await renderList();
    await press('List options');
    AccessibilityInfo.sendAccessibilityEvent.mockClear();

    await act(() => jest.advanceTimersByTimeAsync(500));

    const [[target, eventType]] = AccessibilityInfo.sendAccessibilityEvent.mock.calls;
    expect([target.props.children, eventType]).toEqual(['Weekly shop', 'focus']);
  });

  if (Platform.OS === 'ios') {
    test('scrolls to a focused input that shrinking has hidden', async () => {
      await renderApp();
      await press('New list');
      const input = { measureLayout: (_content, onSuccess) => onSuccess(0, 400, 100, 50) };
      jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(input);

      fireEvent(getField('Name'), 'layout', { nativeEvent: { layout: { height: 200 } } });

      expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 282 });
    });
  }

  if (Platform.OS === 'android') {
    test('takes the back button, which then closes only the dialog above it', async () => {
      await renderApp();
      await press('New list');
      await typeText('Name', 'Party');

      await pressBackButton();
      expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();

      await pressBackButton();
      expect(getField('Name')).toHaveDisplayValue('Party');
    });
  }
});

test('leaving a past receipt asks before its text is lost', async () => {
  const app = await renderApp({ url: '/past-receipt' });
  await typeText('Receipt text', 'MILK 1.20');

  await press('Back');
  expect(app.getPathname()).toBe('/past-receipt');

  await press('Discard');
  expect(app.getPathname()).toBe('/');
});

test('the chosen theme also applies to native dialogs', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp({ url: '/settings' });
  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');

  await press('Dark', 'radio');

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});
