import type { RouteRequest } from '@fitness/core';
import { callApi } from '@/lib/api/client';
import { isRefusal } from '@/lib/api/errors';
import { type ApiQuery, useApiQuery } from '@/lib/hooks/api/useApiQuery';
import { type Write, useOnlineWrite } from '@/lib/hooks/api/useOnlineWrite';
import { invitationIn } from '@/lib/invites/pasted-links';
import { beginLogin } from '@/lib/login/lifecycle';
import { finishSignOuts } from '@/lib/login/revocation';
import { usePendingInvite } from '@/stores/pending-invite';
import { awaitCode, useSignInSteps } from '@/stores/sign-in-steps';

type SignInRoute = 'signInWithCode' | 'signInAsDemo' | 'signInWithProvider';

async function signIn(name: SignInRoute, { body }: RouteRequest<SignInRoute>): Promise<void> {
  // A demo's token is the same at every sign-in, so a late revocation would end the new login.
  await finishSignOuts();
  const invitation = invitationIn(usePendingInvite.getState().path ?? '');
  await beginLogin(await callApi(name, { body: { ...body, ...invitation } }));
}

/** Stays pending until the login is stored, and is never retried: a code works once. */
export function useSignIn<Name extends SignInRoute>(name: Name): Write<RouteRequest<Name>> {
  return useOnlineWrite((request) => signIn(name, request as RouteRequest<SignInRoute>), {
    retry: false,
    onError(error) {
      if (isRefusal(error) && error.code === 'invite-needed')
        useSignInSteps.setState({ needsInvitation: true });
    },
  });
}

export function useSignInMethods(): ApiQuery<'getSignInMethods'> {
  return useApiQuery('getSignInMethods', {});
}

/** Never retried: a lost answer would mean a second mail. */
export function useRequestSignInCode(): Write<{ email: string }> {
  return useOnlineWrite(
    async (body) => awaitCode({ ...body, ...(await callApi('requestSignInCode', { body })) }),
    { retry: false },
  );
}
