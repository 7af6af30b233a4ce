import type { Handlers } from '../platform/http/handlers';
import type { Job } from '../platform/jobs';
import { forgetAttemptsJob } from '../platform/rate-limits';
import { accountHandlers } from './account/routes';
import { checkInHandlers } from './check-ins/routes';
import { erasePhotoJob, sweepUploadsJob } from './photos/photos';
import { photoHandlers } from './photos/routes';
import { placeHandlers } from './places/routes';
import { trainingHandlers } from './training/routes';

export const handlers: Handlers = {
  ...accountHandlers,
  ...trainingHandlers,
  ...placeHandlers,
  ...photoHandlers,
  ...checkInHandlers,
};

export const jobs: Job[] = [forgetAttemptsJob, sweepUploadsJob, erasePhotoJob];
