import type { CheckIn, RouteName, RouteResponse } from '@fitness/core';

const checkInOf = (stored: CheckIn): CheckIn => ({ ...stored, caption: null, visit: null });

/** Each field that is new since format 1 gets the value that claims least, until the answer is fetched again. */
const CONVERSIONS: { [Name in RouteName]?: (stored: RouteResponse<Name>) => RouteResponse<Name> } = {
  listMutedTopics: (stored) => ({ ...stored, mail: 'no-mail-server', reminderMail: false }),
  listPartners: (stored) => ({
    ...stored,
    partners: stored.partners.map((partner) => ({ ...partner, nudge: 'not-needed' })),
  }),
  listGroups: ({ groups }) => ({ groups: groups.map((group) => ({ ...group, todaysCheckIns: [] })) }),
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

/** An answer that version 0.1.0 stored, in today's shape. */
export function fromFormat1(name: RouteName, stored: unknown): unknown {
  return stored && (CONVERSIONS[name]?.(stored as never) ?? stored);
}
