import { type RouteSpec, clientEvents, routes } from '@fitness/core';
import type { FastifyInstance } from 'fastify';
import type { Socket } from 'socket.io';
import { loginRoom, userRoom } from '../realtime';
import type { Services } from '../services';
import { explain } from './errors';
import type { AnyHandler, Api, Caller } from './handlers';

function answerEvents(socket: Socket, services: Services, { handlers, countRequest }: Api): void {
  const caller = socket.data as Caller;
  // One at a time, so that a burst of messages is stored in the order that it was sent.
  let previous: Promise<unknown> = Promise.resolve();

  socket.onAny((event: string, payload: unknown, acknowledge: unknown) => {
    if (!Object.hasOwn(clientEvents, event)) return;
    const name = clientEvents[event as keyof typeof clientEvents];
    const spec: RouteSpec = routes[name];
    const handle = async (): Promise<unknown> => {
      countRequest(caller.userId);
      return (handlers[name] as AnyHandler)({ body: spec.body?.parse(payload), ...caller }, services);
    };
    previous = previous
      .then(handle)
      .catch((error: unknown) => {
        const { body, status } = explain(error, services.log, event);
        return { ...body, status };
      })
      .then((answer) => typeof acknowledge === 'function' && acknowledge(answer));
  });
}

/** Serves Socket.IO on the API's port. */
export function serveSockets(app: FastifyInstance, services: Services, api: Api): void {
  const { io, log } = services;
  io.attach(app.server);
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
    answerEvents(socket, services, api);
  });
}
