import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { NewsScreen } from '../screens/News/NewsScreen';
import { BrowserScreen } from '../screens/News/BrowserScreen';
import { HelpScreen } from '../screens/Help/HelpScreen';
import { AboutScreen } from '../screens/About/AboutScreen';
import { LicencesScreen } from '../screens/About/LicencesScreen';
import { NotFoundScreen } from '../screens/NotFound/NotFoundScreen';
import type { RootStackParamList } from '../screens/screenParams';
import { ServiceScreen } from '../screens/Service/ServiceScreen';
import { StopDetailScreen } from '../screens/StopDetail/StopDetailScreen';
import { RouteStopsScreen } from '../screens/Routes/RouteStopsScreen';
import { TimetableScreen } from '../screens/Timetable/TimetableScreen';
import { DirectCoachesScreen } from '../screens/DirectCoaches/DirectCoachesScreen';
import { ChooseStopScreen } from '../screens/DirectCoaches/ChooseStopScreen';
import { MainTabNavigator } from './MainTabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStackNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="MainTabs" component={MainTabNavigator} />
      <Stack.Screen name="StopDetail" component={StopDetailScreen} />
      <Stack.Screen name="Service" component={ServiceScreen} />
      <Stack.Screen name="RouteStops" component={RouteStopsScreen} />
      <Stack.Screen name="Timetable" component={TimetableScreen} />
      <Stack.Screen name="DirectCoaches" component={DirectCoachesScreen} />
      <Stack.Screen name="ChooseStop" component={ChooseStopScreen} />
      <Stack.Screen name="News" component={NewsScreen} />
      <Stack.Screen name="Browser" component={BrowserScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
      <Stack.Screen name="NotFound" component={NotFoundScreen} />
    </Stack.Navigator>
  );
}
