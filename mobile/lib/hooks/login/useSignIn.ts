import type { RouteRequest, RouteResponse, SignedIn } from '@fitness/core';
import { callApi } from '@/lib/api/client';
import { type ApiQuery, useApiQuery } from '@/lib/hooks/api/useApiQuery';
import { type Write, useOnlineWrite } from '@/lib/hooks/api/useOnlineWrite';
import { beginLogin } from '@/lib/login/lifecycle';

type SignInRoute = 'signInWithCode' | 'signInAsDemo' | 'signInWithProvider';

/** Stays pending until the login is stored, and is never retried: a code works once. */
export function useSignIn<Name extends SignInRoute>(name: Name): Write<RouteRequest<Name>> {
  return useOnlineWrite(async (request) => beginLogin((await callApi(name, request)) as SignedIn), {
    retry: false,
  });
}

export function useSignInMethods(): ApiQuery<'getSignInMethods'> {
  return useApiQuery('getSignInMethods', {});
}

export function useRequestSignInCode(): Write<{ email: string }, RouteResponse<'requestSignInCode'>> {
  return useOnlineWrite((body) => callApi('requestSignInCode', { body }));
}
