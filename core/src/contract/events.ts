import { z } from 'zod';
import { messageSchema } from './chats';
import { checkInSchema } from './check-ins';
import { notificationSchema } from './notifications';
import type { RouteName } from './routes';
import { skipRequestSchema } from './skips';

/** Each event that the app sends is a route's body, and is acknowledged with its answer or with `{ error }`. */
export const clientEvents = {
  'message:send': 'sendMessage',
  'reaction:add': 'addReaction',
  'reaction:remove': 'removeReaction',
} as const satisfies Record<string, RouteName>;
export type ClientEventName = keyof typeof clientEvents;

/** Events are hints that arrive at most once. The routes are the truth. */
export const serverEvents = {
  'message:new': messageSchema,
  /** A reaction, a decision or anything else changed a message. */
  'message:updated': messageSchema,
  'checkin:posted': checkInSchema,
  /** A request left the pending state, or an approved one was withdrawn or has returned. */
  'skip:decided': skipRequestSchema,
  /** Someone's days, streak or row in a table changed by other means than a check-in. */
  'standing:changed': z.object({ userId: z.string() }),
  /** Someone came into, or went from, one of my chats, or its group has a new name, code or owner. */
  'members:changed': z.object({ chatId: z.string() }),
  /** I, or someone in one of my chats, changed name or profile photo. */
  'profile:changed': z.object({ userId: z.string() }),
  'notification:new': notificationSchema,
  /** I read a chat or my inbox on another device. */
  'read:changed': z.object({}),
};
export type ServerEventName = keyof typeof serverEvents;
export type ServerEvent<Name extends ServerEventName> = z.infer<(typeof serverEvents)[Name]>;
