import { z } from 'zod';
import { personSchema } from '../social/member';
import { idField, optionalText, requiredText } from './fields';
import { LIMITS } from './limits';
import { bounded } from './lists';
import { byUserId } from './partners';
import type { RouteTable } from './route';

const MAX_DIAGNOSTICS = 30;
const DIAGNOSTIC_CHARACTERS = 200;

const diagnostic = optionalText('A diagnostic', DIAGNOSTIC_CHARACTERS);

export const supportRoutes = {
  sendTicket: {
    method: 'POST',
    path: '/tickets',
    summary: "Write to the server's operator",
    body: z.object({
      id: idField,
      text: requiredText('Your message', LIMITS.messageCharacters),
      diagnostics: bounded(
        z.record(diagnostic, diagnostic),
        MAX_DIAGNOSTICS,
        `Send at most ${MAX_DIAGNOSTICS} diagnostics.`,
      ).default({}),
    }),
  },
  reportUser: {
    method: 'POST',
    path: '/reports',
    summary: 'Report a person, or one of their messages, to the operator',
    body: z.object({
      id: idField,
      userId: idField,
      messageId: idField.nullish(),
      text: requiredText('The reason', LIMITS.messageCharacters),
    }),
  },
  listBlocked: {
    method: 'GET',
    path: '/blocks',
    summary: 'List the people whom I have blocked',
    response: z.object({ blocked: z.array(personSchema) }),
  },
  listPastCompanions: {
    method: 'GET',
    path: '/past-companions',
    summary: 'List former partners and group members whom I have not blocked, latest first',
    response: z.object({ people: z.array(personSchema.pick({ userId: true, displayName: true })) }),
  },
  listGrants: {
    method: 'GET',
    path: '/grants',
    summary: 'List the chats and groups that I may read',
    /** A version for each id. When one changes or goes, what is stored of it must be dropped. */
    response: z.object({ grants: z.record(z.string(), z.string()) }),
  },
  blockUser: {
    method: 'PUT',
    path: '/blocks/:userId',
    summary: 'Block someone, which also ends a partnership with them',
    params: byUserId,
  },
  unblockUser: { method: 'DELETE', path: '/blocks/:userId', summary: 'Lift a block', params: byUserId },
} as const satisfies RouteTable;
