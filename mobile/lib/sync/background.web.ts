import { useLogin } from '@/stores/login';

// A closed tab runs nothing, so the browser is asked to keep the outbox until the app is next opened.
useLogin.subscribe((now, before) => {
  // A page without https has no `storage`.
  if (now.login && !before.login) navigator.storage?.persist().catch(() => undefined);
});
