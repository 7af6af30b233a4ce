import type { Handlers } from '../platform/http/handlers';
import type { Job } from '../platform/jobs';
import { forgetAttemptsJob } from '../platform/rate-limits';
import { signOfLifeJob } from '../platform/uptime';
import { emptyLogJob } from '../platform/write-ahead-log';
import { absenceLinesJob } from './absences/lines';
import { appleGrantJob } from './account/apple-grants';
import { expireLoginsJob } from './account/logins';
import { accountHandlers } from './account/routes';
import { dailyReviewJob } from './at-risk/daily-review';
import { blockHandlers } from './blocks/routes';
import { challengeHandlers } from './challenge/routes';
import { chatHandlers } from './chats/routes';
import { checkInHandlers } from './check-ins/routes';
import { contactHandlers } from './contacts/routes';
import { groupHandlers } from './groups/routes';
import { holidayHandlers } from './holidays/routes';
import { sweepInvitesJob } from './invites/invites';
import { inviteHandlers } from './invites/routes';
import { finaliseWeeksJob } from './leaderboard/finals';
import { leaderboardHandlers } from './leaderboard/routes';
import { reminderMailJob } from './mail/reminders';
import { medalHandlers } from './medals/routes';
import { notificationHandlers } from './notifications/routes';
import { offerHandlers } from './offers/routes';
import { partnerHandlers } from './partners/routes';
import { erasePhotoJob } from './photos/files';
import { sweepUploadsJob } from './photos/uploads';
import { photoHandlers } from './photos/routes';
import { placeHandlers } from './places/routes';
import { skipJobs } from './skips/follow-ups';
import { skipHandlers } from './skips/routes';
import { supportHandlers } from './support/routes';
import { trainingHandlers } from './training/routes';
import { wrapHandlers } from './wraps/routes';
import { weeklyReviewJob } from './wraps/weekly-review';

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
  ...blockHandlers,
  ...challengeHandlers,
  ...contactHandlers,
  ...holidayHandlers,
  ...medalHandlers,
  ...offerHandlers,
  ...supportHandlers,
  ...wrapHandlers,
};

export const jobs: Job[] = [
  forgetAttemptsJob,
  expireLoginsJob,
  signOfLifeJob,
  emptyLogJob,
  sweepUploadsJob,
  sweepInvitesJob,
  erasePhotoJob,
  appleGrantJob,
  dailyReviewJob,
  weeklyReviewJob,
  reminderMailJob,
  finaliseWeeksJob,
  absenceLinesJob,
  ...skipJobs,
];
