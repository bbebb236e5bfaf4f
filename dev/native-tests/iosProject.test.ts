import { existsSync } from 'node:fs';
import plist, { type PlistObject } from 'plist';
import {
  matchInOrder,
  readCode,
  readImageMetadata,
  readText,
  readXml,
  resolvePath,
} from './projectFiles';
import { readXcodeProject } from './readXcodeProject';

const infoPlist = plist.parse(
  readText('ios/Waypost/Info.plist'),
) as PlistObject;
const xcodeProject = readXcodeProject();
const appDelegate = readCode('ios/Waypost/AppDelegate.swift');
const podfile = readCode('ios/Podfile');

describe('Info.plist', () => {
  test('declares when-in-use location as its only purpose text', () => {
    const purposeKeys = Object.keys(infoPlist).filter(key =>
      key.endsWith('UsageDescription'),
    );
    expect(purposeKeys).toEqual(['NSLocationWhenInUseUsageDescription']);
    expect(infoPlist.NSLocationWhenInUseUsageDescription).toMatch(/nearest/);
  });

  test('declares no background mode', () => {
    expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('allows cleartext on the local network only', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('lets view controllers choose the status bar style', () => {
    expect(infoPlist.UIViewControllerBasedStatusBarAppearance).toBe(true);
  });

  test('registers the link scheme', () => {
    expect(infoPlist.CFBundleURLTypes).toMatchObject([
      { CFBundleURLSchemes: ['waypost'] },
    ]);
  });

  test('names the scene delegate for its single scene', () => {
    expect(infoPlist.UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
        ],
      },
    });
  });
});

describe('AppDelegate.swift', () => {
  test('starts React Native in the window of the scene', () => {
    expect(appDelegate).toMatch(
      matchInOrder(
        'class SceneDelegate',
        'UIWindow(windowScene: windowScene)',
        'appDelegate.window = window',
        'withModuleName: "Waypost"',
      ),
    );
  });

  test('passes the URL of a cold start in the launch options', () => {
    expect(appDelegate).toMatch(
      matchInOrder('launchOptions[.url] = url', 'launchOptions: launchOptions'),
    );
  });

  test('forwards the URL of a warm start', () => {
    expect(appDelegate).toMatch(
      matchInOrder('openURLContexts', 'RCTLinkingManager.application('),
    );
  });

  test('provides the Maps key before React Native exists', () => {
    expect(appDelegate).toMatch(
      matchInOrder(
        '"GOOGLE_MAPS_API_KEY_IOS"',
        'GMSServices.provideAPIKey(',
        'RCTReactNativeFactory(',
      ),
    );
  });

  test('keeps the launch storyboard visible until JavaScript hides it', () => {
    expect(appDelegate).toContain(
      `initWithStoryboard("${infoPlist.UILaunchStoryboardName}"`,
    );
  });
});

describe('Podfile', () => {
  test('adds the Google subspec before autolinking', () => {
    expect(podfile).toMatch(
      matchInOrder("pod 'react-native-maps/Google'", 'use_native_modules!'),
    );
  });

  test('compiles the location permission handler', () => {
    expect(podfile).toContain("setup_permissions(['LocationWhenInUse'])");
  });

  test('raises the deployment targets after the install', () => {
    expect(podfile).toMatch(
      matchInOrder('post_install do', 'raise_deployment_targets('),
    );
  });
});

describe('Xcode project', () => {
  const phaseNames = xcodeProject.buildPhases.map(phase => phase.name);

  test('sets the bundle id and the bridging header in both configurations', () => {
    const expected = {
      PRODUCT_BUNDLE_IDENTIFIER: 'app.waypost',
      SWIFT_OBJC_BRIDGING_HEADER: '"Waypost/Waypost-Bridging-Header.h"',
    };
    expect(xcodeProject.targetSettings).toMatchObject([expected, expected]);
  });

  test('reads the signing team from a file outside the repository', () => {
    const xcconfigPath = resolvePath('ios/Signing.xcconfig');
    expect(xcodeProject.projectXcconfigPaths).toEqual([
      xcconfigPath,
      xcconfigPath,
    ]);
    expect(readCode(xcconfigPath)).toContain('#include? "Signing.local');
  });

  test('emits a source map in a release build, as the bytecode size check assumes', () => {
    const [, releaseSettings] = xcodeProject.targetSettings;
    expect(releaseSettings).toHaveProperty('SOURCEMAP_FILE');
  });

  test('copies only resources that exist', () => {
    const missingPaths = xcodeProject.resourcePaths.filter(
      resourcePath => !existsSync(resourcePath),
    );
    expect(missingPaths).toEqual([]);
  });

  test('copies the privacy manifest', () => {
    expect(xcodeProject.resourcePaths).toContain(
      resolvePath('ios/Waypost/PrivacyInfo.xcprivacy'),
    );
  });

  test('checks the release configuration before it compiles', () => {
    expect(phaseNames.join()).toMatch(
      matchInOrder('Check release configuration', 'Sources'),
    );
  });

  test('copies the package version into the built Info.plist', () => {
    expect(xcodeProject.buildPhases.at(-1)?.script).toMatch(
      matchInOrder('package.json', 'CFBundleShortVersionString'),
    );
  });
});

describe('assets', () => {
  const CATALOG = 'ios/Waypost/Images.xcassets';

  test('declares no tracking and no collected data', () => {
    expect(
      plist.parse(readText('ios/Waypost/PrivacyInfo.xcprivacy')),
    ).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('has an opaque 1024 pixel app icon', async () => {
    const iconSet = `${CATALOG}/AppIcon.appiconset`;
    const { images } = JSON.parse(readText(`${iconSet}/Contents.json`));
    expect(
      await readImageMetadata(`${iconSet}/${images[0].filename}`),
    ).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });

  test('has the image of the launch storyboard at its declared size', async () => {
    const { name, width } = readXml('ios/Waypost/LaunchScreen.storyboard')
      .document.resources.image;
    const image = await readImageMetadata(
      `${CATALOG}/${name}.imageset/${name}@3x.png`,
    );
    expect(image.width).toBe(3 * width);
  });
});
