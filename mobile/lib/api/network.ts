import { routes, urlOf } from '@fitness/core';
import NetInfo from '@react-native-community/netinfo';
import { SERVER_URL } from './address';

// At import, because `configure` drops earlier listeners. By default NetInfo would poll a Google address.
NetInfo.configure({
  reachabilityUrl: SERVER_URL + urlOf(routes.getHealth, {}),
  reachabilityShouldRun: () => false,
});

/** Reports now and at each change. An unknown state counts as a network, so that sending is tried. */
export function watchNetwork(report: (hasNetwork: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false));
}
