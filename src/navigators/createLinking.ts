import {
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import type { DeepLinkAdapter } from '../contexts/platformAdapters';
import { LINK_PREFIX } from '../domain/links/createTripUrl';
import type { RootStackParamList } from '../screens/screenParams';

type Linking = LinkingOptions<RootStackParamList>;

const config: Linking['config'] = {
  // Puts the tabs under every linked screen, so that Back works on a cold start.
  initialRouteName: 'MainTabs',
  screens: {
    MainTabs: {
      screens: {
        Stops: { path: 'stops', alias: [''] },
        Routes: 'routes',
        Map: 'map',
        Favorites: 'favorites',
        More: 'more',
      },
    },
    StopDetail: 'stops/:stopId',
    RouteStops: {
      path: 'routes/:routeId/:directionId',
      parse: { directionId: Number },
    },
    Timetable: {
      path: 'routes/:routeId/:directionId/timetable',
      parse: { directionId: Number },
    },
    Service: {
      path: 'trips/:tripId/:serviceDate',
      parse: { fromSequence: Number, toSequence: Number },
    },
    DirectCoaches: 'direct-coaches',
    News: 'news',
    Help: 'help',
    About: 'about',
    NotFound: '*',
  },
};

export function createLinking(
  deepLinks: DeepLinkAdapter,
  opensLaunchLink: boolean,
): Linking {
  return {
    prefixes: [LINK_PREFIX],
    config,
    getInitialURL: () => (opensLaunchLink ? deepLinks.getInitialUrl() : null),
    subscribe: listener => deepLinks.subscribe(listener),
    getStateFromPath(path, options) {
      try {
        return getStateFromPath(path, options);
      } catch {
        // decodeURIComponent throws on a malformed escape such as a lone "%".
        return getStateFromPath('not-found', options);
      }
    },
  };
}
