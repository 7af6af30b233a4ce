import type { Partner } from '@fitness/core';
import { type OfflineWrite, useOfflineWrite } from '@/lib/hooks/api/useOfflineWrite';

export function useRequestSkip(partners: Partner[]): OfflineWrite<'requestSkip'> {
  const nameOf = (id: string): string =>
    partners.find(({ userId }) => userId === id)?.displayName ?? 'your partner';
  return useOfflineWrite('requestSkip', {
    confirmation: ({ body }) => `You asked ${nameOf(body.partnerId)}`,
  });
}

export function useDecideSkip(): OfflineWrite<'decideSkip'> {
  return useOfflineWrite('decideSkip');
}

export function useWithdrawSkip(): OfflineWrite<'withdrawSkip'> {
  return useOfflineWrite('withdrawSkip');
}
