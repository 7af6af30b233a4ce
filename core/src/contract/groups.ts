import { z } from 'zod';
import { TIE_BREAKS } from '../leaderboard/ranking';
import { personSchema } from '../social/member';
import { mondayOfWeek, weekIdOf } from '../time/dates';
import { DAY_STATES } from '../training/days';
import { chatPreviewSchema, messageSchema } from './chats';
import { checkInSchema, marksSchema } from './check-ins';
import { byId, idField, nameField, typedText } from './fields';
import type { RouteTable } from './route';

/** No 0, O, 1, I or L, nor 5 and S, 2 and Z, 8 and B, or U and V. */
export const GROUP_CODE_ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';
export const GROUP_CODE_LENGTH = 6;

const CODE_MESSAGE = 'A group code has six letters and digits.';
export const groupCodeField = typedText('Enter the group code.', CODE_MESSAGE)
  .overwrite((code) =>
    code
      .normalize('NFKC')
      .replace(/[^a-z\d]/gi, '')
      .toUpperCase(),
  )
  .regex(new RegExp(`^[A-Z0-9]{${GROUP_CODE_LENGTH}}$`), CODE_MESSAGE);

// It ends a link, so it often comes with a sentence's punctuation.
const sealField = typedText("Send the link's seal.", 'That seal is too long.').overwrite((seal) =>
  seal.replace(/\W/g, '').toLowerCase(),
);

const WEEK_MESSAGE = 'Use a real week, written like 2027-W01.';
const weekField = z
  .string(WEEK_MESSAGE)
  .trim()
  .toUpperCase()
  .refine((week) => /^2\d{3}-W\d{2}$/.test(week) && weekIdOf(mondayOfWeek(week)) === week, WEEK_MESSAGE);

const leaderboardRowSchema = z.object({
  /** Null in a final table, for someone who has deleted their account. */
  userId: z.string().nullable(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  rank: z.number().nullable(),
  checkIns: z.number(),
  lastCapturedAtMs: z.number().nullable(),
  lostTieBy: z.enum(TIE_BREAKS).nullable(),
  /** Monday first. */
  days: z.array(z.enum(DAY_STATES)),
  /** Their own, after holidays. */
  target: z.number(),
  /** At the end of that week, or now if it is still going. */
  streak: z.number(),
  absence: z.enum(['paused', 'away']).nullable(),
  /** Absent on 0, and stored tables may lack it. */
  marks: marksSchema.optional(),
});
export type LeaderboardRow = z.infer<typeof leaderboardRowSchema>;

const leaderboardSchema = z.object({
  week: z.string(),
  /** Empty for a week before the group's first, or one that no member has reached. */
  rows: z.array(leaderboardRowSchema),
  /** Those in the table who had won a week by the end of this one. */
  winners: z.array(z.object({ userId: z.string(), wins: z.number() })),
  /** When the week becomes final. Null once it is, and the table then never changes. */
  finalAt: z.string().nullable(),
  /** When the week ends in the viewer's own zone. */
  endsAt: z.string(),
  /** The range that the viewer can page through. */
  firstWeek: z.string(),
  currentWeek: z.string(),
  asOf: z.string(),
});
export type Leaderboard = z.infer<typeof leaderboardSchema>;

const groupMemberSchema = personSchema.extend({ streak: z.number() });

const groupSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  members: z.array(groupMemberSchema),
  /** My current week's table, enough to show my rank and to work out the next. */
  scores: z.array(
    leaderboardRowSchema.pick({ userId: true, rank: true, checkIns: true, lastCapturedAtMs: true }),
  ),
  /** Each member's latest photo in this group's chat since my midnight, newest first. */
  todaysCheckIns: z.array(checkInSchema),
  ...chatPreviewSchema.shape,
});
export type GroupSummary = z.infer<typeof groupSummarySchema>;

const groupSchema = z.object({
  id: z.string(),
  name: z.string(),
  code: z.string(),
  /** Goes with the code in the group's link. */
  seal: z.string(),
  chatId: z.string(),
  ownerId: z.string(),
  /** In joining order. */
  members: z.array(groupMemberSchema.extend({ wins: z.number() })),
});
export type Group = z.infer<typeof groupSchema>;

/** `card` is null if it was not posted in this group's chat, or only before the viewer joined. */
const proofSchema = checkInSchema.extend({
  card: messageSchema.pick({ id: true, chatId: true, questionedBy: true }).nullable(),
});
export type Proof = z.infer<typeof proofSchema>;

const byMember = byId.extend({ userId: idField });
const inWeek = z.object({ week: weekField.optional() });

export const groupRoutes = {
  listGroups: {
    method: 'GET',
    path: '/groups',
    summary: 'List my groups, most recent chat first',
    response: z.object({ groups: z.array(groupSummarySchema) }),
  },
  createGroup: {
    method: 'POST',
    path: '/groups',
    summary: 'Start a group',
    body: z.object({ id: idField, name: nameField }),
    response: z.object({ id: z.string(), code: z.string(), chatId: z.string() }),
  },
  joinGroup: {
    method: 'POST',
    path: '/groups/join',
    summary: 'Join a group by its code',
    body: z.object({ code: groupCodeField }),
    response: z.object({ id: z.string(), chatId: z.string() }),
  },
  checkGroupLink: {
    method: 'POST',
    path: '/groups/check-link',
    summary: "See whether a group's link still lets someone in",
    public: true,
    body: z.object({ code: groupCodeField, seal: sealField }),
    /** With a wrong seal it is "unknown", whatever the code. */
    response: z.object({ state: z.enum(['open', 'full', 'dead', 'unknown']) }),
  },
  getGroup: {
    method: 'GET',
    path: '/groups/:id',
    summary: "Read a group's code, its members and their wins",
    params: byId,
    response: groupSchema,
  },
  renameGroup: {
    method: 'PATCH',
    path: '/groups/:id',
    summary: 'Rename a group that I own',
    params: byId,
    body: z.object({ name: nameField }),
  },
  handOverGroup: {
    method: 'PUT',
    path: '/groups/:id/owner',
    summary: 'Make another member the owner of my group',
    params: byId,
    body: z.object({ userId: idField }),
  },
  changeGroupCode: {
    method: 'POST',
    path: '/groups/:id/code',
    summary: 'Give a group that I own a new code, so that the old one stops working',
    params: byId,
    response: z.object({ code: z.string() }),
  },
  removeGroupMember: {
    method: 'DELETE',
    path: '/groups/:id/members/:userId',
    summary: 'Leave a group or, as its owner, remove a member, which changes the code',
    params: byMember,
  },
  getLeaderboard: {
    method: 'GET',
    path: '/groups/:id/leaderboard',
    summary: "Read a week's table, by default my current week's or the first that I am in",
    params: byId,
    query: inWeek,
    response: leaderboardSchema,
  },
  listMemberCheckIns: {
    method: 'GET',
    path: '/groups/:id/members/:userId/checkins',
    summary: "List those of a member's check-ins in a week that I may see, counted or not",
    params: byMember,
    query: inWeek,
    response: z.object({ checkIns: z.array(proofSchema) }),
  },
} as const satisfies RouteTable;
