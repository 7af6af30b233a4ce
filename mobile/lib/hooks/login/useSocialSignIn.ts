import { useMutation } from '@tanstack/react-query';
import { ApiError } from '@/lib/api/errors';
import { HAS_APPLE_SIGN_IN, askApple } from '@/lib/social-sign-in/apple';
import type { Credentials } from '@/lib/social-sign-in/credentials';
import { askGoogle, google } from '@/lib/social-sign-in/google';
import { useSignIn, useSignInMethods } from './useSignIn';

type Provider = Credentials['provider'];

const PROVIDERS = {
  apple: { name: 'Apple', isInBuild: HAS_APPLE_SIGN_IN, ask: askApple },
  google: { name: 'Google', isInBuild: google !== undefined, ask: askGoogle },
};

interface SocialSignIn {
  /** Those that both the server and this build are set up for. */
  offered: Provider[];
  isPending: boolean;
  problem: string | undefined;
  start(provider: Provider): void;
}

function problemOf(error: Error, provider: Provider): string {
  if (error instanceof ApiError) return error.message;
  return `Signing in with ${PROVIDERS[provider].name} did not work. Try again, or use your e-mail address.`;
}

export function useSocialSignIn(): SocialSignIn {
  const onServer = useSignInMethods().data?.providers ?? [];
  const signIn = useSignIn('signInWithProvider');
  const attempt = useMutation({
    async mutationFn(provider: Provider) {
      const body = await PROVIDERS[provider].ask();
      if (body) await signIn.mutateAsync({ body });
    },
    retry: false,
  });
  return {
    offered: onServer.filter((provider) => PROVIDERS[provider].isInBuild),
    isPending: attempt.isPending,
    problem: attempt.isError ? problemOf(attempt.error, attempt.variables) : undefined,
    start(provider) {
      if (!attempt.isPending) attempt.mutate(provider);
    },
  };
}
