import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { AppErrorBoundary } from '../components/ui/AppErrorBoundary';
import { usePlatformAdapters } from '../contexts/PlatformAdaptersContext';
import { NewsScreen } from '../screens/News/NewsScreen';
import { BrowserScreen } from '../screens/News/BrowserScreen';
import { HelpScreen } from '../screens/Help/HelpScreen';
import { AboutScreen } from '../screens/About/AboutScreen';
import { LicencesScreen } from '../screens/About/LicencesScreen';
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
      {/* Inside the container, so that a reset starts at the tabs and not at the launch link. */}
      <AppErrorBoundary>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="MainTabs" component={MainTabNavigator} />
          <Stack.Screen name="StopDetail" component={StopDetailScreen} />
          <Stack.Screen name="News" component={NewsScreen} />
          <Stack.Screen name="Browser" component={BrowserScreen} />
          <Stack.Screen name="Help" component={HelpScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Licences" component={LicencesScreen} />
          <Stack.Screen name="NotFound" component={NotFoundScreen} />
        </Stack.Navigator>
      </AppErrorBoundary>
    </NavigationContainer>
  );
}
