import type { Href } from 'expo-router';
import { callApi } from '@/lib/api/client';
import { useLanding } from '@/stores/landing';
import { useLogin } from '@/stores/login';
import { restoreLogin } from './lifecycle';

// Under the app's own scheme, what looks like a host is the start of the path.
const BEFORE_PATH = /^(https?:\/\/[^/]*|[\w.+-]+:)\/*/;
// Invites are kept by their own screens.
const NOTHING_TO_RETURN_TO =
  /^\/(welcome|onboarding|privacy|delete-account|invite|join|expo-development-client|)([/?#]|$)/;

/** Keeps a link that needs an account, to be opened after signing in. */
export async function keepLinkIfSignedOut(url: string): Promise<void> {
  const path = url.replace(BEFORE_PATH, '/');
  if (NOTHING_TO_RETURN_TO.test(path)) return;
  await restoreLogin();
  // A stored token may have expired, or been revoked from another device.
  if (useLogin.getState().login) await callApi('getMe', {}).catch(() => undefined);
  if (!useLogin.getState().login) useLanding.setState({ path: path as Href });
}
