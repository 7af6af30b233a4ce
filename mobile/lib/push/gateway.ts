import type { AppPath } from '@fitness/core';
import { AppState } from 'react-native';
import { askForAlerts, raiseAlert } from '@/lib/alerts/schedule';
import { useLogin } from '@/stores/login';
import { showToast } from '@/stores/toasts';
import { claimUnannounced } from './announced';
import { fetchLatestItems } from './inbox-query';

/** Everything that announces news goes through this, so that a push service can take its place. */
export interface PushGateway {
  /** Makes this device announce what reaches the token's account from now on. It never throws. */
  registerDevice(token: string): Promise<void>;
  /** `path` is the screen that a tap opens. An alert replaces an earlier one with its `id`. */
  send(userId: string, title: string, body: string, path?: AppPath, id?: string): Promise<void>;
}

/** The version with no vendor. Its token is the login's, and it reaches only whoever is signed in here. */
export const pushGateway: PushGateway = {
  async registerDevice(token) {
    const { login } = useLogin.getState();
    if (login?.token !== token) return;
    void askForAlerts();
    // The bell shows what is there already. Offline it cannot, so the poll announces that later.
    await claimUnannounced(login.userId, await fetchLatestItems()).catch(() => undefined);
  },

  async send(userId, title, body, path = '/', id) {
    if (useLogin.getState().login?.userId !== userId) return;
    if (AppState.currentState !== 'active') return raiseAlert({ title, body, path }, id);
    showToast({ message: title, tone: 'info', path });
  },
};
