import type {
  AlertTopic,
  AppPath,
  MedalCode,
  MessageType,
  NotificationKind,
  SkipStatus,
  Verdict,
  WithdrawalCause,
} from '@fitness/core';
import type { Generated, Kysely } from 'kysely';

// Columns keep to the types that SQLite and PostgreSQL share: text, integers and doubles.
export type Flag = 0 | 1;
type Json = string;

export const flagOf = (value: boolean | undefined): Flag => (value ? 1 : 0);

export interface Tables {
  migrations: { name: string };
  jobs: { kind: string; subject: string; dueAtMs: number };
  /** From one start of a server process to the last sign of life from any, before the next start. */
  uptimes: { fromMs: number; untilMs: number };
  attempts: { key: string; count: number; windowEndsMs: number };
  signInCodes: { longHash: string; shortHash: string | null; email: string; issuedAtMs: number };
  /** Logins: one row for each signed-in device. Everywhere else a session is a workout. */
  sessions: { tokenHash: string; userId: string; createdAtMs: number; usedAtMs: number | null };
  users: {
    id: string;
    email: string | null;
    displayName: string;
    avatarUrl: string | null;
    phoneHash: string | null;
    timezone: string;
    /** Weeks before this Monday closed under an earlier zone. */
    openFrom: string | null;
    /** The whole `RoutineHistory`. */
    routine: Json | null;
    /** A `Ledger`, worked out from the other tables by every command that changes them. */
    ledger: Json;
    /** Rises with every command that locks the user. */
    changeCount: Generated<number>;
    createdAtMs: number;
  };
  profilePhotos: { userId: string; photoKey: string };
  places: {
    id: string;
    userId: string;
    name: string;
    lat: number;
    lng: number;
    radiusM: number;
    /** When it was saved, moved, widened or renamed. It also tells its versions apart. */
    drawnAtMs: number;
  };
  /** Photos that no check-in has claimed yet. */
  uploads: { photoKey: string; userId: string; uploadedAtMs: number };
  checkIns: {
    id: string;
    userId: string;
    photoKey: string | null;
    lat: number;
    lng: number;
    accuracyM: number;
    placeId: string | null;
    placeName: string;
    /** The place's `drawnAtMs` on arrival. Visits are counted within one version. */
    placeVersion: number | null;
    visit: number | null;
    caption: string | null;
    date: string;
    localTime: string;
    timezone: string;
    capturedAtMs: number;
    receivedAtMs: number;
    verdict: Verdict;
    /** What the first answer said. A withdrawal, or an earlier capture that arrives later, changes only `verdict`. */
    firstVerdict: Verdict;
    fromBrowser: Flag;
  };
  /** `erasedSeq` is the change at which a deleted account last left it. */
  chats: { id: string; changeSeq: number; erasedSeq: Generated<number> };
  /** `joinedOn` is the member's own date. */
  chatMembers: {
    chatId: string;
    userId: string;
    joinedSeq: number;
    joinedOn: string;
    readSeq: number;
    /** Rises when old messages stop looking the same to this member. */
    revision: Generated<number>;
  };
  /** An active partnership is two rows, one from each side. */
  partners: {
    userId: string;
    partnerId: string;
    chatId: string;
    createdAtMs: number;
    /** What the chat's lines last said about the user. */
    toldAway: Generated<Flag>;
    toldPaused: Generated<Flag>;
  };
  /** The user's latest nudge of each partner. `date` is the partner's. */
  nudges: { userId: string; partnerId: string; date: string };
  invites: {
    tokenHash: string;
    inviterId: string;
    groupId: string | null;
    expiresAtMs: number;
    usedBy: string | null;
    /** It has let someone sign up under `SIGN_UP=invited`. */
    madeAccountAtMs: number | null;
    /** Where it took its user. */
    chatId: string | null;
  };
  /** Someone whom an unused invite no longer admits. */
  inviteBars: { tokenHash: string; userId: string };
  skipRequests: {
    id: string;
    userId: string;
    partnerId: string | null;
    chatId: string | null;
    date: string;
    /** May still say `pending` after `expiresAtMs`: read it through `skipStatusAt`. */
    status: SkipStatus;
    withdrawnBy: WithdrawalCause | null;
    /** It was approved when a check-in withdrew it, so it can return. */
    wasApproved: Generated<Flag>;
    reason: string | null;
    note: string | null;
    position: number;
    createdAtMs: number;
    expiresAtMs: number;
  };
  messages: {
    id: string;
    chatId: string;
    seq: number;
    changeSeq: number;
    type: MessageType;
    senderId: string | null;
    body: string | null;
    replyToId: string | null;
    /** What a card shows: the id of a check-in, a skip request or a win. */
    subjectId: string | null;
    createdAtMs: number;
  };
  reactions: { messageId: string; userId: string; emoji: string; changeSeq: number };
  /** On a check-in's card. */
  questions: { messageId: string; userId: string; changeSeq: number };
  notifications: {
    userId: string;
    key: string;
    position: number;
    kind: NotificationKind;
    aboutUserId: string | null;
    title: string;
    body: string;
    path: AppPath;
    read: Flag;
    createdAtMs: number;
  };
  mutedTopics: { userId: string; topic: AlertTopic };
  /** What decides whether a user is mailed. Its dates are the user's own. */
  mailboxes: {
    userId: string;
    /** When they last had the app in front, to within an hour. */
    openedAtMs: Generated<number>;
    /** It can only switch mail off. */
    unsubscribeToken: string | null;
    wantsReminders: Generated<Flag>;
    remindedOn: string | null;
    atRiskOn: string | null;
    lastChanceOn: string | null;
    /** The date of the two counts below. */
    countedOn: string | null;
    skipMails: Generated<number>;
    otherMails: Generated<number>;
  };
  /** What may be mailed. `key` is a notification's, or a training reminder's. */
  mailQueue: { userId: string; key: string; topic: AlertTopic; aboutUserId: string | null; dueAtMs: number };
  /** Its members are its chat's. */
  groups: {
    id: string;
    name: string;
    code: string;
    ownerId: string;
    chatId: string;
    firstMonday: string;
    /** Weeks before this Monday are final, and are in `finalRows`. */
    openFrom: string;
  };
  finalRows: {
    groupId: string;
    monday: string;
    position: number;
    userId: string | null;
    /** On the winner's row: the id by which the chat's card finds it. */
    winId: string | null;
    figures: Json;
  };
  /** Someone who left a group after their own Sunday had ended, and before that week was final. */
  keptRows: {
    groupId: string;
    monday: string;
    userId: string | null;
    joinedSeq: number;
    joinedOn: string;
    /** In place of `userId`, once that account is deleted. */
    figures: Json | null;
  };
  /** `untold` is set from its booking until partners have had a line about it. */
  holidays: { id: string; userId: string; start: string; end: string; untold: Generated<Flag> };
  /** Dates whose check-in was lost to the server's own outage. */
  heldDays: { userId: string; date: string };
  medals: { userId: string; code: MedalCode; earnedAtMs: number };
  wraps: { userId: string; monday: string; wrap: Json };
  challenges: { monday: string; goal: number };
  checkInTallies: { date: string; shard: string; count: number };
  offers: { id: string; brand: string; text: string; code: string; expiresAtMs: number };
  secrets: { name: string; value: string };
  contactHashes: { ownerId: string; hash: string };
  /** Pending partnerships. `groupId` is set on one that was asked for in a group, not by phone number. */
  partnerRequests: { fromId: string; toId: string; groupId: string | null; createdAtMs: number };
  blocks: { userId: string; blockedId: string };
  /** Someone who was in a partnership or a group with the user, by the name that they had when it ended. */
  pastCompanions: { userId: string; otherId: string; displayName: string; partedAtMs: number };
  /** `aboutUserId` is set on a report, until that account is deleted. */
  tickets: {
    id: string;
    userId: string;
    aboutUserId: string | null;
    text: string;
    /** On a report, the copy of what was reported. */
    diagnostics: Json;
    /** A reported check-in's thumbnail, in base64. */
    photo: string | null;
    aboutDeletedUser: Generated<Flag>;
    createdAtMs: number;
  };
  identities: { provider: string; subject: string; userId: string };
  /** A sign-in's code, and then the token that it was exchanged for. With no user, it waits to be revoked. */
  appleGrants: {
    id: string;
    userId: string | null;
    clientId: string;
    kind: 'code' | 'token';
    secret: string;
  };
}

/** The pool or a transaction. */
export type Db = Kysely<Tables>;
