import { LIMITS } from '@/constants/limits';

import type { BranchTask } from '../branchData';
import { calendarDateSchema } from '../dueDates';
import { ImportError } from '../import/importError';
import type { TaskPriority } from '../records';

export const BULLET_MARKER = /^[-*+•◦▪‣●○■–](?:\s+|$)/;
export const NUMBER_MARKER = /^\d{1,9}[.)](?:\s+|$)/;
export const HEADING_MARKER = /^(#{1,6})(?:\s+|$)/;
export const NOTE_MARKER = /^>(?: |$)/;
export const TASK_MARKER = /^\[([ xX])\](?:\s+|$)/;
/** A line that holds only "<address>" is a link of the topic above it. */
export const LINK_LINE = /^<((?:https?|mailto|tel):[^\s<>]+)>$/i;
/** "---", "* * *" and the like. */
export const HORIZONTAL_RULE = /^(?:- ?- ?-[- ]*|\* ?\* ?\*[* ]*|_{3,}|={3,})$/;

const TASK_SUFFIX =
  /(?:^| )\((?:due (\d{4}-\d\d-\d\d)|(?:due (\d{4}-\d\d-\d\d), )?(high|normal|low) priority)\)$/;
const PRIORITY_NAMES: Record<TaskPriority, string> = { 1: 'high', 2: 'normal', 3: 'low' };
const PRIORITIES_BY_NAME: Record<string, TaskPriority> = { high: 1, normal: 2, low: 3 };

/** One topic of an outline, with its text and note still in the outline's syntax. */
export interface OutlineItem {
  depth: number;
  text: string;
  noteLines: string[];
  links: string[];
}

/** Escapes make an item's source longer than the text and note that it holds, but not by this much. */
const MAX_ITEM_SOURCE_LENGTH = LIMITS.noteLength * 3;

/** Refuses an oversized item before time is spent on converting it. */
export function assertItemSize({ text, noteLines }: OutlineItem): void {
  const sourceLength = noteLines.reduce((length, line) => length + line.length, text.length);
  if (sourceLength > MAX_ITEM_SOURCE_LENGTH) throw new ImportError('noteTooLong');
}

export function matchListMarker(text: string): string | undefined {
  return (BULLET_MARKER.exec(text) ?? NUMBER_MARKER.exec(text))?.[0];
}

export function formatLinkLine(link: string): string {
  return `<${link.replace(/[\s<>]/g, encodeURIComponent)}>`;
}

export function formatNoteLine(line: string): string {
  return `> ${line}`.trimEnd();
}

/** Returns, for example, "[ ] Book the venue (due 2030-01-15, high priority)". */
export function formatTaskText(text: string, task: BranchTask | undefined): string {
  if (!task) return text;
  const { done, dueDate, priority = 2 } = task;
  // Text that itself ends like a suffix gets a real one after it, so that it is read back whole.
  const showsPriority = priority !== 2 || TASK_SUFFIX.test(text);
  const details = [dueDate && `due ${dueDate}`, showsPriority && `${PRIORITY_NAMES[priority]} priority`]
    .filter(Boolean)
    .join(', ');
  return [done ? '[x]' : '[ ]', text, details && `(${details})`].filter(Boolean).join(' ');
}

/** The inverse of formatTaskText. */
export function parseTaskText(source: string): { text: string; task?: BranchTask } {
  const marker = TASK_MARKER.exec(source);
  if (!marker) return { text: source };
  const text = source.slice(marker[0].length);
  const done = marker[1] !== ' ';
  const suffix = TASK_SUFFIX.exec(text);
  const dueDate = suffix?.[1] ?? suffix?.[2];
  if (!suffix || (dueDate && !calendarDateSchema.safeParse(dueDate).success)) return { text, task: { done } };
  return {
    text: text.slice(0, suffix.index),
    task: { done, dueDate, priority: PRIORITIES_BY_NAME[suffix[3] ?? 'normal'] },
  };
}
