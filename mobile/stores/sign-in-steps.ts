import { LONG_CODE, MINUTE_MS, type RouteResponse } from '@fitness/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type SentCode = { email: string } & RouteResponse<'requestSignInCode'>;

interface SignInSteps {
  sent: SentCode | null;
  sentAtMs: number;
  /** The server has refused a new account without an invitation. */
  needsInvitation: boolean;
}

const NOT_STARTED: SignInSteps = { sent: null, sentAtMs: 0, needsInvitation: false };

/** How far a sign-in has come. It is stored, since a phone may close the app while its user reads the mail. */
export const useSignInSteps = create(
  persist(() => NOT_STARTED, {
    name: 'sign-in-steps',
    storage: createJSONStorage(() => AsyncStorage),
    merge(stored, current) {
      const steps = stored as SignInSteps | undefined;
      return steps && Date.now() - steps.sentAtMs < LONG_CODE.minutes * MINUTE_MS ? steps : current;
    },
  }),
);

export function awaitCode(sent: SentCode): void {
  useSignInSteps.setState({ sent, sentAtMs: Date.now() });
}

export function resetSignInSteps(): void {
  useSignInSteps.setState(NOT_STARTED);
}
