import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import type { Task } from './records';

/** "YYYY-MM-DD" with no time zone, so that every reader sees the same date. String order is date order. */
export const calendarDateSchema = z.iso.date();

const RELATIVE_DAY_LABELS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
/** Formatting a date costs ten times as much as laying out its topic, and tasks share few dates. */
const dueDateLabelCache = new Map<string, string>();

/** The calendar date of `date` in the device's time zone. */
export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** The start of `calendarDate` in the device's time zone. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

export function addCalendarDays(calendarDate: string, dayCount: number): string {
  return toCalendarDate(addDays(parseCalendarDate(calendarDate), dayCount));
}

export function isTaskOverdue(task: Pick<Task, 'done' | 'dueDate'>, today: string): boolean {
  return !task.done && task.dueDate !== null && task.dueDate < today;
}

/** "15 Jan", with the year when it differs from the year of `today`. */
export function formatDayAndMonth(date: Date | number, today: Date | number): string {
  return format(date, isSameYear(date, today) ? 'd MMM' : 'd MMM yyyy');
}

function createDueDateLabel(dueDate: string, today: string): string {
  const date = parseCalendarDate(dueDate);
  const dayOffset = differenceInCalendarDays(date, parseCalendarDate(today));
  if (dayOffset > 1 && dayOffset < daysInWeek) return format(date, 'EEE');
  return RELATIVE_DAY_LABELS[dayOffset] ?? formatDayAndMonth(date, parseCalendarDate(today));
}

/** The shortest unambiguous label: "Today", "Fri" within the coming week, otherwise "15 Jan". */
export function formatDueDate(dueDate: string | null, today: string): string {
  if (dueDate === null) return 'No date';
  const cacheKey = `${dueDate}/${today}`;
  const label = dueDateLabelCache.get(cacheKey) ?? createDueDateLabel(dueDate, today);
  dueDateLabelCache.set(cacheKey, label);
  return label;
}

/** "Fri 15 Jan". */
export function formatFullDueDate(dueDate: string, today: string): string {
  const date = parseCalendarDate(dueDate);
  return `${format(date, 'EEE')} ${formatDayAndMonth(date, parseCalendarDate(today))}`;
}
