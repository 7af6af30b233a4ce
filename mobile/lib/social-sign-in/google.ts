import type * as GoogleLibrary from '@react-native-google-signin/google-signin';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { Credentials } from './credentials';

const clientIds: { webClientId?: string; iosClientId?: string } =
  Constants.expoConfig?.extra?.googleSignIn ?? {};
const isConfigured = clientIds.webClientId && (Platform.OS === 'android' || clientIds.iosClientId);

/** Loaded only in a configured build: it throws at import where its native part is missing, as in Expo Go. */
export const google = isConfigured
  ? // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would always load it
    (require('@react-native-google-signin/google-signin') as typeof GoogleLibrary)
  : undefined;

/** Undefined when the user cancels. */
export async function askGoogle(): Promise<Credentials | undefined> {
  if (!google) throw new Error('This build has no Google client id');
  const { GoogleSignin } = google;
  GoogleSignin.configure(clientIds);
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const { type, data } = await GoogleSignin.signIn();
  if (type === 'cancelled') return undefined;
  // The app has its own login. Google's would pick this account again without asking.
  await GoogleSignin.signOut();
  if (!data.idToken) throw new Error('Google sent no ID token');
  return { provider: 'google', idToken: data.idToken };
}
