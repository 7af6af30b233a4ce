import {
  type CheckIn,
  type CheckInInput,
  type Facts,
  type RouteRequest,
  SEND_WINDOW_MS,
} from '@fitness/core';

export type HolidaySpan = Facts['holidays'][number];

export interface QueuedCheckIn {
  /** Its photo is stored under the check-in's id. `photoKey` is filled in once that is uploaded. */
  body: Omit<CheckInInput, 'photoKey'> & { photoKey?: string };
  /** What the app worked out, to show until the server has decided. */
  expected: CheckIn;
  /** The clock's correction when it was stamped. */
  skewMs?: number;
}

/** On the server's clock. */
export function sendDeadlineMs({ body }: QueuedCheckIn): number {
  return Date.parse(body.capturedAt) + SEND_WINDOW_MS;
}

type HolidayChange = 'endHoliday' | 'deleteHoliday';

export type PlainKind =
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
} & {
  createCheckIn: QueuedCheckIn;
  /** With a new zone's offset, so that it applies before the server has answered. */
  updateMe: { offsetMinutes?: number };
};

export type WriteKind = keyof WriteRequests;

/** A write, whether or not it has been queued. */
export type Change<Kind extends WriteKind = WriteKind> = {
  [Each in Kind]: { kind: Each; request: WriteRequests[Each] };
}[Kind];
