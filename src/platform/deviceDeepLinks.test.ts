import { emitUrl, nativeModules } from '../../dev/testing/nativeModules';
import { DeviceEventEmitter, Linking } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';
import { createDeviceDeepLinks } from './deviceDeepLinks';

const { getInitialNotification } = nativeModules.NotifeeApiModule;
const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');

const TRIP_URL = 'waypost://trips/T1/2027-01-15';
const detail = { notification: { data: { url: TRIP_URL } } };

function emitForegroundEvent(type: EventType) {
  DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail });
}

/** Both platforms also store the press for one read of the initial notification. */
async function pressInBackground() {
  getInitialNotification.mockResolvedValueOnce(detail);
  await onBackgroundEvent.mock.lastCall?.[0]({ type: EventType.PRESS, detail });
}

function subscribeToLinks() {
  const deepLinks = createDeviceDeepLinks();
  const urls: string[] = [];
  const unsubscribe = deepLinks.subscribe(url => urls.push(url));
  return { deepLinks, urls, unsubscribe };
}

describe('getInitialUrl', () => {
  test('returns null after a normal launch', async () => {
    expect(await createDeviceDeepLinks().getInitialUrl()).toBeNull();
  });

  test('returns the URL that launched the app', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('waypost://map');
    expect(await createDeviceDeepLinks().getInitialUrl()).toBe('waypost://map');
  });

  test('returns the URL of a notification pressed before any subscription', async () => {
    const deepLinks = createDeviceDeepLinks();
    await pressInBackground();
    expect(await deepLinks.getInitialUrl()).toBe(TRIP_URL);
  });

  test('does not repeat a press that a listener received', async () => {
    const { deepLinks } = subscribeToLinks();
    await pressInBackground();
    expect(await deepLinks.getInitialUrl()).toBeNull();
  });

  test('resolves when the notification library rejects', async () => {
    getInitialNotification.mockRejectedValue(new Error('No activity'));
    expect(await createDeviceDeepLinks().getInitialUrl()).toBeNull();
  });
});

describe('subscribe', () => {
  test('delivers a URL from another app', () => {
    const { urls } = subscribeToLinks();
    emitUrl('waypost://news');
    expect(urls).toEqual(['waypost://news']);
  });

  test('delivers a press in the foreground', () => {
    const { urls } = subscribeToLinks();
    emitForegroundEvent(EventType.PRESS);
    expect(urls).toEqual([TRIP_URL]);
  });

  test('delivers a press in the background', async () => {
    const { urls } = subscribeToLinks();
    await pressInBackground();
    expect(urls).toEqual([TRIP_URL]);
  });

  test('ignores the delivery of a notification', () => {
    const { urls } = subscribeToLinks();
    emitForegroundEvent(EventType.DELIVERED);
    expect(urls).toEqual([]);
  });

  test('delivers nothing after the unsubscribe call', () => {
    const { urls, unsubscribe } = subscribeToLinks();
    unsubscribe();
    emitUrl('waypost://news');
    emitForegroundEvent(EventType.PRESS);
    expect(urls).toEqual([]);
  });
});
