import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import type { RouteRequest, SignedIn } from '@fitness/core';
import { callApi } from '@/lib/api/client';
import { beginSession } from '@/lib/session/lifecycle';

type SignInRoute = 'signInWithCode' | 'signInAsDemo' | 'signInWithProvider';

/** Stays pending until the session is stored, and is never retried: a code works once. */
export function useSignIn<Name extends SignInRoute>(
  name: Name,
): UseMutationResult<void, Error, RouteRequest<Name>> {
  return useMutation({
    mutationFn: async (request: RouteRequest<Name>) =>
      beginSession((await callApi(name, request)) as SignedIn),
    retry: false,
  });
}
