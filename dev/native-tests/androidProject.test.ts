import { existsSync } from 'node:fs';
import { parseText } from 'gradle-to-js';
import { dependencies } from '../../package.json';
import {
  matchInOrder,
  readCode,
  readImageMetadata,
  readXml,
  resolvePath,
} from './projectFiles';

const MAIN = 'android/app/src/main';

interface PermissionElement {
  name: string;
  node?: string;
}

const readManifest = (filePath: string) =>
  readXml(filePath, ['uses-permission', 'meta-data']).manifest;

const readBuildScript = () => parseText(readCode('android/app/build.gradle'));

const manifest = readManifest(`${MAIN}/AndroidManifest.xml`);

/** Merges the app's manifest with those of its npm dependencies, as Gradle does. */
function listMergedPermissions(): string[] {
  const elements: PermissionElement[] = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(filePath => existsSync(resolvePath(filePath)))
    .map(readManifest)
    .concat(manifest)
    .flatMap(({ 'uses-permission': permissions = [] }) => permissions);
  const names = new Set(elements.map(({ name }) => name));
  elements
    .filter(({ node }) => node === 'remove')
    .forEach(({ name }) => names.delete(name));
  return [...names].map(name => name.replace('android.permission.', '')).sort();
}

describe('manifest', () => {
  test('merges to the reviewed permissions', () => {
    expect(listMergedPermissions()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('disables backup and leaves cleartext to the build type', () => {
    expect(manifest.application).toMatchObject({
      allowBackup: 'false',
      usesCleartextTraffic: '${usesCleartextTraffic}',
    });
  });

  test('takes the Maps key from a placeholder', () => {
    expect(manifest.application['meta-data']).toContainEqual({
      name: 'com.google.android.geo.API_KEY',
      value: '${googleMapsApiKey}',
    });
  });

  test('keeps one activity, which starts with the launch theme', () => {
    expect(manifest.application.activity).toMatchObject({
      launchMode: 'singleTask',
      theme: '@style/LaunchTheme',
      windowSoftInputMode: 'adjustResize',
    });
  });

  test('registers the link scheme in its own intent filter', () => {
    expect(manifest.application.activity['intent-filter']).toContainEqual({
      action: { name: 'android.intent.action.VIEW' },
      category: [
        { name: 'android.intent.category.DEFAULT' },
        { name: 'android.intent.category.BROWSABLE' },
      ],
      data: { scheme: 'waypost' },
    });
  });
});

describe('Gradle', () => {
  test('uses one id for the application and the Kotlin package', async () => {
    expect((await readBuildScript()).android).toMatchObject({
      namespace: 'app.waypost',
      defaultConfig: { applicationId: 'app.waypost' },
    });
    for (const name of ['MainActivity', 'MainApplication']) {
      expect(readCode(`${MAIN}/java/app/waypost/${name}.kt`)).toMatch(
        /^package app\.waypost$/m,
      );
    }
  });

  test('fills the Maps key placeholder from .env', async () => {
    const { android } = await readBuildScript();
    expect(android.defaultConfig.manifestPlaceholders).toEqual([
      'googleMapsApiKey: project.env.get("GOOGLE_MAPS_API_KEY_ANDROID") ?: ""',
    ]);
  });

  test('takes the version name from package.json', async () => {
    expect(await readBuildScript()).toMatchObject({
      appVersion: expect.stringContaining('package.json'),
      android: { defaultConfig: { versionName: 'appVersion' } },
    });
  });

  test('signs a release with a key from Gradle properties', async () => {
    expect((await readBuildScript()).android).toMatchObject({
      buildTypes: { release: { signingConfig: 'signingConfigs.release' } },
      signingConfigs: {
        release: {
          storePassword: expect.stringMatching(/^project\.findProperty/),
          keyPassword: expect.stringMatching(/^project\.findProperty/),
        },
      },
    });
  });

  test.each(['dotenv.gradle', 'fonts.gradle', 'release-checks.gradle'])(
    'applies %s',
    async fileName => {
      const { apply } = await readBuildScript();
      expect(apply).toContainEqual(expect.stringContaining(fileName));
    },
  );

  test('runs the release checks before the release variant', () => {
    expect(readCode('android/app/release-checks.gradle')).toMatch(
      matchInOrder(
        '"scripts/checkReleaseConfiguration.ts", "android"',
        '"preReleaseBuild"',
        'dependsOn(checkReleaseConfiguration, checkReleaseSigning)',
      ),
    );
  });

  test.each(['newArchEnabled', 'hermesEnabled', 'edgeToEdgeEnabled'])(
    'sets %s',
    name => {
      const lines = readCode('android/gradle.properties').split('\n');
      expect(lines).toContain(`${name}=true`);
    },
  );
});

describe('MainActivity', () => {
  test.each([
    'fragmentFactory = RNScreensFragmentFactory()',
    'RNBootSplash.init(this, R.style.LaunchTheme)',
  ])('runs %s before super.onCreate', statement => {
    expect(readCode(`${MAIN}/java/app/waypost/MainActivity.kt`)).toMatch(
      matchInOrder(statement, 'super.onCreate('),
    );
  });
});

describe('resources', () => {
  test('switches from the launch theme to an edge-to-edge theme', () => {
    const { style } = readXml(`${MAIN}/res/values/styles.xml`).resources;
    expect(style).toMatchObject([
      { name: 'AppTheme', parent: 'Theme.EdgeToEdge' },
      {
        name: 'LaunchTheme',
        item: expect.arrayContaining([
          { name: 'postBootSplashTheme', '#text': '@style/AppTheme' },
        ]),
      },
    ]);
  });

  test.each(['ic_launcher', 'ic_launcher_round'])(
    'gives the adaptive icon %s all three layers',
    name => {
      const icon = readXml(`${MAIN}/res/mipmap-anydpi-v26/${name}.xml`);
      expect(icon['adaptive-icon']).toEqual({
        background: { drawable: '@drawable/ic_launcher_background' },
        foreground: { drawable: '@mipmap/ic_launcher_foreground' },
        monochrome: { drawable: '@mipmap/ic_launcher_monochrome' },
      });
    },
  );

  test.each([
    ['mipmap', 'ic_launcher', [48, 72, 96, 144, 192]],
    ['mipmap', 'ic_launcher_round', [48, 72, 96, 144, 192]],
    ['mipmap', 'ic_launcher_foreground', [108, 162, 216, 324, 432]],
    ['mipmap', 'ic_launcher_monochrome', [108, 162, 216, 324, 432]],
    ['drawable', 'ic_notification', [24, 36, 48, 72, 96]],
    ['drawable', 'launch_logo', [288, 432, 576, 864, 1152]],
  ])('has the %s %s in every density', async (type, name, expectedWidths) => {
    const images = await Promise.all(
      ['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'].map(density =>
        readImageMetadata(`${MAIN}/res/${type}-${density}/${name}.png`),
      ),
    );
    expect(images.map(image => image.width)).toEqual(expectedWidths);
  });
});
