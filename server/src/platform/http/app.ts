import cors from '@fastify/cors';
import { LIMITS, SERVER_TIME_HEADER } from '@fitness/core';
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import type { Services } from '../services';
import { trustedProxies } from '../settings';
import { serveApi } from './api';
import { serveAppLinks } from './app-links';
import { drainOnClose } from './draining';
import { explain } from './errors';
import type { Api } from './handlers';
import { serveLinkPreviews } from './link-previews';
import { serveDocumentation } from './openapi';
import { serveProbes } from './probes';
import { sendSecurityHeaders } from './security-headers';
import { serveSockets } from './sockets';
import { serveWebApp } from './web-app';

const REQUEST_TIMEOUT_MS = 120_000;

export async function createHttpApp(services: Services, api: Api): Promise<FastifyInstance> {
  const { settings, clock, log } = services;
  const refuse = (error: unknown, request: FastifyRequest, reply: FastifyReply): void => {
    // Addresses hold invite tokens, so only the route's pattern is ever logged.
    const refusal = explain(error, log, request.routeOptions.url);
    void reply.code(refusal.status).send(refusal.body);
  };

  const app = Fastify({
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies(settings),
    frameworkErrors: refuse,
  });
  app.setErrorHandler(refuse);
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, clock.nowMs());
    done();
  });

  await sendSecurityHeaders(app, settings.WEB_DIR);
  if (settings.CORS_ORIGIN) {
    await app.register(cors, {
      origin: settings.CORS_ORIGIN,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: [SERVER_TIME_HEADER],
    });
  }
  await serveDocumentation(app);
  await serveApi(app, services, api);
  await app.register((scope) => api.servePages(scope, services));
  serveSockets(app, services, api);
  drainOnClose(app, services.io);
  serveAppLinks(app, settings);
  serveProbes(app, services);
  serveLinkPreviews(app, services, api);
  await serveWebApp(app, settings.WEB_DIR);
  return app;
}
