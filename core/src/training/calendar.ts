import type { CalendarDay } from '../contract/training';
import type { Week } from './weeks';

export function calendarDaysOf({ days, outcome }: Week): CalendarDay[] {
  return days.map((day) => ({ ...day, weekQualified: outcome === 'qualified' }));
}
