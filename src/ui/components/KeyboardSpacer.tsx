import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { Dimensions, Keyboard, View, type KeyboardMetrics } from 'react-native';
import { getKeyboardTopDp } from './keyboardTop';

/**
 * Offsets the views above it by the keyboard's overlap. `KeyboardAvoidingView` cannot,
 * because it measures itself against its parent and not the window.
 */
export function KeyboardSpacer(): ReactNode {
  const bottomRef = useRef<ComponentRef<typeof View>>(null);
  const [heightDp, setHeightDp] = useState(0);
  useEffect(() => {
    const updateHeight = (metrics: KeyboardMetrics): void => {
      const keyboardTopDp = getKeyboardTopDp(metrics, Dimensions.get('window').height);
      bottomRef.current?.measureInWindow((_x, y) => setHeightDp(Math.max(0, y - keyboardTopDp)));
    };
    const initialMetrics = Keyboard.isVisible() && Keyboard.metrics();
    if (initialMetrics) updateHeight(initialMetrics);
    const subscriptions = [
      // Android sends only the second event.
      ...(['keyboardWillShow', 'keyboardDidShow'] as const).map((eventName) =>
        Keyboard.addListener(eventName, (event) => updateHeight(event.endCoordinates)),
      ),
      Keyboard.addListener('keyboardDidHide', () => setHeightDp(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return <View ref={bottomRef} collapsable={false} style={{ marginTop: heightDp }} />;
}
