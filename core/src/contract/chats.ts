import { z } from 'zod';
import { personSchema } from '../social/member';
import { firstEmojiIn, standardEmoji } from '../text/emoji';
import { checkInSchema, marksSchema } from './check-ins';
import { byId, idField, integerBetween, queryInteger, requiredText, typedText } from './fields';
import { LIMITS } from './limits';
import type { RouteTable } from './route';
import { skipRequestSchema } from './skips';

/** The server writes a `line` about its sender. The body follows their name: "joined the group". */
const MESSAGE_TYPES = ['text', 'checkin', 'skip', 'winner', 'line'] as const;
export type MessageType = (typeof MESSAGE_TYPES)[number];

const MAX_SEQ = 2 ** 31 - 1;

/** Enough of a message to quote it, or to preview a chat by. `body` is cut short. */
const excerptSchema = z.object({
  id: z.string(),
  seq: z.number(),
  type: z.enum(MESSAGE_TYPES),
  senderId: z.string().nullable(),
  senderName: z.string().nullable(),
  body: z.string().nullable(),
  createdAt: z.string(),
});
export type Excerpt = z.infer<typeof excerptSchema>;

const winnerSchema = z.object({
  id: z.string(),
  week: z.string(),
  userId: z.string().nullable(),
  displayName: z.string(),
  checkIns: z.number(),
  marks: marksSchema.optional(),
});
export type Winner = z.infer<typeof winnerSchema>;

export const messageSchema = excerptSchema.extend({
  chatId: z.string(),
  /** A chat numbers its changes in commit order. `seq` is the one that posted this, and this its latest. */
  changeSeq: z.number(),
  replyToId: z.string().nullable(),
  /** Null also when the viewer may not see the quoted message. */
  replyTo: excerptSchema.nullable(),
  reactions: z.array(z.object({ emoji: z.string(), userId: z.string() })),
  checkIn: checkInSchema.nullable(),
  /** Those who have questioned that check-in in this chat, in the order that they asked. */
  questionedBy: z.array(z.string()),
  skipRequest: skipRequestSchema.nullable(),
  winner: winnerSchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

/** For a chat's row in a list. `unread` stops counting at 100. */
export const chatPreviewSchema = z.object({
  chatId: z.string(),
  unread: z.number(),
  lastMessage: excerptSchema.nullable(),
});
export type ChatPreview = z.infer<typeof chatPreviewSchema>;

const chatSchema = z.object({
  id: z.string(),
  /** Null for a pair's chat. */
  groupId: z.string().nullable(),
  title: z.string(),
  members: z.array(personSchema),
});
export type Chat = z.infer<typeof chatSchema>;

const EMOJI_MESSAGE = 'A reaction must be one emoji.';
const MAX_EMOJI_LENGTH = 32;

/** A stored reaction may be a row of emoji, which can still be taken back. */
const storedEmojiField = typedText('Pick an emoji.', EMOJI_MESSAGE)
  .trim()
  .max(MAX_EMOJI_LENGTH, { error: EMOJI_MESSAGE, abort: true })
  .overwrite(standardEmoji);
const emojiField = storedEmojiField.refine((emoji) => firstEmojiIn(emoji) === emoji, EMOJI_MESSAGE);

const byChatId = z.object({ chatId: idField });
const oneMessage = z.object({ message: messageSchema });

export const chatRoutes = {
  getChat: {
    method: 'GET',
    path: '/chats/:chatId',
    summary: 'Read who is in a chat',
    params: byChatId,
    response: chatSchema,
  },
  listMessages: {
    method: 'GET',
    path: '/chats/:chatId/messages',
    summary: 'Read the latest page of a chat, or the one before a `seq`, oldest first',
    params: byChatId,
    query: z.object({
      limit: queryInteger('The limit', 1, 100).default(50),
      before: queryInteger('The cursor', 0, MAX_SEQ).default(MAX_SEQ),
    }),
    response: z.object({
      messages: z.array(messageSchema),
      hasOlder: z.boolean(),
      changeSeq: z.number(),
      readSeq: z.number(),
    }),
  },
  listChatChanges: {
    method: 'GET',
    path: '/chats/:chatId/changes',
    summary: 'Catch up on the messages posted or changed after a `changeSeq`',
    params: byChatId,
    query: z.object({ after: queryInteger('The cursor', 0, MAX_SEQ) }),
    response: z.object({
      messages: z.array(messageSchema),
      hasMore: z.boolean(),
      changeSeq: z.number(),
      readSeq: z.number(),
      /** An account was deleted since: drop what is stored of this chat, and read it again. */
      erased: z.boolean(),
    }),
  },
  deleteClosedChat: {
    method: 'DELETE',
    path: '/chats/:chatId',
    summary: 'Delete the chat with a partner who has deleted their account',
    params: byChatId,
  },
  markChatRead: {
    method: 'PUT',
    path: '/chats/:chatId/read',
    summary: 'Record that I have seen a chat up to a `seq`',
    params: byChatId,
    body: z.object({ seq: integerBetween('The position', 0, MAX_SEQ) }),
  },
  sendMessage: {
    method: 'POST',
    path: '/messages',
    summary: 'Send a message (the same as the `message:send` event)',
    body: z.object({
      id: idField,
      chatId: idField,
      body: requiredText('A message', LIMITS.messageCharacters),
      replyToId: idField.nullish(),
    }),
    response: oneMessage,
  },
  addReaction: {
    method: 'POST',
    path: '/reactions',
    summary: 'React to a message (the same as the `reaction:add` event)',
    body: z.object({ messageId: idField, emoji: emojiField }),
    response: oneMessage,
  },
  removeReaction: {
    method: 'POST',
    path: '/reactions/removal',
    summary: 'Take a reaction back (the same as the `reaction:remove` event)',
    body: z.object({ messageId: idField, emoji: storedEmojiField }),
    response: oneMessage,
  },
  questionCheckIn: {
    method: 'PUT',
    path: '/messages/:id/question',
    summary: "Question someone else's counted check-in by its card, until its week closes",
    params: byId,
    response: oneMessage,
  },
  takeBackQuestion: {
    method: 'DELETE',
    path: '/messages/:id/question',
    summary: 'Take my question back',
    params: byId,
    response: oneMessage,
  },
} as const satisfies RouteTable;
