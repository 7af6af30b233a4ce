import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { LIMITS, type RouteName, type RouteSpec, clientEvents, routes } from '@fitness/core';
import type { FastifyInstance } from 'fastify';
import type { Socket } from 'socket.io';
import { loginRoom, userRoom } from '../realtime';
import type { Services } from '../services';
import { turns } from '../turns';
import { explain } from './errors';
import type { AnyHandler, Api, Caller } from './handlers';

const HANDSHAKE_PACKET = 0;
const MAX_HANDSHAKES = 10;

type EventHandler = (caller: Caller, name: RouteName, payload: unknown) => Promise<unknown>;

function eventHandler(services: Services, { handlers, countRequest }: Api): EventHandler {
  // One at a time, so that a burst of messages is stored in the order that it was sent.
  const inTurn = turns({ atOnce: 1, maxWaiting: 10_000 });
  return async (caller, name, payload) => {
    countRequest(caller.userId);
    const spec: RouteSpec = routes[name];
    // Only a checked copy waits. Trimmed text would keep the whole of what was sent in memory.
    const body = structuredClone(spec.body?.parse(payload));
    return inTurn(caller.userId, async () => {
      // SQLite answers without waiting, so a burst would otherwise run to its end before anyone else is heard.
      await yieldToOthers();
      return (handlers[name] as AnyHandler)({ body, ...caller }, services);
    });
  };
}

function answerEvents(socket: Socket, { log }: Services, handle: EventHandler): void {
  socket.onAny((event: string, ...sent: unknown[]) => {
    if (!Object.hasOwn(clientEvents, event)) return;
    const acknowledge = sent.find((each) => typeof each === 'function');
    void handle(socket.data as Caller, clientEvents[event as keyof typeof clientEvents], sent[0])
      .catch((error: unknown) => {
        const { body, status } = explain(error, log, event);
        return { ...body, status };
      })
      .then((answer) => void acknowledge?.(answer));
  });
}

/** Refusing the newest instead would let a phone's dead connections lock it out. */
function closeOldestPastLimit({ io }: Services, userId: string): void {
  const ids = [...(io.sockets.adapter.rooms.get(userRoom(userId)) ?? [])];
  for (const id of ids.slice(0, -LIMITS.sockets)) io.sockets.sockets.get(id)?.disconnect(true);
}

/** One request can hold 300,000 handshakes. They are counted as packets, since each costs too much by the middleware. */
function limitHandshakes(connection: Socket['conn']): void {
  let handshakes = 0;
  connection.prependListener('data', (packet: unknown) => {
    if (typeof packet === 'string' && Number(packet.charAt(0)) === HANDSHAKE_PACKET) handshakes += 1;
    if (handshakes >= MAX_HANDSHAKES) connection.removeAllListeners('data').close();
  });
}

/** Serves Socket.IO on the API's port. */
export function serveSockets(app: FastifyInstance, services: Services, api: Api): void {
  const { io, log } = services;
  const handle = eventHandler(services, api);
  io.attach(app.server).engine.on('connection', limitHandshakes);
  io.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    api.authenticate(services, typeof token === 'string' ? token : '').then(
      (caller) => {
        socket.data = caller;
        next();
      },
      (error: unknown) => {
        const refusal = explain(error, log, 'handshake');
        next(Object.assign(new Error(refusal.message), { data: refusal.body.error }));
      },
    );
  });
  io.on('connection', (socket) => {
    const { userId, tokenHash } = socket.data as Caller;
    void socket.join([userRoom(userId), loginRoom(tokenHash)]);
    closeOldestPastLimit(services, userId);
    answerEvents(socket, services, handle);
  });
}
