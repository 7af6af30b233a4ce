const CHECK_INS_PER_PERSON = 2;
const SMALLEST_GOAL = 3;

/** People who signed up or trained within this many weeks make up the community. */
export const ACTIVE_WITHIN_WEEKS = 4;

export function challengeGoalFor(activePeople: number): number {
  return Math.max(SMALLEST_GOAL, activePeople * CHECK_INS_PER_PERSON);
}
