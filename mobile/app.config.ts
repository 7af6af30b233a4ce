import type { ExpoConfig } from 'expo/config';
import palettes from './lib/theme/palettes.json';

const APP_ID = process.env.APP_ID || 'app.fitnessaccountability';
// The same as in the server's `.well-known` files.
const LINKED_PATHS = ['/invite/', '/join/', '/chat/', '/skips/'];
const LOCATION_PURPOSE = 'Your location confirms where you trained when you check in or save a place.';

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

// Both systems verify app links only over https.
const serverUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const linkHost = /^https:/i.test(serverUrl) ? new URL(serverUrl).hostname : undefined;

const config: ExpoConfig = {
  name: 'Fitness Accountability',
  slug: 'fitness-accountability',
  scheme: 'fitness-accountability',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    usesAppleSignIn: appleSignIn,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
  },
  android: {
    package: APP_ID,
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: LINKED_PATHS.map((pathPrefix) => ({ scheme: 'https', host: linkHost, pathPrefix })),
          },
        ]
      : [],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: palettes.light.primary,
    },
    blockedPermissions: ['android.permission.WRITE_CONTACTS', 'android.permission.RECORD_AUDIO'],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  experiments: { typedRoutes: true },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-secure-store',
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
  ],
  extra: {
    hasMapsKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
    appleSignIn,
    googleSignIn: { webClientId, iosClientId },
    bugsnag: { apiKey: process.env.BUGSNAG_API_KEY, notifyUrl: process.env.BUGSNAG_NOTIFY_URL || undefined },
  },
};

export default config;
