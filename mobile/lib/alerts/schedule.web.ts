import type { LocalAlert } from '@fitness/core';

// A browser cannot schedule a notification.

export async function setAlerts(_group: string, _wanted: readonly LocalAlert[]): Promise<void> {}

export async function dueTimesOf(_group: string, _idPrefix: string): Promise<number[]> {
  return [];
}

export async function raiseAlert(
  _alert: Omit<LocalAlert, 'id' | 'atMs'>,
  _identifier?: string,
): Promise<void> {}

export async function reapplyAlerts(): Promise<void> {}

export async function cancelAllAlerts(): Promise<void> {}

export async function askForAlerts(): Promise<void> {}
