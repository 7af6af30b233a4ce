import { z } from 'zod';
import { personSchema, sharedStandingSchema } from '../social/member';
import { NUDGE_STATES } from '../social/nudges';
import { chatPreviewSchema } from './chats';
import { idField } from './fields';
import type { RouteTable } from './route';

export const INVITE_DAYS = 14;

const partnerSchema = z.object({
  ...personSchema.shape,
  ...sharedStandingSchema.shape,
  ...chatPreviewSchema.shape,
  /** Whether I can nudge them in their today. */
  nudge: z.enum(NUDGE_STATES),
});
export type Partner = z.infer<typeof partnerSchema>;

// A link in a sentence is often opened with the punctuation that follows it.
const byToken = z.object({ token: z.string().overwrite((token) => token.replace(/[^\w-]/g, '')) });
export const byUserId = z.object({ userId: idField });

export const partnerRoutes = {
  listPartners: {
    method: 'GET',
    path: '/partners',
    summary: 'List my partners, most recent chat first',
    response: z.object({
      partners: z.array(partnerSchema),
      /** Chats with partners who have deleted their accounts. */
      closedChats: z.array(chatPreviewSchema),
    }),
  },
  endPartnership: {
    method: 'DELETE',
    path: '/partners/:userId',
    summary: 'End a partnership',
    params: byUserId,
  },
  nudgePartner: {
    method: 'POST',
    path: '/partners/:userId/nudge',
    summary: 'Nudge a partner, once in each of their days',
    params: byUserId,
  },
  createInvite: {
    method: 'POST',
    path: '/invites',
    summary: 'Invite one person to be my partner, or to join a group',
    body: z.object({ groupId: idField.nullish() }),
    response: z.object({ token: z.string(), expiresAt: z.string() }),
  },
  getInvite: {
    method: 'GET',
    path: '/invites/:token',
    summary: 'See who an unused invite is from, without using it',
    public: true,
    params: byToken,
    response: z.object({ inviter: personSchema, groupName: z.string().nullable(), isFull: z.boolean() }),
  },
  acceptInvite: {
    method: 'POST',
    path: '/invites/:token/accept',
    summary: 'Accept an invite. Whoever used it gets the same chat again',
    params: byToken,
    response: z.object({ chatId: z.string() }),
  },
} as const satisfies RouteTable;
