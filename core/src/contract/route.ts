import type { z } from 'zod';

export const API_PREFIX = '/api/v1';
/** On every answer, in milliseconds since 1970, so that the app can correct its own clock. */
export const SERVER_TIME_HEADER = 'x-server-time';
/** On a request that the app makes while it is not in front, which does not count as opening it. */
export const BACKGROUND_HEADER = 'x-background';

export interface RouteSpec {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** Needs no token. */
  public?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The name of the form field, for a route that takes a file in place of JSON. */
  upload?: string;
  /** The media type, for a route that answers with a file. */
  download?: string;
  /** Without this or `download`, the answer is 204. */
  response?: z.ZodType;
}

export type RouteTable = Record<string, RouteSpec>;

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type RequestOf<Spec extends RouteSpec> = { [Key in Part & keyof Spec]: z.input<Spec[Key]> };
/** What a handler receives, checked and cleaned. */
export type ParsedRequestOf<Spec extends RouteSpec> = { [Key in Part & keyof Spec]: z.output<Spec[Key]> };
export type ResponseOf<Spec extends RouteSpec> = Spec extends { response: infer Schema }
  ? z.output<Schema>
  : void;

type PathValues = Record<string, string | number | boolean | undefined>;

/** The route's path and query string, with every value escaped. */
export function urlOf({ path }: RouteSpec, { params, query }: { params?: unknown; query?: unknown }): string {
  const escape = (value: PathValues[string]): string => encodeURIComponent(String(value));
  const filled = path.replace(/:(\w+)/g, (_, name: string) => escape((params as PathValues)[name]));
  const pairs = Object.entries((query ?? {}) as PathValues)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${escape(value)}`);
  return API_PREFIX + filled + (pairs.length > 0 ? `?${pairs.join('&')}` : '');
}
