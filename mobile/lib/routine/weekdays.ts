/** Monday first. `day` is the routine's number for it. */
export const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'].map(
  (name, index) => ({ day: (index + 1) % 7, name, short: name.slice(0, 3) }),
);

/** "Mon, Wed, Fri". */
export function listDays(trainingDays: number[]): string {
  const picked = WEEKDAYS.filter(({ day }) => trainingDays.includes(day));
  return picked.length === WEEKDAYS.length ? 'Every day' : picked.map(({ short }) => short).join(', ');
}
