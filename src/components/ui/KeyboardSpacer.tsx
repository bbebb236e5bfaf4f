import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useBottomPadding } from '../../hooks/useBottomPadding';

/** A list footer. The window keeps its height under the keyboard, so the last rows need room to scroll above it. */
export function KeyboardSpacer() {
  const keyboardHeight = useKeyboardState(state => state.height);
  const bottomPadding = useBottomPadding();
  return <View style={{ height: keyboardHeight + bottomPadding }} />;
}
