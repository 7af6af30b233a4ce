import { z } from 'zod';
import { type Week, daySchema } from './weeks';

export const calendarDaySchema = daySchema.extend({ weekQualified: z.boolean() });
export type CalendarDay = z.infer<typeof calendarDaySchema>;

export function calendarDaysOf({ days, outcome }: Week): CalendarDay[] {
  return days.map((day) => ({ ...day, weekQualified: outcome === 'qualified' }));
}
