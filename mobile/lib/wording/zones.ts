import { cityOf } from '@/lib/zones';

export const SWITCHING_ZONE = {
  verb: 'Switch',
  whenHarmless: 'Switching costs nothing once this week counts, or from Monday.',
};

export function zoneSaved(zoneName: string): string {
  return `Time zone set to ${cityOf(zoneName)}`;
}
