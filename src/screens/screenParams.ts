import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { IsoDate } from '../domain/time/calendar';
import type { TripInstanceId } from '../domain/timetable/tripInstance';

export type MainTabParamList = {
  Stops: undefined;
  Routes: undefined;
  Map: undefined;
  Favorites: undefined;
  More: undefined;
};

/** Deep links supply these values too, so each screen validates its own. */
export type RootStackParamList = {
  MainTabs: NavigatorScreenParams<MainTabParamList> | undefined;
  StopDetail: { stopId: string };
  Service: TripInstanceId & {
    /** `sequence` of the stop whose departure or result the passenger opened. */
    fromSequence?: number;
    /** `sequence` of the stop whose arrival or result the passenger opened. */
    toSequence?: number;
  };
  RouteStops: { routeId: string; directionId: number };
  Timetable: { routeId: string; directionId: number; date?: IsoDate };
  DirectCoaches: { fromStopId?: string; toStopId?: string } | undefined;
  /** The stop picker of Direct coaches, with that screen's current stops. */
  ChooseStop: { field: 'from' | 'to'; fromStopId?: string; toStopId?: string };
  News: undefined;
  Browser: { url: string };
  Help: undefined;
  About: undefined;
  Licences: undefined;
  NotFound: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof MainTabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<MainTabParamList, Name>,
    NativeStackScreenProps<RootStackParamList>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
