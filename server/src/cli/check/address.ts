import { type RefusalBody, SECOND_MS } from '@fitness/core';
import { io } from 'socket.io-client';
import { systemClock } from '../../platform/clock';
import type { Db } from '../../platform/database/tables';
import { type ProbeAnswer, withProbe } from '../../platform/http/probes';
import type { Settings } from '../../platform/settings';
import { Fault, type Remedies, failWith } from './fault';

const TIMEOUT_MS = 10 * SECOND_MS;
/** Where a browser offers the camera and location. */
const SECURE_ORIGIN = /^https:|^http:\/\/(localhost|127(\.\d+){3}|\[::1\])(:\d+)?$/;

const UNREACHABLE: Remedies = [
  [/ENOTFOUND|EAI_AGAIN/, "Check the name's spelling, and give it a DNS record with this machine's address."],
  [
    /CERT|SSL|TLS|UNABLE_TO_VERIFY/,
    'The proxy has no trusted certificate for this name. Caddy gets one once the name leads here and ports 80 and 443 are open: see journalctl -u caddy.',
  ],
];

export async function checkAddress({ PUBLIC_URL, HOST, PORT }: Settings, db: Db): Promise<string> {
  const useHttps = 'Set PUBLIC_URL to the https address that people will open.';
  if (!PUBLIC_URL) throw new Fault('PUBLIC_URL is not set.', useHttps);
  if (!SECURE_ORIGIN.test(PUBLIC_URL))
    throw new Fault('Browsers give the camera and location only to https pages.', useHttps);

  const response = await withProbe({ db, nowMs: systemClock.nowMs() }, (path) =>
    fetch(PUBLIC_URL + path, { redirect: 'manual', signal: AbortSignal.timeout(TIMEOUT_MS) }).catch(
      failWith(
        'Start the proxy, open its port in the firewall, and check where the name leads.',
        UNREACHABLE,
      ),
    ),
  );
  const answer = (await response.json().catch(() => null)) as Partial<ProbeAnswer> | null;
  const passOn = `have the proxy pass every request to ${HOST}:${PORT}.`;
  if (response.status >= 500)
    throw new Fault(`${PUBLIC_URL} answered ${response.status}.`, `Start the server, and ${passOn}`);
  if (answer?.seesCallers === undefined) {
    throw new Fault(
      `Something other than this server answered at ${PUBLIC_URL}, with ${response.status}.`,
      `Point the name at this machine, and ${passOn}`,
    );
  }
  // The server has no https of its own, so there is a proxy.
  if (PUBLIC_URL.startsWith('https:') && !answer.seesCallers) {
    throw new Fault(
      "The server sees only the proxy's address, so everyone would share one allowance of sign-in codes.",
      'Have the proxy set X-Forwarded-For, and name its address in TRUST_PROXY.',
    );
  }
  return `${PUBLIC_URL} reaches this server`;
}

export async function checkSockets({ PUBLIC_URL }: Settings): Promise<string> {
  const socket = io(PUBLIC_URL, { transports: ['websocket'], reconnection: false });
  let timer: NodeJS.Timeout | undefined;
  const { message, data } = await new Promise<Error & { data?: RefusalBody['error'] }>((resolve) => {
    socket.once('connect_error', resolve);
    timer = setTimeout(resolve, TIMEOUT_MS, new Error('no answer'));
  });
  clearTimeout(timer);
  socket.close();
  // The socket has no token, so being asked to sign in shows that messages pass both ways.
  if (data?.code === 'signed-out') return 'a WebSocket passes both ways';
  throw new Fault(
    `No WebSocket opened at ${PUBLIC_URL}: ${message}.`,
    'Have the proxy pass on the Upgrade and Connection headers, over HTTP/1.1.',
  );
}
