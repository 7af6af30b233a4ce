const CHECK_INS_PER_PERSON = 2;
const SMALLEST_GOAL = 3;

/** People who signed up or trained within this many weeks make up the community. */
export const ACTIVE_WITHIN_WEEKS = 4;

export function challengeGoalFor(activePeople: number): number {
  return Math.max(SMALLEST_GOAL, activePeople * CHECK_INS_PER_PERSON);
}

/**
 * The first goal that a growing community reached, which later arrivals do not raise. Takes the times at which
 * its people arrived and the week's check-ins were received, both in order.
 */
export function reachedGoalOf(arrivalsMs: number[], checkInsMs: number[]): number | undefined {
  let people = 0;
  for (const [index, receivedAtMs] of checkInsMs.entries()) {
    while ((arrivalsMs[people] ?? Infinity) <= receivedAtMs) people++;
    const goal = challengeGoalFor(people);
    if (index + 1 >= goal) return goal;
  }
  return undefined;
}
