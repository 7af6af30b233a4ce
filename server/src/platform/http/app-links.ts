import linkedPaths from '@fitness/core/linked-paths.json' with { type: 'json' };
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

/** The files by which iOS and Android let the app open this server's links. They name no app until it is set. */
export function serveAppLinks(
  app: FastifyInstance,
  { APP_ID, APPLE_TEAM_ID, ANDROID_CERT_SHA256 }: Settings,
): void {
  const appleApps = APPLE_TEAM_ID
    ? [
        {
          appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`],
          components: linkedPaths.map((path) => ({ '/': `${path}*` })),
        },
      ]
    : [];
  const androidApps = ANDROID_CERT_SHA256
    ? [
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: APP_ID,
            sha256_cert_fingerprints: ANDROID_CERT_SHA256,
          },
        },
      ]
    : [];
  const hidden = { schema: { hide: true } };
  app.get('/.well-known/apple-app-site-association', hidden, () => ({ applinks: { details: appleApps } }));
  app.get('/.well-known/assetlinks.json', hidden, () => androidApps);
}
