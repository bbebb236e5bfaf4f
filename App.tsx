import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FavoriteNameUpdater } from './src/components/Favorites/FavoriteNameUpdater';
import { AppErrorBoundary } from './src/components/ui/AppErrorBoundary';
import { SavedTripMonitor } from './src/components/SavedTrips/SavedTripMonitor';
import { NoticeHost } from './src/components/ui/NoticeHost';
import { LiveFeedProvider } from './src/contexts/LiveFeedContext';
import { LocationProvider } from './src/contexts/LocationContext';
import { PersistentValuesProvider } from './src/contexts/PersistentValuesContext';
import type { PlatformAdapters } from './src/contexts/platformAdapters';
import { PlatformAdaptersContext } from './src/contexts/PlatformAdaptersContext';
import { QueryProvider } from './src/contexts/QueryProvider';
import { TimetableProvider } from './src/contexts/TimetableContext';
import { NavigationRoot } from './src/navigators/NavigationRoot';
import { ThemeProvider } from './src/theme/ThemeContext';

interface Props {
  adapters: PlatformAdapters;
}

export function App({ adapters }: Props) {
  return (
    <PlatformAdaptersContext value={adapters}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider preload={false}>
            <ThemeProvider>
              <AppErrorBoundary>
                <PersistentValuesProvider>
                  <QueryProvider>
                    <TimetableProvider>
                      <LiveFeedProvider>
                        <LocationProvider>
                          <NavigationRoot />
                          <FavoriteNameUpdater />
                          <SavedTripMonitor />
                        </LocationProvider>
                      </LiveFeedProvider>
                    </TimetableProvider>
                    <NoticeHost />
                  </QueryProvider>
                </PersistentValuesProvider>
              </AppErrorBoundary>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformAdaptersContext>
  );
}
