import { Linking, Platform } from 'react-native';

export type Blocker = 'camera' | 'contacts' | 'denied' | 'approximate' | 'services-off';

/** How the user lifts a block on the camera, the contacts or the location. */
export interface Remedy {
  steps: string;
  openSettings?(): Promise<void>;
}

export function remedyFor(blocker: Blocker): Remedy {
  const openSettings = (): Promise<void> => Linking.openSettings();
  switch (blocker) {
    case 'camera':
      return { steps: 'Allow the camera in Settings, then come back.', openSettings };
    case 'contacts':
      return { steps: 'Allow contacts in Settings, then try again.', openSettings };
    case 'denied':
      return { steps: 'In Settings, allow location while using the app, then come back.', openSettings };
    case 'approximate':
      return { steps: 'In Settings, open Location and turn on precise location.', openSettings };
    case 'services-off':
      // iOS lets an app open only its own page of Settings.
      return Platform.OS === 'android'
        ? {
            steps: 'Turn on Use location, then come back.',
            openSettings: () => Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
          }
        : { steps: 'In Settings, open Privacy & Security and turn on Location Services.', openSettings };
  }
}
