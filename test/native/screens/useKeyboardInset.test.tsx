import { useKeyboardInset } from '@dinkbook/mobile/src/hooks/useKeyboardInset';
import { afterEach, expect, test } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const EXPECTED_INSET = 300;
// Only iOS includes the bottom safe area in the height that it reports.
const REPORTED_HEIGHT = Platform.OS === 'ios' ? EXPECTED_INSET + INSETS.bottom : EXPECTED_INSET;

const emitKeyboardEvent = (eventName: string) =>
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height: REPORTED_HEIGHT } }));

function InsetsProvider({ children }) {
  return <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>;
}

const renderInset = () => renderHook(useKeyboardInset, { wrapper: InsetsProvider }).result;

afterEach(() => emitKeyboardEvent('keyboardDidHide'));

test('follows a keyboard that opens', () => {
  const inset = renderInset();
  emitKeyboardEvent('keyboardDidShow');
  expect(inset.current).toBe(EXPECTED_INSET);
});

test('accounts for a keyboard that was open before the mount', () => {
  emitKeyboardEvent('keyboardDidShow');
  expect(renderInset().current).toBe(EXPECTED_INSET);
});

test('returns to zero when the keyboard closes', () => {
  emitKeyboardEvent('keyboardDidShow');
  const inset = renderInset();
  emitKeyboardEvent('keyboardDidHide');
  expect(inset.current).toBe(0);
});
