import type { Readable } from 'node:stream';
import type { ParsedRouteRequest, RouteName, RouteResponse, Routes } from '@fitness/core';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../services';

export interface Caller {
  userId: string;
  tokenHash: string;
}

/** Resolves a bearer token, or refuses it. `isInFront` says that its user has the app open. */
export type Authenticate = (services: Services, token: string, isInFront?: boolean) => Promise<Caller>;

/** A file. One with an `etag` never changes, and is read only if the client does not already hold it. */
export interface Download {
  etag?: string;
  read(): Promise<Buffer | Readable>;
}

/** Brings an uploaded file into memory. It works until the handler has answered. */
export type ReadUpload = () => Promise<Buffer>;

type Incoming<Name extends RouteName> = ParsedRouteRequest<Name> &
  (Routes[Name] extends { public: true } ? { ip: string } : Caller) &
  (Routes[Name] extends { upload: string } ? { readUpload: ReadUpload } : unknown);

type Answer<Name extends RouteName> = Routes[Name] extends { download: string }
  ? Download
  : RouteResponse<Name>;

/** One function for each route of the contract, so that a route with no handler does not compile. */
export type Handlers = {
  [Name in RouteName]: (request: Incoming<Name>, services: Services) => Promise<Answer<Name>>;
};

export type AnyHandler = (request: object, services: Services) => Promise<unknown>;

/** What the features give to HTTP and to the sockets. */
export interface Api {
  handlers: Handlers;
  /** Routes that this server's settings turn off. They answer 404. */
  disabled: RouteName[];
  authenticate: Authenticate;
  /** Adds what is opened from outside the app, and so is not in the contract. */
  servePages(app: FastifyInstance, services: Services): Promise<void>;
  /** Refuses a user who is over their rate limit. */
  countRequest(userId: string): void;
}
