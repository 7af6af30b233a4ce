import { accountRoutes } from './account';
import { chatRoutes } from './chats';
import { checkInRoutes } from './check-ins';
import { contactRoutes } from './contacts';
import { groupRoutes } from './groups';
import { holidayRoutes } from './holidays';
import { notificationRoutes } from './notifications';
import { partnerRoutes } from './partners';
import { progressRoutes } from './progress';
import type { ParsedRequestOf, RequestOf, ResponseOf } from './route';
import { skipRoutes } from './skips';
import { supportRoutes } from './support';
import { trainingRoutes } from './training';

/** The whole HTTP API. The server validates and documents with it, and the app's client is typed by it. */
export const routes = {
  ...accountRoutes,
  ...trainingRoutes,
  ...checkInRoutes,
  ...partnerRoutes,
  ...chatRoutes,
  ...skipRoutes,
  ...groupRoutes,
  ...holidayRoutes,
  ...progressRoutes,
  ...contactRoutes,
  ...supportRoutes,
  ...notificationRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
export type RouteRequest<Name extends RouteName> = RequestOf<Routes[Name]>;
export type ParsedRouteRequest<Name extends RouteName> = ParsedRequestOf<Routes[Name]>;
export type RouteResponse<Name extends RouteName> = ResponseOf<Routes[Name]>;
