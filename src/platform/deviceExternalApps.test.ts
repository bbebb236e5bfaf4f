import { nativeModules } from '../../dev/testing/nativeModules';
import { Linking, Platform, Share } from 'react-native';
import { deviceExternalApps } from './deviceExternalApps';

const { openMapsApp, openSettings, shareText } = deviceExternalApps;
const stopCoordinates = { lat: 56.38, lon: -3.48 };

test('opens the maps app at the coordinates with an encoded label', async () => {
  await openMapsApp(stopCoordinates, 'P&R (North)');
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?ll=56.38,-3.48&q=P%26R%20(North)',
      android: 'geo:56.38,-3.48?q=56.38,-3.48(P%26R%20North)',
    }),
  );
});

test('rejects when no app handles the maps URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler'));
  await expect(openMapsApp(stopCoordinates, 'A')).rejects.toThrow('No handler');
});

test('passes the text to the share sheet', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'dismissedAction' });
  await shareText('Coach 10 is due');
  expect(share).toHaveBeenCalledWith({ message: 'Coach 10 is due' });
});

if (Platform.OS === 'android') {
  const { NotifeeApiModule } = nativeModules;

  test.each([
    ['app', Linking.openSettings],
    ['notifications', NotifeeApiModule.openNotificationSettings],
    ['exactAlarms', NotifeeApiModule.openAlarmPermissionSettings],
  ] as const)('opens the settings page %s', async (page, nativeMethod) => {
    await openSettings(page);
    expect(nativeMethod).toHaveBeenCalledTimes(1);
  });

  test('opens the location services page by its intent', async () => {
    await openSettings('locationServices');
    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS',
    );
  });
} else {
  test.each(['app', 'locationServices', 'notifications'] as const)(
    'opens the settings of the app for the page %s',
    async page => {
      await openSettings(page);
      expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    },
  );
}
