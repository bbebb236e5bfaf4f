import type { FeedServer } from '../feed-server/startFeedServer';
import { createConfiguration } from '../fakes/createConfiguration';
import { createFakePhone, type FakePhone } from '../fakes/fakePhone';
import { createFakeStorage, type FakeStorage } from '../fakes/fakeStorage';
import type { PhoneState } from '../fakes/phoneState';
import type { Feed } from '../fixtures/feedTypes';
import { TestMapLine, TestMapMarker, TestMapView } from './TestMap';
import { TestWebView } from './TestWebView';

export interface TestPhone extends FakePhone {
  storage: FakeStorage;
}

export function createTestPhone(
  server: FeedServer,
  feed: Feed,
  initialState?: Partial<PhoneState>,
): TestPhone {
  const storage = createFakeStorage();
  const hostAdapters = {
    configuration: createConfiguration(server, feed, '1.0.0'),
    stores: storage.stores,
    MapView: TestMapView,
    MapMarker: TestMapMarker,
    MapLine: TestMapLine,
    WebView: TestWebView,
  };
  return {
    ...createFakePhone(hostAdapters, () => Date.now(), initialState),
    storage,
  };
}
