import type { TaskPriority } from './records';

export const TASK_PRIORITIES: readonly TaskPriority[] = [1, 2, 3];

export const PRIORITY_LABELS: Record<TaskPriority, string> = { 1: 'High', 2: 'Normal', 3: 'Low' };
