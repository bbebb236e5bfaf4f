import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { usePlatformAdapters } from '../contexts/PlatformAdaptersContext';
import { NotFoundScreen } from '../screens/NotFound/NotFoundScreen';
import type { RootStackParamList } from '../screens/screenParams';
import { StopDetailScreen } from '../screens/StopDetail/StopDetailScreen';
import { useTheme } from '../theme/ThemeContext';
import { createLinking } from './createLinking';
import { createNavigationTheme } from './createNavigationTheme';
import { MainTabNavigator } from './MainTabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStackNavigator() {
  const { deepLinks } = usePlatformAdapters();
  const theme = useTheme();
  const linking = useMemo(() => createLinking(deepLinks), [deepLinks]);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer linking={linking} theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="MainTabs" component={MainTabNavigator} />
        <Stack.Screen name="StopDetail" component={StopDetailScreen} />
        <Stack.Screen name="NotFound" component={NotFoundScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
