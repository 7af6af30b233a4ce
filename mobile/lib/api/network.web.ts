const EVENTS = ['online', 'offline'];

/** Not NetInfo, which in Chromium ignores these events and listens only for changes of the connection's quality. */
export function watchNetwork(report: (hasNetwork: boolean) => void): () => void {
  const tell = (): void => report(navigator.onLine);
  EVENTS.forEach((event) => window.addEventListener(event, tell));
  tell();
  return () => EVENTS.forEach((event) => window.removeEventListener(event, tell));
}
