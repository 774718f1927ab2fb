import { isTaskOverdue } from '@/src/lib/model/dueDates';

import { useMyTasks } from './useMyTasks';
import { useToday } from './useToday';

export function useOverdueTaskCount(): number {
  const { tasks = [] } = useMyTasks({ isPolling: false });
  const today = useToday();
  return tasks.filter((task) => isTaskOverdue(task, today)).length;
}
