import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/ThemeContext';

/** Returns the gutter plus the bottom inset, unless the tab bar already covers that inset. */
export function useBottomPadding(): number {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return useTheme().space.gutter + (isInsideTabs ? 0 : bottom);
}
