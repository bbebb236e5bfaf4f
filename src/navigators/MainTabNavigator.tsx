import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { FavoritesScreen } from '../screens/Favorites/FavoritesScreen';
import { MoreScreen } from '../screens/More/MoreScreen';
import { MapScreen } from '../screens/Map/MapScreen';
import { RoutesScreen } from '../screens/Routes/RoutesScreen';
import type { MainTabParamList } from '../screens/screenParams';
import { StopsScreen } from '../screens/Stops/StopsScreen';
import { MainTabBar } from './MainTabBar';

const Tab = createBottomTabNavigator<MainTabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <MainTabBar {...props} />;

export function MainTabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Stops" component={StopsScreen} />
      <Tab.Screen name="Routes" component={RoutesScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Favorites" component={FavoritesScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
