import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';
import type { Server } from 'socket.io';

const SWEEP_EVERY_MS = 100;
const GRACE_MS = 15_000;

/**
 * Closing waits for every connection. Node ends only those that are idle at that moment, which leaves a browser's
 * spare ones, and the busy ones for a minute after their answer.
 */
export function drainOnClose(app: FastifyInstance, io: Server): void {
  const connections = new Set<Socket>();
  app.server.on('connection', (socket) => {
    connections.add(socket);
    socket.once('close', () => connections.delete(socket));
  });

  app.addHook('preClose', async () => {
    const deadlineMs = performance.now() + GRACE_MS;
    const sweep = (): void => {
      // Closing the transports, unlike disconnecting, leaves the apps trying to reconnect.
      io.engine.close();
      app.server.closeIdleConnections();
      const isOverdue = performance.now() > deadlineMs;
      for (const socket of connections) if (isOverdue || socket.bytesRead === 0) socket.destroy();
      if (connections.size > 0) setTimeout(sweep, SWEEP_EVERY_MS);
    };
    sweep();
  });
}
