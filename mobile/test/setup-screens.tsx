import { notifyManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

// The bottom sheet needs two functions that Reanimated's mock lacks. expo-router's testing library
// installs that mock, so they are added to it.
jest.mock('react-native-reanimated/mock', () => {
  const { useState } = jest.requireActual('react');
  const mock = jest.requireActual('react-native-reanimated/mock');
  return {
    ...mock,
    __esModule: true,
    makeMutable: mock.useSharedValue,
    useSharedValue: (value) => useState(() => mock.useSharedValue(value))[0],
    useReducedMotion: () => false,
  };
});
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));

// Jest has no layout, so the list is given a viewport that holds about 30 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 1800 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 60 }),
  };
});

notifyManager.setNotifyFunction((notify) => act(notify));

// react-native-dropdown-picker imports SafeAreaView for its modal mode, which the app does not use.
const IGNORED_WARNING = /^SafeAreaView has been deprecated/;

let consoleProblems = [];
beforeEach(() => {
  consoleProblems = [];
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...parts) => {
      if (!IGNORED_WARNING.test(String(parts[0]))) consoleProblems.push(parts.join(' '));
    });
  }
});
afterEach(() => {
  expect(consoleProblems).toEqual([]);
});
