/** "New York" for America/New_York. */
export function cityOf(zoneName: string): string {
  return zoneName.slice(zoneName.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

export const SWITCHING_ZONE = {
  verb: 'Switch',
  whenHarmless: 'Switching costs nothing once this week counts, or from Monday.',
};

export function zoneSaved(zoneName: string): string {
  return `Time zone set to ${cityOf(zoneName)}`;
}
