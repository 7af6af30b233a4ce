import multipart from '@fastify/multipart';
import { API_PREFIX, BACKGROUND_HEADER, LIMITS, type RouteName, type RouteSpec, routes } from '@fitness/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Services } from '../services';
import { NOT_JSON } from './errors';
import type { AnyHandler, Api, Caller, Download } from './handlers';
import { documentationOf } from './openapi';
import { limitTransfers } from './transfers';
import { withUpload } from './uploads';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

function readJson(request: FastifyRequest): unknown {
  // The multipart parser leaves no body, which would pass for an empty one.
  if (request.isMultipart()) throw NOT_JSON;
  return request.body === undefined ? {} : request.body;
}

async function sendDownload(reply: FastifyReply, type: string, download: Download): Promise<FastifyReply> {
  if (!download.etag)
    return reply
      .header('cache-control', 'no-store')
      .type(type)
      .send(await download.read());
  const etag = `"${download.etag}"`;
  const unchanged = reply.request.headers['if-none-match'] === etag;
  const bytes = unchanged ? undefined : await download.read();
  // "no-cache" makes a browser ask each time, so that losing access takes effect at once.
  reply.headers({ etag, 'cache-control': 'private, no-cache' });
  return unchanged ? reply.code(304).send() : reply.type(type).send(bytes);
}

function addRoute(app: FastifyInstance, services: Services, api: Api, name: RouteName): void {
  const spec: RouteSpec = routes[name];
  const handler = api.handlers[name] as AnyHandler;

  app.route({
    method: spec.method,
    url: API_PREFIX + spec.path,
    schema: documentationOf(name, spec),
    config: { longAnswer: name === 'exportMe' },
    // Before the body is read, so that a stranger's upload costs nothing.
    async onRequest(request) {
      if (spec.public) return;
      const token = /^Bearer +(\S+)/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
      request.caller = await api.authenticate(services, token, !request.headers[BACKGROUND_HEADER]);
      api.countRequest(request.caller.userId);
    },
    async handler(request, reply) {
      const incoming = {
        params: spec.params?.parse(request.params),
        query: spec.query?.parse(request.query),
        body: spec.body?.parse(readJson(request)),
        ...(request.caller ?? { ip: request.ip }),
      };
      const answer = await (spec.upload
        ? withUpload(request, spec.upload, (readUpload) => handler({ ...incoming, readUpload }, services))
        : handler(incoming, services));
      if (spec.download) return sendDownload(reply, spec.download, answer as Download);
      reply.header('cache-control', 'no-store');
      return spec.response ? reply.send(answer) : reply.code(204).send();
    },
  });
}

/** Clients label a request with no body too: many as JSON, and `curl -d ''` as a form. */
function acceptEmptyBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : parseJson(request, text, done),
  );
  app.removeContentTypeParser('text/plain');
  app.addContentTypeParser('*', ({ headers }, _body, done) =>
    done('transfer-encoding' in headers || Number(headers['content-length']) > 0 ? NOT_JSON : null),
  );
}

/** Serves every route of the contract. */
export async function serveApi(app: FastifyInstance, services: Services, api: Api): Promise<void> {
  await app.register(multipart, {
    limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 10, fieldSize: 1024 },
  });
  acceptEmptyBodies(app);
  app.decorateRequest('caller', null);
  limitTransfers(app);
  // A route's schema is its documentation. The contract's zod schemas do the checking, in the handler.
  app.setValidatorCompiler(() => () => true);
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  for (const name of Object.keys(routes) as RouteName[]) {
    if (!api.disabled.includes(name)) addRoute(app, services, api, name);
  }
}
