import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { MOBILE_DIR, ROOT_DIR } from './lib/paths';

const requireInApp = createRequire(join(MOBILE_DIR, 'package.json'));
const { AndroidConfig } = requireInApp('expo/config-plugins');
const plist = requireInApp('@expo/plist').default;

const INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'lib/theme/palettes.json'];
const LOCATION_TEXT = 'Your location confirms where you trained when you check in or save a place.';
const MAPS_KEY_NAME = 'com.google.android.geo.API_KEY';

interface XmlElement {
  $: Record<string, string>;
}

const namesOf = (elements: XmlElement[]) =>
  elements.map(({ $ }) => $['android:name']!.replace('android.permission.', '')).sort();

let folder: string;
const readIos = (file: string) => readFile(join(folder, 'ios/FitnessAccountability', file), 'utf8');

// One copy serves every test, so that Expo resizes the icons once.
beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'fitness-prebuild-'));
  await Promise.all(
    INPUTS.map((path) => cp(join(MOBILE_DIR, path), join(folder, path), { recursive: true })),
  );
  await symlink(join(ROOT_DIR, 'node_modules'), join(folder, 'node_modules'), 'junction');
});
afterAll(() => rm(folder, { recursive: true, force: true }));

/** Writes both native projects, which needs no network and neither native SDK. */
async function prebuild(settings: Record<string, string>) {
  await execa('expo', ['prebuild', '--clean', '--no-install'], {
    cwd: folder,
    preferLocal: true,
    extendEnv: false,
    env: { PATH: process.env.PATH, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
  });
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(folder, 'android/app/src/main/AndroidManifest.xml'),
  );
  const [application] = manifest.application;
  const permissions: XmlElement[] = manifest['uses-permission'];
  const filters: (Partial<XmlElement> & { data: XmlElement[] })[] = application.activity[0]['intent-filter'];
  const info = plist.parse(await readIos('Info.plist'));
  const appDelegate = await readIos('AppDelegate.swift');
  const scenes = info.UIApplicationSceneManifest?.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  return {
    android: {
      asked: namesOf(permissions.filter(({ $ }) => $['tools:node'] !== 'remove')),
      blocked: namesOf(permissions.filter(({ $ }) => $['tools:node'] === 'remove')),
      allowsHttp: application.$['android:usesCleartextTraffic'] === 'true',
      mapsKey: application['meta-data'].find(({ $ }: XmlElement) => $['android:name'] === MAPS_KEY_NAME)?.$[
        'android:value'
      ],
      links: filters
        .filter(({ $ }) => $?.['android:autoVerify'] === 'true')
        .flatMap(({ data }) => data)
        .map(({ $ }) => `${$['android:scheme']}://${$['android:host']}${$['android:pathPrefix']}`),
    },
    ios: {
      texts: Object.fromEntries(Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'))),
      sceneDelegate: scenes?.[0].UISceneDelegateClassName,
      leavesStartToScene:
        appDelegate.includes('ExpoReactNativeFactoryProvider') && !appDelegate.includes('startReactNative'),
      backgroundModes: info.UIBackgroundModes,
      backgroundTasks: info.BGTaskSchedulerPermittedIdentifiers,
      httpHosts: Object.keys(info.NSAppTransportSecurity.NSExceptionDomains ?? {}),
      mapsKey: /provideAPIKey\("(.*)"\)/.exec(appDelegate)?.[1],
      schemes: info.CFBundleURLTypes.flatMap(
        (type: Record<string, string[]>) => type.CFBundleURLSchemes,
      ).sort(),
      entitlements: { ...plist.parse(await readIos('FitnessAccountability.entitlements')) },
    },
  };
}

const PLAIN_ANDROID = {
  asked: ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'CAMERA', 'INTERNET', 'READ_CONTACTS', 'VIBRATE'],
  blocked: [
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_CONTACTS',
    'WRITE_EXTERNAL_STORAGE',
  ],
  allowsHttp: false,
  links: [],
};

const PLAIN_IOS = {
  texts: {
    NSCameraUsageDescription: 'The camera takes the photo for your check-in.',
    NSContactsUsageDescription:
      'Finds contacts who use the app. Only hashes of their numbers leave your phone.',
    NSLocalNetworkUsageDescription: 'Reaches your server when it is on the same network.',
    NSLocationAlwaysAndWhenInUseUsageDescription: LOCATION_TEXT,
    NSLocationAlwaysUsageDescription: LOCATION_TEXT,
    NSLocationWhenInUseUsageDescription: LOCATION_TEXT,
    NSMotionUsageDescription: expect.stringContaining('motion'),
    NSPhotoLibraryUsageDescription: 'You choose one photo for your profile.',
  },
  sceneDelegate: 'EXExpoAppSceneDelegate',
  leavesStartToScene: true,
  backgroundModes: ['fetch', 'processing'],
  backgroundTasks: ['com.expo.modules.backgroundtask.processing'],
  httpHosts: [],
  schemes: ['app.fitnessaccountability', 'exp+fitness-accountability', 'fitness-accountability'],
  entitlements: {},
};

test('a build with no settings asks for the least, and for nothing that a free Apple account cannot sign', async () => {
  expect(await prebuild({})).toEqual({ android: PLAIN_ANDROID, ios: PLAIN_IOS });
});

test('a build for a server without https may reach it, and claims no links', async () => {
  expect(
    await prebuild({ EXPO_PUBLIC_API_URL: 'http://gym.test:3000', APPLE_TEAM_ID: 'TEAM123456' }),
  ).toEqual({
    android: { ...PLAIN_ANDROID, allowsHttp: true },
    ios: { ...PLAIN_IOS, httpHosts: ['gym.test'] },
  });
});

test('a build with every setting gains links, maps and sign-in, and no more permissions', async () => {
  const built = await prebuild({
    EXPO_PUBLIC_API_URL: 'https://gym.test/',
    APP_ID: 'test.gym.app',
    APPLE_TEAM_ID: 'TEAM123456',
    APPLE_SIGN_IN: '1',
    GOOGLE_MAPS_ANDROID_KEY: 'android-key',
    GOOGLE_MAPS_IOS_KEY: 'ios-key',
    GOOGLE_WEB_CLIENT_ID: 'web.apps.googleusercontent.com',
    GOOGLE_IOS_CLIENT_ID: 'ios.apps.googleusercontent.com',
    BUGSNAG_API_KEY: '0'.repeat(32),
  });
  expect(built).toEqual({
    android: {
      ...PLAIN_ANDROID,
      mapsKey: 'android-key',
      links: ['invite', 'join', 'chat', 'skips'].map((path) => `https://gym.test/${path}/`),
    },
    ios: {
      ...PLAIN_IOS,
      mapsKey: 'ios-key',
      schemes: [
        'com.googleusercontent.apps.ios',
        'exp+fitness-accountability',
        'fitness-accountability',
        'test.gym.app',
      ],
      entitlements: {
        'com.apple.developer.applesignin': ['Default'],
        'com.apple.developer.associated-domains': ['applinks:gym.test'],
      },
    },
  });
});

test('a server address without its scheme stops the build', async () => {
  await expect(prebuild({ EXPO_PUBLIC_API_URL: 'gym.test:3000' })).rejects.toThrow(
    'must start with https://',
  );
});
