import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, Android's Back calls `onBack` and does not leave the screen. */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled || !isFocused) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled, isFocused, onBack]);
}
