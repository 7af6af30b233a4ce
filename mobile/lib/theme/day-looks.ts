import type { CalendarDay, DayState } from '@fitness/core';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import X from 'lucide-react-native/icons/x';
import type { Tone } from '@/lib/theme';

interface DayLook {
  glyph: LucideIcon;
  tone: Tone;
  surface: string;
}

/** What decides how a day is drawn. */
export type DayMark = Pick<CalendarDay, 'state'> & Partial<Pick<CalendarDay, 'weekQualified'>>;

const DAY_LOOKS: Record<DayState, DayLook> = {
  done: { glyph: Check, tone: 'onPrimary', surface: 'bg-primary' },
  excused: { glyph: ShieldCheck, tone: 'info', surface: 'bg-info-soft' },
  holiday: { glyph: TreePalm, tone: 'warning', surface: 'bg-warning-soft' },
  paused: { glyph: Pause, tone: 'muted', surface: 'bg-muted' },
  missed: { glyph: X, tone: 'destructive', surface: 'bg-destructive-soft' },
  upcoming: { glyph: Circle, tone: 'primary', surface: 'bg-primary-soft' },
  rest: { glyph: Minus, tone: 'muted', surface: 'bg-transparent' },
};

/** A missed day that cost nothing is muted. */
export function lookOf({ state, weekQualified }: DayMark): DayLook {
  const look = DAY_LOOKS[state];
  return state === 'missed' && weekQualified ? { ...look, tone: 'muted', surface: 'bg-muted' } : look;
}
