import multipart from '@fastify/multipart';
import { API_PREFIX, LIMITS, type RouteName, type RouteSpec, routes } from '@fitness/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { invalid } from '../refusal';
import type { Services } from '../services';
import { NOT_JSON } from './errors';
import type { AnyHandler, Api, Caller, Download } from './handlers';
import { documentationOf } from './openapi';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

const EMPTY_UPLOAD = invalid('empty-upload', 'The photo did not arrive. Try again.');

function readJson(request: FastifyRequest): unknown {
  // The multipart parser leaves no body, which would pass for an empty one.
  if (request.isMultipart()) throw NOT_JSON;
  return request.body === undefined ? {} : request.body;
}

async function readUpload(request: FastifyRequest, field: string): Promise<Buffer> {
  if (request.headers['content-length'] === '0') throw EMPTY_UPLOAD;
  const part = await request.file().catch(() => undefined);
  if (part?.fieldname !== field)
    throw invalid('invalid-input', `Send the file as multipart form data, in the field "${field}".`);
  const bytes = await part.toBuffer().catch(() => undefined);
  // The parser can cut a file off at the limit without failing, so its flag is what decides.
  if (part.file.truncated) throw new request.server.multipartErrors.RequestFileTooLargeError();
  if (!bytes?.length) throw EMPTY_UPLOAD;
  return bytes;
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
    // Before the body is read, so that a stranger's upload costs nothing.
    async onRequest(request) {
      if (spec.public) return;
      const token = /^Bearer +(\S+)/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
      request.caller = await api.authenticate(services, token);
      api.countRequest(request.caller.userId);
    },
    async handler(request, reply) {
      const answer = await handler(
        {
          params: spec.params?.parse(request.params),
          query: spec.query?.parse(request.query),
          body: spec.body?.parse(readJson(request)),
          file: spec.upload && (await readUpload(request, spec.upload)),
          ...(request.caller ?? { ip: request.ip }),
        },
        services,
      );
      if (spec.download) return sendDownload(reply, spec.download, answer as Download);
      reply.header('cache-control', 'no-store');
      return spec.response ? reply.send(answer) : reply.code(204).send();
    },
  });
}

function acceptEmptyJson(app: FastifyInstance): void {
  // Many clients label every request as JSON, those with no body too.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : parseJson(request, text, done),
  );
}

/** Serves every route of the contract. */
export async function serveApi(app: FastifyInstance, services: Services, api: Api): Promise<void> {
  await app.register(multipart, {
    limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 10, fieldSize: 1024 },
  });
  acceptEmptyJson(app);
  app.decorateRequest('caller', null);
  // A route's schema is its documentation. The contract's zod schemas do the checking, in the handler.
  app.setValidatorCompiler(() => () => true);
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  for (const name of Object.keys(routes) as RouteName[]) {
    if (!api.disabled.includes(name)) addRoute(app, services, api, name);
  }
}
