import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { Credentials } from './credentials';

export const HAS_APPLE_SIGN_IN = Platform.OS === 'ios' && Constants.expoConfig?.extra?.appleSignIn === true;

/** Undefined when the user cancels. */
export async function askApple(): Promise<Credentials | undefined> {
  const nonce = randomUUID();
  const requestedScopes = [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL];
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({ nonce, requestedScopes });
    if (!identityToken) throw new Error('Apple sent no ID token');
    return {
      provider: 'apple',
      idToken: identityToken,
      nonce,
      authorizationCode: authorizationCode ?? undefined,
      displayName: [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ') || undefined,
    };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return undefined;
    throw error;
  }
}
