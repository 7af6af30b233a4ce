import type { CheckIn, PartnerRequest, RouteName, RouteResponse } from '@fitness/core';
import { type DehydratedState, hashKey } from '@tanstack/react-query';
import { cacheKeys } from './client';

type StoredQuery = DehydratedState['queries'][number];

const checkInOf = (stored: CheckIn): CheckIn => ({ ...stored, caption: null, visit: null });
const requestOf = (stored: PartnerRequest): PartnerRequest => ({ ...stored, groupName: null });

/** Each field that is new since format 1 gets the value that claims least, until the answer is fetched again. */
const CONVERSIONS: { [Name in RouteName]?: (stored: RouteResponse<Name>) => RouteResponse<Name> } = {
  listMutedTopics: ({ muted }) => ({
    muted: muted.map((topic) => (String(topic) === 'skip-mail' ? 'mail' : topic)),
    mail: 'no-mail-server',
    reminderMail: false,
  }),
  listPartners: (stored) => ({
    ...stored,
    partners: stored.partners.map((partner) => ({ ...partner, nudge: 'not-needed' })),
  }),
  listGroups: ({ groups }) => ({ groups: groups.map((group) => ({ ...group, todaysCheckIns: [] })) }),
  listPartnerRequests: ({ received, sent }) => ({
    received: received.map(requestOf),
    sent: sent.map(requestOf),
  }),
  getGroup: (stored) => ({ ...stored, seal: '' }),
  getLeaderboard: (stored) => ({ ...stored, winners: [] }),
  listMemberCheckIns: ({ checkIns }) => ({
    checkIns: checkIns.map((each) => ({ ...checkInOf(each), card: null })),
  }),
  listCheckIns: (stored) => ({ ...stored, checkIns: stored.checkIns.map(checkInOf) }),
  listMessages: (stored) => ({
    ...stored,
    readSeq: stored.changeSeq,
    messages: stored.messages.map((message) => ({
      ...message,
      checkIn: message.checkIn && checkInOf(message.checkIn),
      questionedBy: [],
    })),
  }),
};

const skipsKey = (status: string) => cacheKeys.one('listSkipRequests', { query: { status } });

/** An answer that version 0.1.0 stored, in today's shape and under today's key. Stories lack their cards, and are fetched anew. */
export function fromFormat1(query: StoredQuery): StoredQuery {
  const queryKey = query.queryHash === hashKey(skipsKey('pending')) ? skipsKey('current') : query.queryKey;
  const stored = query.state.data;
  const data = stored && (CONVERSIONS[queryKey[0] as RouteName]?.(stored as never) ?? stored);
  return { ...query, queryKey, queryHash: hashKey(queryKey), state: { ...query.state, data } };
}
