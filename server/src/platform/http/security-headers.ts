import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

async function inlineScriptHashes(webDir: string): Promise<string[]> {
  // The API is also served where the web app has not been built.
  const page = await readFile(join(webDir, 'index.html'), 'utf8').catch(() => '');
  return [...page.matchAll(/<script>(.*?)<\/script>/gs)].map(
    ([, script = '']) => `'sha256-${createHash('sha256').update(script).digest('base64')}'`,
  );
}

export async function sendSecurityHeaders(app: FastifyInstance, webDir: string | undefined): Promise<void> {
  // Fastify's plugin for helmet would work the headers out again for each request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      // The defaults turn every request into https, which breaks a server on a home network.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", ...(webDir ? await inlineScriptHashes(webDir) : [])],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Photos are shown and read back as blobs and data. An account from format 1 may have a picture at Google.
        imgSrc: ["'self'", 'blob:', 'data:', 'https:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
      },
    },
    // Browsers heed it only over https. The operator's other host names are not ours to bind.
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  app.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));
}
