import { playHaptic } from '@/src/lib/device/haptics';
import { reportError } from '@/src/lib/errorReporting';
import { useSyncEngine } from '@/src/lib/mapSync/syncContext';
import type { MyTask } from '@/src/lib/model/api/tasks';
import { updateRecordPatch } from '@/src/lib/model/patch';
import { showToast } from '@/src/lib/overlays/toasts';

/** Ticks or unticks a task through its map's queue, without loading the map. */
export function useTaskToggle(): (task: MyTask) => void {
  const engine = useSyncEngine();

  function setDone(task: MyTask, done: boolean): void {
    engine.submitPatches(task.mapId, [updateRecordPatch('tasks', task.topicId, { done })]).catch(reportError);
  }

  return (task) => {
    setDone(task, !task.done);
    if (!task.done) playHaptic('success');
    // The row moves to another group, which can be off screen.
    showToast(task.done ? 'Task reopened' : 'Task done', {
      action: { label: 'Undo', onPress: () => setDone(task, task.done) },
    });
  };
}
