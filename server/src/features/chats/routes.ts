import type { Handlers } from '../../platform/http/handlers';
import { announceRead } from '../../platform/realtime';
import { readContext, transact } from '../../platform/transaction';
import { readChanges, readChat, readPage } from '../../domain/chats/queries';
import { addReaction, markRead, removeReaction, sendMessage } from './commands';
import { deleteClosedChat } from './erasure';

export const chatHandlers = {
  getChat: ({ userId, params }, { db }) => readChat(db, params.chatId, userId),

  listMessages: ({ userId, params, query }, services) =>
    readPage(readContext(services), params.chatId, userId, query),

  listChatChanges: ({ userId, params, query }, services) =>
    readChanges(readContext(services), params.chatId, userId, query.after),

  deleteClosedChat: ({ userId, params }, services) =>
    transact(services, (tx) => deleteClosedChat(tx, userId, params.chatId)),

  markChatRead: ({ userId, tokenHash, params, body }, services) =>
    transact(services, async (tx) => {
      await markRead(tx, params.chatId, userId, body.seq);
      announceRead(tx, { userId, tokenHash });
    }),

  sendMessage: ({ userId, body }, services) =>
    transact(services, async (tx) => ({ message: await sendMessage(tx, userId, body) })),

  addReaction: ({ userId, body }, services) =>
    transact(services, async (tx) => ({ message: await addReaction(tx, { ...body, userId }) })),

  removeReaction: ({ userId, body }, services) =>
    transact(services, async (tx) => ({ message: await removeReaction(tx, { ...body, userId }) })),
} satisfies Partial<Handlers>;
