import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { appPaths, invitationTitle } from '@fitness/core';
import escapeHtml from 'escape-html';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Services } from '../services';
import type { Api } from './handlers';

// Anyone may ask for a preview, so it says no more than the link's own screen tells someone who is signed out.
const UNNAMED_INVITE = 'An invitation to train together';
const UNNAMED_GROUP = 'An invitation to join a training group';

function previewTags(title: string, origin: string): string {
  return Object.entries({
    type: 'website',
    site_name: 'Fitness Accountability',
    title,
    description: 'Check in with a photo when you train, and keep each other’s streaks going.',
    image: `${origin}/icons/512.png`,
  })
    .map(([name, content]) => `<meta property="og:${name}" content="${escapeHtml(content)}">`)
    .join('');
}

/** Serves the app's page for invite and group links, with the tags from which messengers draw a preview. */
export function serveLinkPreviews(app: FastifyInstance, services: Services, { handlers }: Api): void {
  const { WEB_DIR, PUBLIC_URL } = services.settings;
  if (!WEB_DIR) return;

  const sendPage = async (reply: FastifyReply, title: string): Promise<FastifyReply> => {
    const page = await readFile(join(WEB_DIR, 'index.html'), 'utf8');
    const tags = previewTags(title, PUBLIC_URL ?? `${reply.request.protocol}://${reply.request.host}`);
    // Given as text, the replacement would expand a `$&` in someone's name.
    const tagged = page.replace('</head>', (end) => tags + end);
    return reply
      .headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex' })
      .type('text/html; charset=utf-8')
      .send(tagged);
  };

  const options = { schema: { hide: true } };
  app.get(appPaths.join(':code'), options, (_request, reply) => sendPage(reply, UNNAMED_GROUP));
  app.get<{ Params: { token: string } }>(
    appPaths.invite(':token'),
    options,
    async ({ params, ip }, reply) => {
      // The app loads whatever is wrong with the invite, and then explains it.
      const title = await handlers
        .getInvite({ params, ip }, services)
        .then(invitationTitle, () => UNNAMED_INVITE);
      return sendPage(reply, title);
    },
  );
}
