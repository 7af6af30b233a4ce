import type { RouteName, RouteRequest, RouteResponse } from '@fitness/core';
import { callApi } from '@/lib/api/client';
import { HOLIDAY_ROUTES, PROGRESS_ROUTES, SKIP_ROUTES, STANDING_ROUTES } from '@/lib/query/invalidated';
import { emitEvent } from '@/lib/realtime/socket';
import type { PlainKind, WriteKind, WriteRequests } from '@/stores/write-requests';
import { correctionOf, deliverCheckIn } from './check-in-delivery';
import { lateHolidayCorrection, lateRoutineCorrection } from './late-changes';
import { discardPhoto } from './photo-files';

interface Delivery<Request> {
  token: string;
  /** Stores progress, so that a later attempt starts from it. */
  amend(request: Request): Promise<void>;
}

export interface WritePolicy<Request> {
  /** A write waits for every earlier one that shares a lane with it, and for no other. */
  lanes(request: Request): string[];
  retries: number;
  /** The routes whose answers it changes. */
  invalidates: readonly RouteName[];
  deliver(request: Request, delivery: Delivery<Request>): Promise<unknown>;
  /** When the answer is not what the user was shown: the request put right, and what to tell them. */
  correct?(request: Request, answer: unknown): { request: Request; problem: string } | undefined;
  /** Frees what was stored beside it. */
  release?(request: Request): Promise<void>;
}

function plain<Kind extends PlainKind>(
  kind: Kind,
  lane: string,
  invalidates: readonly RouteName[],
): WritePolicy<WriteRequests[Kind]> {
  return {
    lanes: () => [lane],
    retries: 1,
    invalidates,
    deliver: (request, { token }) => callApi(kind, request as RouteRequest<Kind>, { token }),
  };
}

const IN_CHAT = {
  lanes: ({ chatId }: { chatId: string }) => [`chat:${chatId}`],
  retries: 3,
  invalidates: ['listMessages'],
} as const;

const ON_MESSAGE = { ...IN_CHAT, invalidates: ['listMessages', 'listStories'] } as const;

export const WRITE_POLICIES: { [Kind in WriteKind]: WritePolicy<WriteRequests[Kind]> } = {
  updateMe: {
    ...plain('updateMe', 'account', ['getMe', ...STANDING_ROUTES]),
    // The zone in force on arrival gives everything else its date.
    lanes: ({ body }) => (body.timezone ? ['account', 'plan', 'check-ins'] : ['account']),
  },
  saveRoutine: {
    ...plain('saveRoutine', 'plan', STANDING_ROUTES),
    // When a target starts depends on the sessions before it. A pause does not, so it need not wait for a photo.
    lanes: ({ body }) => (body.only?.includes('sessionsPerWeek') ? ['plan', 'check-ins'] : ['plan']),
    correct: (request, answer) => lateRoutineCorrection(request, answer as RouteResponse<'saveRoutine'>),
  },
  // Places share the check-ins' lane, since each check-in is judged by the places saved before it.
  createPlace: plain('createPlace', 'check-ins', ['listPlaces']),
  updatePlace: plain('updatePlace', 'check-ins', ['listPlaces']),
  deletePlace: plain('deletePlace', 'check-ins', ['listPlaces']),
  switchTopic: plain('switchTopic', 'account', ['listMutedTopics']),
  bookHoliday: {
    ...plain('bookHoliday', 'plan', HOLIDAY_ROUTES),
    correct: (request, answer) => lateHolidayCorrection(request, answer as RouteResponse<'bookHoliday'>),
  },
  endHoliday: {
    lanes: () => ['plan'],
    retries: 1,
    invalidates: HOLIDAY_ROUTES,
    deliver: ({ params, span }, { token }) =>
      callApi('endHoliday', { params, query: { on: span.end } }, { token }),
  },
  deleteHoliday: plain('deleteHoliday', 'plan', HOLIDAY_ROUTES),
  requestSkip: plain('requestSkip', 'plan', SKIP_ROUTES),
  decideSkip: plain('decideSkip', 'decisions', SKIP_ROUTES),
  withdrawSkip: plain('withdrawSkip', 'plan', SKIP_ROUTES),
  sendTicket: plain('sendTicket', 'support', []),
  reportUser: plain('reportUser', 'support', []),
  sendMessage: {
    ...IN_CHAT,
    deliver: ({ body }, { token }) => emitEvent('message:send', { body }, token),
  },
  addReaction: {
    ...ON_MESSAGE,
    deliver: ({ body }, { token }) => emitEvent('reaction:add', { body }, token),
  },
  removeReaction: {
    ...ON_MESSAGE,
    deliver: ({ body }, { token }) => emitEvent('reaction:remove', { body }, token),
  },
  createCheckIn: {
    lanes: () => ['check-ins'],
    retries: 3,
    invalidates: ['listCheckIns', ...STANDING_ROUTES, ...PROGRESS_ROUTES],
    deliver: (request, { token, amend }) => deliverCheckIn(request, token, amend),
    correct: (request, answer) => correctionOf(request, answer as RouteResponse<'createCheckIn'>),
    release: ({ body }) => discardPhoto(body.id),
  },
};
