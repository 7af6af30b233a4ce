import { z } from 'zod';
import { PLACE_RADIUS_M } from '../check-ins/places';
import { MAX_ACCURACY_M, VERDICTS } from '../check-ins/verdict';
import { vacancySchema } from '../check-ins/withdrawal';
import { personSchema } from '../social/member';
import { tidyName } from '../text/invisible';
import {
  byId,
  coordinateFields,
  idField,
  instantField,
  integerBetween,
  nameField,
  numberBetween,
  optionalText,
} from './fields';
import { LIMITS } from './limits';
import type { RouteTable } from './route';
import { dateRangeQuery } from './training';

export const placeInput = z.object({
  id: idField,
  name: nameField,
  ...coordinateFields,
  radiusM: integerBetween('The radius in metres', PLACE_RADIUS_M.min, PLACE_RADIUS_M.max).default(
    PLACE_RADIUS_M.default,
  ),
});
export type Place = z.infer<typeof placeInput>;

const photoKeyField = z.guid('That is not a photo key. Upload the photo first.').toLowerCase();

export const captionField = optionalText('A caption', LIMITS.captionCharacters);

const checkInInput = z.object({
  id: idField,
  photoKey: photoKeyField,
  ...coordinateFields,
  accuracyM: numberBetween('GPS accuracy in metres', 0, MAX_ACCURACY_M),
  capturedAt: instantField,
  placeId: idField.nullish(),
  placeName: optionalText('A place name', LIMITS.areaNameCharacters, tidyName).nullish(),
  mocked: z.boolean('Mocked must be true or false.').optional(),
  fromBrowser: z.boolean().optional(),
  caption: captionField.nullish(),
});
export type CheckInInput = z.infer<typeof checkInInput>;

/** Safe to show to partners: it has no coordinates. */
export const checkInSchema = z.object({
  id: z.string(),
  userId: z.string(),
  date: z.string(),
  /** On its author's clock. */
  localTime: z.string(),
  capturedAt: z.string(),
  photoKey: z.string().nullable(),
  /** It goes when the photo does. */
  caption: z.string().nullable(),
  placeName: z.string(),
  /** False for an "unregistered place". */
  atSavedPlace: z.boolean(),
  verdict: z.enum(VERDICTS),
  /** On how many days its author had checked in at that saved place. Null at none, or if mocked or withdrawn. */
  visit: z.number().nullable(),
  newPlace: z.boolean(),
  sentLate: z.boolean(),
  fromBrowser: z.boolean(),
});
export type CheckIn = z.infer<typeof checkInSchema>;

/** How many of a week's counted check-ins stand out, in each way. */
export const marksSchema = z.object({
  questioned: z.number(),
  photosRemoved: z.number(),
  atNewPlace: z.number(),
  /** Made with no place saved, when a check-in counts anywhere. */
  unregistered: z.number(),
});
export type Marks = z.infer<typeof marksSchema>;

/** The check-in's card in my chat with its author, which takes my reactions to the story. */
const storyCardSchema = z.object({
  id: z.string(),
  chatId: z.string(),
  reactions: z.array(z.object({ emoji: z.string(), userId: z.string() })),
});
export type StoryCard = z.infer<typeof storyCardSchema>;

const storySchema = personSchema.extend({
  checkIns: z.array(checkInSchema.extend({ card: storyCardSchema })),
});
export type Story = z.infer<typeof storySchema>;

export const checkInRoutes = {
  listPlaces: {
    method: 'GET',
    path: '/places',
    summary: 'List my training places',
    response: z.object({ places: z.array(placeInput) }),
  },
  createPlace: { method: 'POST', path: '/places', summary: 'Save a training place', body: placeInput },
  updatePlace: {
    method: 'PUT',
    path: '/places/:id',
    summary: 'Rename, move or resize a place',
    params: byId,
    body: placeInput.omit({ id: true }),
  },
  deletePlace: { method: 'DELETE', path: '/places/:id', summary: 'Delete a place', params: byId },
  uploadPhoto: {
    method: 'POST',
    path: '/checkins/photo',
    summary: 'Upload the photo for a check-in',
    upload: 'photo',
    response: z.object({ photoKey: z.string() }),
  },
  getPhoto: {
    method: 'GET',
    path: '/photos/:photoKey',
    summary: 'Download a photo that I may see',
    params: z.object({ photoKey: photoKeyField }),
    query: z.object({ size: z.enum(['full', 'thumbnail']).default('full') }),
    download: 'image/jpeg',
  },
  createCheckIn: {
    method: 'POST',
    path: '/checkins',
    summary: 'Check in',
    body: checkInInput,
    response: z.object({
      id: z.string(),
      date: z.string(),
      verified: z.boolean(),
      counted: z.boolean(),
      verdict: z.enum(VERDICTS),
    }),
  },
  listCheckIns: {
    method: 'GET',
    path: '/checkins',
    summary: 'List my check-ins in a range of dates, oldest first',
    query: dateRangeQuery,
    response: z.object({ checkIns: z.array(checkInSchema) }),
  },
  previewWithdrawal: {
    method: 'GET',
    path: '/checkins/:id/withdrawal',
    summary: 'Read what could take the place of my check-in if I withdrew it',
    params: byId,
    /** Null for one that does not count. */
    response: z.object({ vacancy: vacancySchema.nullable() }),
  },
  withdrawCheckIn: {
    method: 'DELETE',
    path: '/checkins/:id',
    summary: 'Withdraw my check-in, until its week closes',
    params: byId,
  },
  removeCheckInPhoto: {
    method: 'DELETE',
    path: '/checkins/:id/photo',
    summary: "Remove a check-in's photo and caption, and keep the session",
    params: byId,
  },
  listStories: {
    method: 'GET',
    path: '/stories',
    summary: "List my partners' check-ins of the last 24 hours",
    response: z.object({ stories: z.array(storySchema) }),
  },
} as const satisfies RouteTable;
