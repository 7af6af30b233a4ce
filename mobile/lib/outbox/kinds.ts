import type { RouteName, RouteRequest, RouteResponse } from '@fitness/core';
import { callApi } from '@/lib/api/client';
import type { HolidaySpan } from '@/lib/holidays';
import { HOLIDAY_ROUTES, PROGRESS_ROUTES, SKIP_ROUTES, STANDING_ROUTES } from '@/lib/query/outdated';
import { emitEvent } from '@/lib/realtime/socket';
import { type QueuedCheckIn, correctionOf, deliverCheckIn } from './check-in-delivery';
import { lateHolidayCorrection, lateRoutineCorrection } from './late-changes';
import { discardPhoto } from './photo-files';

type HolidayChange = 'endHoliday' | 'deleteHoliday';

type PlainKind =
  | 'updateMe'
  | 'saveRoutine'
  | 'createPlace'
  | 'updatePlace'
  | 'deletePlace'
  | 'requestSkip'
  | 'decideSkip'
  | 'withdrawSkip'
  | 'bookHoliday'
  | 'deleteHoliday'
  | 'sendTicket'
  | 'reportUser'
  | 'switchTopic';

type ChatKind = 'sendMessage' | 'addReaction' | 'removeReaction';

/** A reaction's body names no chat, and its lane needs one. */
type ChatWrite<Kind extends ChatKind> = RouteRequest<Kind> & { chatId: string };

/** What is stored for each kind of write. Released shapes must keep opening: they wait on users' phones. */
export type WriteRequests = { [Kind in PlainKind]: RouteRequest<Kind> } & {
  [Kind in ChatKind]: ChatWrite<Kind>;
} & {
  // The dates as an ending leaves them, or as they were deleted. The facts know holidays by date only.
  [Kind in HolidayChange]: Pick<RouteRequest<Kind>, 'params'> & { span: HolidaySpan };
} & { createCheckIn: QueuedCheckIn };
export type WriteKind = keyof WriteRequests;

interface Delivery<Request> {
  token: string;
  /** Stores progress, so that a later attempt starts from it. */
  amend(request: Request): Promise<void>;
}

export interface WritePolicy<Request> {
  /** Names it to the user when it is waiting or was refused. */
  title: string;
  /** Writes keep their order within a lane, and a stuck lane holds up no other. */
  lane(request: Request): string;
  retries: number;
  /** The routes whose answers it changes. */
  outdates: readonly RouteName[];
  deliver(request: Request, delivery: Delivery<Request>): Promise<unknown>;
  /** When the answer is not what the user was shown: the request put right, and what to tell them. */
  correct?(request: Request, answer: unknown): { request: Request; problem: string } | undefined;
  /** Frees what was stored beside it. */
  release?(request: Request): Promise<void>;
}

function plain<Kind extends PlainKind>(
  kind: Kind,
  title: string,
  lane: string,
  outdates: readonly RouteName[],
): WritePolicy<WriteRequests[Kind]> {
  return {
    title,
    lane: () => lane,
    retries: 1,
    outdates,
    deliver: (request, { token }) => callApi(kind, request as RouteRequest<Kind>, { token }),
  };
}

const IN_CHAT = {
  lane: ({ chatId }: { chatId: string }) => `chat:${chatId}`,
  retries: 3,
  outdates: ['listMessages'],
} as const;

export const WRITE_POLICIES: { [Kind in WriteKind]: WritePolicy<WriteRequests[Kind]> } = {
  updateMe: plain('updateMe', 'Profile change', 'account', ['getMe', ...STANDING_ROUTES]),
  saveRoutine: {
    ...plain('saveRoutine', 'Routine change', 'account', STANDING_ROUTES),
    correct: (request, answer) => lateRoutineCorrection(request, answer as RouteResponse<'saveRoutine'>),
  },
  // Places share the check-ins' lane, since each check-in is judged by the places saved before it.
  createPlace: plain('createPlace', 'New place', 'check-ins', ['listPlaces']),
  updatePlace: plain('updatePlace', 'Place change', 'check-ins', ['listPlaces']),
  deletePlace: plain('deletePlace', 'Place removal', 'check-ins', ['listPlaces']),
  switchTopic: plain('switchTopic', 'Notification switch', 'account', ['listMutedTopics']),
  bookHoliday: {
    ...plain('bookHoliday', 'Holiday', 'holidays', HOLIDAY_ROUTES),
    correct: (request, answer) => lateHolidayCorrection(request, answer as RouteResponse<'bookHoliday'>),
  },
  endHoliday: {
    title: 'Holiday change',
    lane: () => 'holidays',
    retries: 1,
    outdates: HOLIDAY_ROUTES,
    deliver: ({ params, span }, { token }) =>
      callApi('endHoliday', { params, query: { on: span.end } }, { token }),
  },
  deleteHoliday: plain('deleteHoliday', 'Holiday removal', 'holidays', HOLIDAY_ROUTES),
  requestSkip: plain('requestSkip', 'Skip request', 'skips', SKIP_ROUTES),
  decideSkip: plain('decideSkip', 'Skip decision', 'skips', SKIP_ROUTES),
  withdrawSkip: plain('withdrawSkip', 'Skip withdrawal', 'skips', SKIP_ROUTES),
  sendTicket: plain('sendTicket', 'Help message', 'support', []),
  reportUser: plain('reportUser', 'Report', 'support', []),
  sendMessage: {
    ...IN_CHAT,
    title: 'Message',
    deliver: ({ body }, { token }) => emitEvent('message:send', { body }, token),
  },
  addReaction: {
    ...IN_CHAT,
    title: 'Reaction',
    deliver: ({ body }, { token }) => emitEvent('reaction:add', { body }, token),
  },
  removeReaction: {
    ...IN_CHAT,
    title: 'Reaction removal',
    deliver: ({ body }, { token }) => emitEvent('reaction:remove', { body }, token),
  },
  createCheckIn: {
    title: 'Check-in',
    lane: () => 'check-ins',
    retries: 3,
    outdates: ['listCheckIns', ...STANDING_ROUTES, ...PROGRESS_ROUTES],
    deliver: (request, { token, amend }) => deliverCheckIn(request, token, amend),
    correct: (request, answer) => correctionOf(request, answer as RouteResponse<'createCheckIn'>),
    release: ({ body }) => discardPhoto(body.id),
  },
};
