import { deepStrictEqual, strictEqual } from 'node:assert';
import { randomUUID } from 'node:crypto';
import { type IncomingMessage, request as httpRequest } from 'node:http';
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

const BOUNDARY = randomUUID();

function contentOf(
  { upload }: RouteSpec,
  { body, file }: UncheckedRequest,
): { type: string; bytes: Buffer<ArrayBuffer> } | undefined {
  if (upload && file) {
    const start = `--${BOUNDARY}\r\ncontent-disposition: form-data; name="${upload}"; filename="photo.jpg"\r\ncontent-type: image/jpeg\r\n\r\n`;
    return {
      type: `multipart/form-data; boundary=${BOUNDARY}`,
      bytes: Buffer.concat([Buffer.from(start), file, Buffer.from(`\r\n--${BOUNDARY}--\r\n`)]),
    };
  }
  return body === undefined
    ? undefined
    : { type: 'application/json', bytes: Buffer.from(JSON.stringify(body)) };
}

function answerOf(spec: RouteSpec, status: number, bytes: Buffer): unknown {
  if (status >= 300) {
    const { error } = refusalSchema.parse(JSON.parse(String(bytes)));
    throw new Refused(status, error.code, error.message);
  }
  if (spec.download) return bytes;
  if (!spec.response) return strictEqual(status, 204);

  const answer: unknown = JSON.parse(String(bytes));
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

  /** Throws `Refused` on any answer but a success. It avoids `fetch`, which costs more than most routes do. */
  async call<Name extends RouteName>(name: Name, ...[request]: Arguments<Name>): Promise<Output<Name>> {
    const { url, body, ...options } = this.encode(name, request);
    const response = await new Promise<IncomingMessage>((resolve, reject) =>
      httpRequest(url, options, resolve).on('error', reject).end(body),
    );
    const bytes = Buffer.concat(await response.toArray());
    return answerOf(routes[name], Number(response.statusCode), bytes) as Output<Name>;
  }

  /** The bare exchange, for headers and for input that the types rule out. */
  send(name: RouteName, request?: UncheckedRequest): Promise<Response> {
    const { url, ...options } = this.encode(name, request);
    return fetch(url, options);
  }

  private encode(name: RouteName, request: UncheckedRequest = {}) {
    const spec: RouteSpec = routes[name];
    const content = contentOf(spec, request);
    return {
      url: this.host.url + urlOf(spec, request),
      method: spec.method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(content && { 'content-type': content.type, 'content-length': String(content.bytes.length) }),
        ...request.headers,
      },
      body: content?.bytes,
    };
  }
}
