import type { DateString } from '@fitness/core';
import { router } from 'expo-router';

export interface SkipFormStart {
  date?: DateString;
  partnerId?: string;
  reason?: string;
}

export function openSkipForm(start: SkipFormStart, how: 'push' | 'replace' = 'push'): void {
  router[how]({ pathname: '/skips/new', params: { ...start } });
}
