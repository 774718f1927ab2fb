import { calendarDateSchema, toCalendarDate } from '../dueDates';
import type { TaskPriority } from '../records';

/** Accepts epoch milliseconds, or text that starts with "YYYY-MM-DD". */
export function parseDueDate(value: unknown): string | undefined {
  if (typeof value === 'string') return calendarDateSchema.safeParse(value.slice(0, 10)).data;
  if (typeof value !== 'number' || Number.isNaN(new Date(value).getTime())) return undefined;
  return parseDueDate(toCalendarDate(new Date(value)));
}

/** Reads the number in "2", "priority-2" or "priority_02". Everything below the third rank is Low too. */
export function parsePriority(value: string | undefined): TaskPriority | undefined {
  const rank = Number(/\d+/.exec(value ?? '')?.[0] ?? 0);
  if (rank === 0) return undefined;
  return rank === 1 || rank === 2 ? rank : 3;
}
