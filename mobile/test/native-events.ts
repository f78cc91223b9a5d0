import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { waitUntilIdle } from '@/test/render-app';

async function emitNativeEvent(eventName: string, payload?: object): Promise<void> {
  act(() => DeviceEventEmitter.emit(eventName, payload));
  await waitUntilIdle();
}

function createKeyboardEvent(height: number) {
  return { duration: 0, endCoordinates: { height, width: 390, screenX: 0, screenY: 844 - height } };
}

export function showKeyboard(height: number): Promise<void> {
  return emitNativeEvent('keyboardDidShow', createKeyboardEvent(height));
}

export function hideKeyboard(): Promise<void> {
  return emitNativeEvent('keyboardDidHide', createKeyboardEvent(0));
}

export function pressBackButton(): Promise<void> {
  return emitNativeEvent('hardwareBackPress');
}
