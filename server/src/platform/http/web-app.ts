import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { notFound } from '../refusal';

// Expo puts a hash of the content into these files' names.
const FINGERPRINTED = /[.-][0-9a-f]{32}[.@]/;

function isPageRequest({ method, url }: FastifyRequest): boolean {
  return ['GET', 'HEAD'].includes(method) && !/^\/(api|_expo|assets|\.well-known)\//.test(url);
}

/** Serves the exported Expo app, and its one page for any address that the app routes itself. */
export async function serveWebApp(app: FastifyInstance, root: string | undefined): Promise<void> {
  if (root) {
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, path) {
        response.setHeader(
          'cache-control',
          FINGERPRINTED.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
        );
        response.setHeader('vary', 'accept-encoding');
      },
    });
  }
  app.setNotFoundHandler((request, reply) =>
    root && isPageRequest(request)
      ? reply.sendFile('index.html')
      : reply.code(404).send(notFound('address').body),
  );
}
