import {
  BACKGROUND_HEADER,
  type RefusalBody,
  type RouteName,
  type RouteRequest,
  type RouteResponse,
  type RouteSpec,
  SECOND_MS,
  SERVER_TIME_HEADER,
  routes,
  urlOf,
} from '@fitness/core';
import { AppState } from 'react-native';
import { noteServerTime } from '@/stores/clock';
import { useConnection } from '@/stores/connection';
import { forgetToken, useLogin } from '@/stores/login';
import { SERVER_URL } from './address';
import { ApiError, unreachable } from './errors';

const TIMEOUT_MS = 10 * SECOND_MS;
const UPLOAD_TIMEOUT_MS = 60 * SECOND_MS;

interface CallOptions {
  /** For a queued write, which belongs to one account. Otherwise the current login's. */
  token?: string;
  /** For an upload route. */
  file?: Blob;
}

function requestInit(spec: RouteSpec, body: unknown, { token, file }: CallOptions): RequestInit {
  const headers: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};
  if (AppState.currentState === 'background') headers[BACKGROUND_HEADER] = '1';
  if (spec.upload && file) {
    const form = new FormData();
    form.append(spec.upload, file);
    return { method: spec.method, headers, body: form };
  }
  if (spec.method === 'GET') return { method: spec.method, headers };
  // Also with no body, which iOS may otherwise label as a form.
  return {
    method: spec.method,
    headers: { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
}

async function exchange(
  url: string,
  init: RequestInit,
  timeoutMs: number,
): Promise<{ status: number; answer: unknown }> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), timeoutMs);
  const sentAtMs = Date.now();
  try {
    const response = await fetch(url, { ...init, signal: abort.signal });
    const serverMs = Number(response.headers.get(SERVER_TIME_HEADER));
    // A hotel's sign-in page or a proxy's error page also answers, but without the server's time.
    if (!serverMs) throw unreachable();
    // An answer that waited while the app was suspended tells an old time.
    if (Date.now() - sentAtMs < TIMEOUT_MS) noteServerTime(serverMs);
    const answer: unknown = response.status === 204 ? undefined : await response.json();
    useConnection.setState({ serverAnswers: true });
    return { status: response.status, answer };
  } catch {
    useConnection.setState({ serverAnswers: false });
    throw unreachable();
  } finally {
    clearTimeout(timer);
  }
}

/** One attempt at one route of the contract. It throws only `ApiError`. */
export async function callApi<Name extends RouteName>(
  name: Name,
  request: RouteRequest<Name>,
  { token = useLogin.getState().login?.token, file }: CallOptions = {},
): Promise<RouteResponse<Name>> {
  const spec: RouteSpec = routes[name];
  const parts: { params?: unknown; query?: unknown; body?: unknown } = request;
  const { status, answer } = await exchange(
    SERVER_URL + urlOf(spec, parts),
    requestInit(spec, parts.body, { token, file }),
    spec.upload ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS,
  );
  if (status < 400) return answer as RouteResponse<Name>;
  if (status === 401 && token) forgetToken(token);
  throw new ApiError(status, (answer as RefusalBody).error);
}
