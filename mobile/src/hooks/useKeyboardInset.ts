import { useEffect, useState } from 'react';
import { Keyboard, Platform, type KeyboardEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Returns the keyboard's height above the bottom safe area. Unlike KeyboardAvoidingView, it also
 * accounts for a keyboard that was already open when the component mounted.
 */
export function useKeyboardInset(): number {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(() =>
    Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0,
  );

  useEffect(() => {
    function animateHeight(event: KeyboardEvent, nextHeight: number) {
      Keyboard.scheduleLayoutAnimation(event);
      setHeight(nextHeight);
    }
    // Only iOS emits the "will" events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', (event) =>
        animateHeight(event, event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardWillHide', (event) => animateHeight(event, 0)),
      Keyboard.addListener('keyboardDidShow', (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // Android has already subtracted its navigation bar.
  return Platform.OS === 'android' ? height : Math.max(height - insets.bottom, 0);
}
