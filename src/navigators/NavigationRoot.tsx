import { NavigationContainer } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { AppErrorBoundary } from '../components/ui/AppErrorBoundary';
import { usePlatformAdapters } from '../contexts/PlatformAdaptersContext';
import { useTheme } from '../theme/ThemeContext';
import { createLinking } from './createLinking';
import { createNavigationTheme } from './createNavigationTheme';
import { RootStackNavigator } from './RootStackNavigator';

export function NavigationRoot() {
  const { deepLinks } = usePlatformAdapters();
  const theme = useTheme();
  // After a crash the app starts at the tabs, since the launch link may have caused it.
  const [opensLaunchLink, setOpensLaunchLink] = useState(true);
  const linking = useMemo(
    () => createLinking(deepLinks, opensLaunchLink),
    [deepLinks, opensLaunchLink],
  );
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <AppErrorBoundary onReset={() => setOpensLaunchLink(false)}>
      <NavigationContainer linking={linking} theme={navigationTheme}>
        <RootStackNavigator />
      </NavigationContainer>
    </AppErrorBoundary>
  );
}
