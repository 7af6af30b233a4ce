import { MINUTE_MS } from '@fitness/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { networkOf } from '../rate-limits';
import { turns } from '../turns';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route's answer is large, however small the request. */
    longAnswer?: boolean;
  }
}

const SMALL_BODY_BYTES = 16 * 1024;
/** A phone that lost its signal never closes its connection, and would keep its turn. */
const SILENCE_MS = 2 * MINUTE_MS;

function isLarge({ headers, routeOptions }: FastifyRequest): boolean {
  return (
    routeOptions.config.longAnswer === true ||
    'transfer-encoding' in headers ||
    Number(headers['content-length']) > SMALL_BODY_BYTES
  );
}

function answeredOrLost({ raw, request: { socket } }: FastifyReply): Promise<void> {
  return new Promise((resolve) => {
    const end = (): void => {
      socket.off('close', end);
      resolve();
    };
    raw.once('close', end);
    // An answer that waits behind another on its connection is not told when that closes.
    socket.once('close', end);
  });
}

/** A slow transfer holds memory or disk until it ends, so each caller gets a few at once. The rest wait unread. */
export function limitTransfers(app: FastifyInstance): void {
  const inTurn = turns({ atOnce: 8, maxWaiting: 200 });
  app.addHook('preParsing', (request, reply, _body, proceed) => {
    if (!isLarge(request)) return proceed();
    inTurn(request.caller?.userId ?? networkOf(request.ip), async () => {
      if (request.socket.destroyed) return;
      const over = answeredOrLost(reply);
      reply.raw.setTimeout(SILENCE_MS);
      proceed();
      await over;
    }).catch(proceed);
  });
}
