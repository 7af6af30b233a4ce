import { router } from 'expo-router';
import { useLogin } from '@/stores/login';

/** A screen opened from a link has no history, so it leaves for Home, or Welcome when signed out. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(useLogin.getState().login ? '/' : '/welcome');
}
