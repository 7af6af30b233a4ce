import type { Handlers } from '../platform/http/handlers';
import type { Job } from '../platform/jobs';
import { forgetAttemptsJob } from '../platform/rate-limits';
import { accountHandlers } from './account/routes';
import { dailyReviewJob } from './at-risk/daily-review';
import { chatHandlers } from './chats/routes';
import { checkInHandlers } from './check-ins/routes';
import { groupHandlers } from './groups/routes';
import { inviteHandlers } from './invites/routes';
import { finaliseWeeksJob } from './leaderboard/finals';
import { leaderboardHandlers } from './leaderboard/routes';
import { notificationHandlers } from './notifications/routes';
import { partnerHandlers } from './partners/routes';
import { erasePhotoJob, sweepUploadsJob } from './photos/photos';
import { photoHandlers } from './photos/routes';
import { placeHandlers } from './places/routes';
import { skipJobs } from './skips/follow-ups';
import { skipHandlers } from './skips/routes';
import { trainingHandlers } from './training/routes';

export const handlers: Handlers = {
  ...accountHandlers,
  ...trainingHandlers,
  ...placeHandlers,
  ...photoHandlers,
  ...checkInHandlers,
  ...partnerHandlers,
  ...inviteHandlers,
  ...chatHandlers,
  ...skipHandlers,
  ...groupHandlers,
  ...leaderboardHandlers,
  ...notificationHandlers,
};

export const jobs: Job[] = [
  forgetAttemptsJob,
  sweepUploadsJob,
  erasePhotoJob,
  dailyReviewJob,
  finaliseWeeksJob,
  ...skipJobs,
];
