import { appPaths } from '@fitness/core';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Services } from '../../platform/services';
import { switchTopic } from '../../domain/notifications/topics';

/** Under `/api`, which the web app's service worker leaves to the server. */
export const unsubscribePath = (token: string) => `/api/unsubscribe/${token}` as const;

const SETTINGS_LINK = `<a href="${appPaths.notificationSettings}">Settings, Notifications</a>`;
const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  main { max-width: 448px; margin: 15vh auto; padding: 0 16px }
  h1 { font-size: 24px }
  a { color: inherit }
  button { width: 100%; min-height: 48px; border: 0; border-radius: 6px; font: inherit; font-weight: 600;
    color: #fff; background: #7c3aed }`;

function sendPage(reply: FastifyReply, title: string, content: string): FastifyReply {
  return reply
    .headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex' })
    .type('text/html; charset=utf-8')
    .send(
      `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width, initial-scale=1">
      <title>${title}</title><style>${STYLE}</style><main><h1>${title}</h1>${content}</main></html>`,
    );
}

/** One-click unsubscribing (RFC 8058). Only a POST changes anything, since mail scanners follow every link. */
export async function serveUnsubscribing(app: FastifyInstance, { db }: Services): Promise<void> {
  // A mail program posts a form, whose content says nothing that the address does not.
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _form, done) => done(null));
  app.route<{ Params: { token: string } }>({
    method: ['GET', 'POST'],
    url: unsubscribePath(':token'),
    schema: { hide: true },
    async handler({ method, params }, reply) {
      const mailbox = await db
        .selectFrom('mailboxes')
        .select('userId')
        .where('unsubscribeToken', '=', params.token.replace(/[^\w-]/g, ''))
        .executeTakeFirst();
      if (!mailbox) {
        const advice = `<p>You can stop e-mails in the app, under ${SETTINGS_LINK}.</p>`;
        return sendPage(reply.code(404), 'Link no longer valid', advice);
      }
      if (method !== 'POST') {
        return sendPage(
          reply,
          'Stop e-mails from Fitness Accountability?',
          `<p>Your inbox in the app stays on, and sign-in codes still arrive.</p>
          <form method="post"><button>Stop e-mails</button></form>`,
        );
      }
      await switchTopic(db, mailbox.userId, 'mail', false);
      return sendPage(reply, 'E-mails are off', `<p>You can turn them on again under ${SETTINGS_LINK}.</p>`);
    },
  });
}
