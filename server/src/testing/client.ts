import { deepStrictEqual, strictEqual } from 'node:assert';
import {
  type RouteName,
  type RouteRequest,
  type RouteResponse,
  type RouteSpec,
  type Routes,
  refusalSchema,
  routes,
  urlOf,
} from '@fitness/core';

/** The server's "no", in the documented error format. */
export class Refused extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

type Input<Name extends RouteName> = RouteRequest<Name> &
  (Routes[Name] extends { upload: string } ? { file: Uint8Array } : unknown);
type Arguments<Name extends RouteName> = keyof Input<Name> extends never ? [] : [request: Input<Name>];
type Output<Name extends RouteName> = Routes[Name] extends { download: string }
  ? Buffer
  : RouteResponse<Name>;

export interface UncheckedRequest {
  params?: unknown;
  query?: unknown;
  body?: unknown;
  file?: Uint8Array;
  headers?: Record<string, string>;
}

function bodyOf({ upload }: RouteSpec, { body, file }: UncheckedRequest): FormData | Blob | undefined {
  if (upload && file) {
    const form = new FormData();
    form.set(upload, new Blob([new Uint8Array(file)], { type: 'image/jpeg' }), 'photo.jpg');
    return form;
  }
  return body === undefined ? undefined : new Blob([JSON.stringify(body)], { type: 'application/json' });
}

async function answerOf(spec: RouteSpec, response: Response): Promise<unknown> {
  if (!response.ok) {
    const { error } = refusalSchema.parse(await response.json());
    throw new Refused(response.status, error.code, error.message);
  }
  if (spec.download) return Buffer.from(await response.arrayBuffer());
  if (!spec.response) return strictEqual(response.status, 204);

  const answer: unknown = await response.json();
  // Parsing drops unknown fields, so this fails when an answer holds anything that the contract does not.
  deepStrictEqual(answer, spec.response.parse(answer));
  return answer;
}

/** Calls the API over HTTP, and holds every answer to the contract. */
export class Client {
  constructor(
    private readonly host: { readonly url: string },
    readonly token?: string,
  ) {}

  /** Throws `Refused` on any answer but a success. */
  async call<Name extends RouteName>(name: Name, ...[request]: Arguments<Name>): Promise<Output<Name>> {
    return (await answerOf(routes[name], await this.send(name, request))) as Output<Name>;
  }

  /** The bare exchange, for headers and for input that the types rule out. */
  send(name: RouteName, request: UncheckedRequest = {}): Promise<Response> {
    const spec: RouteSpec = routes[name];
    return fetch(this.host.url + urlOf(spec, request), {
      method: spec.method,
      headers: { ...(this.token && { authorization: `Bearer ${this.token}` }), ...request.headers },
      body: bodyOf(spec, request),
    });
  }
}
