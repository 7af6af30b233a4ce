export const MEDAL_CODES = ['first-check-in', 'streak-4', 'streak-12', 'streak-26', 'check-ins-50'] as const;
export type MedalCode = (typeof MEDAL_CODES)[number];

export interface Achievements {
  /** Counted ones. */
  checkIns: number;
  bestStreak: number;
}

interface MedalRule {
  name: string;
  criterion: string;
  measure: keyof Achievements;
  goal: number;
}

export const MEDALS: Record<MedalCode, MedalRule> = {
  'first-check-in': {
    name: 'First step',
    criterion: 'Your first counted check-in',
    measure: 'checkIns',
    goal: 1,
  },
  'streak-4': { name: 'One month', criterion: 'A 4-week streak', measure: 'bestStreak', goal: 4 },
  'streak-12': { name: 'One season', criterion: 'A 12-week streak', measure: 'bestStreak', goal: 12 },
  'streak-26': { name: 'Half a year', criterion: 'A 26-week streak', measure: 'bestStreak', goal: 26 },
  'check-ins-50': { name: 'Regular', criterion: '50 counted check-ins', measure: 'checkIns', goal: 50 },
};

export function medalsFor(achievements: Achievements): MedalCode[] {
  return MEDAL_CODES.filter((code) => achievements[MEDALS[code].measure] >= MEDALS[code].goal);
}

/** The title of its notification, by which the app also knows which medal to present. */
export function medalTitle(code: MedalCode): string {
  return `New medal: ${MEDALS[code].name}`;
}
