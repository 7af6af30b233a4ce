import linkedPaths from '@fitness/core/linked-paths.json';
import type { ExpoConfig } from 'expo/config';
import palettes from './lib/theme/palettes.json';

const APP_ID = process.env.APP_ID || 'app.fitnessaccountability';
const LOCATION_PURPOSE = 'Your location confirms where you trained when you check in or save a place.';
// Libraries and Expo's template ask for these, and the app uses none.
const BLOCKED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_CONTACTS',
  'WRITE_EXTERNAL_STORAGE',
];

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;

const appleSignIn = process.env.APPLE_SIGN_IN === '1';
const webClientId = process.env.GOOGLE_WEB_CLIENT_ID || undefined;
const iosClientId = process.env.GOOGLE_IOS_CLIENT_ID || undefined;
// The plugin throws without this scheme, which is the iOS client id back to front. Android needs no plugin.
const googlePlugins: ExpoConfig['plugins'] = iosClientId
  ? [
      [
        '@react-native-google-signin/google-signin',
        { iosUrlScheme: iosClientId.split('.').reverse().join('.') },
      ],
    ]
  : [];

const serverUrl = process.env.EXPO_PUBLIC_API_URL;
if (serverUrl && !/^https?:\/\/[^/]/i.test(serverUrl)) {
  throw new Error(`EXPO_PUBLIC_API_URL must start with https:// or http://, and it is "${serverUrl}".`);
}
const server = serverUrl ? new URL(serverUrl) : undefined;
// Both systems verify app links only over https.
const linkHost = server?.protocol === 'https:' ? server.hostname : undefined;
const httpPlugins: ExpoConfig['plugins'] =
  server?.protocol === 'http:' ? [['./plugins/plain-http', server.hostname]] : [];

// A free Apple account can sign none of push, Apple's sign-in and app links, so each is there only when set up.
const appleTeamId = process.env.APPLE_TEAM_ID || undefined;
const unusedEntitlements = ['aps-environment', ...(appleSignIn ? [] : ['com.apple.developer.applesignin'])];

const config: ExpoConfig = {
  name: 'Fitness Accountability',
  slug: 'fitness-accountability',
  scheme: 'fitness-accountability',
  version: '0.2.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    usesAppleSignIn: appleSignIn,
    appleTeamId,
    associatedDomains: linkHost && appleTeamId ? [`applinks:${linkHost}`] : undefined,
    infoPlist: { NSLocalNetworkUsageDescription: 'Reaches your server when it is on the same network.' },
  },
  android: {
    package: APP_ID,
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: linkedPaths.map((pathPrefix) => ({ scheme: 'https', host: linkHost, pathPrefix })),
          },
        ]
      : [],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: palettes.light.primary,
    },
    blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  experiments: { typedRoutes: true },
  plugins: [
    ['./plugins/without-entitlements', unusedEntitlements],
    // Built with Xcode 27, an app without scenes stops at launch. From SDK 58 on they are the default.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-router',
    'expo-font',
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-background-task',
    ['expo-notifications', { icon: './assets/adaptive-icon.png', color: palettes.light.primary }],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 112,
        backgroundColor: palettes.light.background,
        dark: { backgroundColor: palettes.dark.background },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'The camera takes the photo for your check-in.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      // The system's picker needs no permission, but Apple wants a text from any binary that links the library.
      'expo-image-picker',
      { photosPermission: 'You choose one photo for your profile.', microphonePermission: false },
    ],
    [
      // The plugin's default motion text stays: Apple rejects a binary without it.
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysAndWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysPermission: LOCATION_PURPOSE,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    [
      'expo-contacts',
      {
        contactsPermission: 'Finds contacts who use the app. Only hashes of their numbers leave your phone.',
      },
    ],
    ...googlePlugins,
    ...httpPlugins,
  ],
  extra: {
    hasMapsKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
    appleSignIn,
    googleSignIn: { webClientId, iosClientId },
    bugsnag: { apiKey: process.env.BUGSNAG_API_KEY, notifyUrl: process.env.BUGSNAG_NOTIFY_URL || undefined },
  },
};

export default config;
