import type { Handlers } from '../../platform/http/handlers';
import { readContext, transact } from '../../platform/transaction';
import { acceptInvite, createInvite, previewInvite } from './invites';

export const inviteHandlers = {
  createInvite: ({ userId, body }, services) =>
    transact(services, (tx) => createInvite(tx, userId, body.groupId ?? null)),

  getInvite: ({ params }, services) => previewInvite(readContext(services), params.token),

  acceptInvite: ({ userId, params }, services) =>
    transact(services, async (tx) => ({ chatId: await acceptInvite(tx, userId, params.token) })),
} satisfies Partial<Handlers>;
