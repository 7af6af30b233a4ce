import {
  type ClientEventName,
  type RefusalBody,
  type RouteRequest,
  type RouteResponse,
  SECOND_MS,
  clientEvents,
} from '@fitness/core';
import { AppState } from 'react-native';
import { type Socket, io } from 'socket.io-client';
import { SERVER_URL } from '@/lib/api/address';
import { callApi } from '@/lib/api/client';
import { ApiError, unreachable } from '@/lib/api/errors';
import { holdReadsUntil } from '@/lib/query/client';
import { isOnline, useConnection } from '@/stores/connection';
import { forgetToken, useLogin } from '@/stores/login';
import { receiveEvent } from './events';

const ACK_TIMEOUT_MS = 10 * SECOND_MS;
const RETRY_HANDSHAKE_MS = 5 * SECOND_MS;
const HOLD_READS_MS = 3 * SECOND_MS;

let current: { token: string; socket: Socket } | undefined;

/** Reads wait for the outcome. One that went first could miss an event, and would have to be sent again. */
function connect(socket: Socket): Socket {
  holdReadsUntil(
    new Promise<void>((resolve) => {
      const release = (): void => {
        clearTimeout(timer);
        socket.off('connect', release).off('connect_error', release);
        resolve();
      };
      const timer = setTimeout(release, HOLD_READS_MS);
      socket.on('connect', release).on('connect_error', release);
    }),
  );
  return socket.connect();
}

function open(token: string, onConnect: () => unknown): Socket {
  // WebSocket only: long polling would need every request to reach the same server process.
  const socket = io(SERVER_URL || undefined, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    autoConnect: false,
  });
  socket.onAny(receiveEvent);
  socket.on('connect', onConnect);
  // Socket.IO retries a lost connection by itself, with backoff, but not one that the server ended or refused.
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') socket.connect();
  });
  socket.on('connect_error', ({ data }: Error & { data?: RefusalBody['error'] }) => {
    if (data?.code === 'signed-out') forgetToken(token);
    else if (!socket.active) setTimeout(reconnectNow, RETRY_HANDSHAKE_MS);
  });
  return connect(socket);
}

function reconnectNow(): void {
  if (current && !current.socket.connected) connect(current.socket.disconnect());
}

/** Holds one socket for whoever is signed in. Events may have been missed before each `onConnect`. */
export function keepSocketOpen(onConnect: () => unknown): () => void {
  const follow = (token: string | undefined): void => {
    if (token === current?.token) return;
    current?.socket.disconnect();
    current = token ? { token, socket: open(token, onConnect) } : undefined;
  };
  follow(useLogin.getState().login?.token);

  const foreground = AppState.addEventListener('change', (state) => state === 'active' && reconnectNow());
  const subscriptions = [
    useLogin.subscribe(({ login }) => follow(login?.token)),
    useConnection.subscribe((now, before) => isOnline(now) && !isOnline(before) && reconnectNow()),
  ];
  return () => {
    foreground.remove();
    subscriptions.forEach((unsubscribe) => unsubscribe());
    follow(undefined);
  };
}

type RouteOf<Name extends ClientEventName> = (typeof clientEvents)[Name];

/**
 * One attempt at an event. With no open socket, as in the background task, it goes by the event's route:
 * an emit would be buffered and sent later, beside the outbox's own retry.
 */
export async function emitEvent<Name extends ClientEventName>(
  name: Name,
  request: RouteRequest<RouteOf<Name>> & { body: unknown },
  token: string,
): Promise<RouteResponse<RouteOf<Name>>> {
  const socket = current?.token === token && current.socket.connected && current.socket;
  if (!socket) return callApi<RouteOf<Name>>(clientEvents[name], request, { token });

  const answer = (await socket
    .timeout(ACK_TIMEOUT_MS)
    .emitWithAck(name, request.body)
    .catch(() => {
      // A silent socket is a dead one that has not noticed yet.
      if (current?.socket === socket) socket.disconnect().connect();
      throw unreachable();
    })) as RouteResponse<RouteOf<Name>> | (RefusalBody & { status: number });
  if (typeof answer === 'object' && 'error' in answer) throw new ApiError(answer.status, answer.error);
  return answer;
}
