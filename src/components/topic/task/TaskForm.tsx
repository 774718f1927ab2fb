import type { ReactElement } from 'react';

import { colors } from '@/constants/tokens';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { Chip, ChipRow } from '@/src/components/Chip';
import { ListRow } from '@/src/components/ListRow';
import { Section } from '@/src/components/Section';
import { TaskCheckmark } from '@/src/components/tasks/TaskCheckmark';
import { playHaptic } from '@/src/lib/device/haptics';
import { useEditor } from '@/src/lib/editor/editorContext';
import { removeTask, updateTask, type TaskFields } from '@/src/lib/model/commands/tasks';
import type { Task } from '@/src/lib/model/records';
import { PRIORITY_LABELS, TASK_PRIORITIES } from '@/src/lib/model/taskPriority';

import { AssigneeField } from './AssigneeField';
import { DueDateField } from './DueDateField';

const PRIORITY_COLORS = { 1: colors.danger, 2: colors.warning, 3: colors.info };

export function TaskForm({ task }: { task: Task }): ReactElement {
  const editor = useEditor();

  function saveFields(fields: TaskFields): void {
    editor.execute(updateTask(editor.document, task.id, fields));
    if (fields.done) playHaptic('success');
  }

  function removeWithUndo(): void {
    if (editor.execute(removeTask(editor.document, task.id))) editor.showUndoToast('Task removed');
  }

  return (
    <>
      <Card>
        <ListRow
          role="checkbox"
          aria-checked={task.done}
          title={task.done ? 'Done' : 'Mark as done'}
          leading={<TaskCheckmark done={task.done} />}
          onPress={() => saveFields({ done: !task.done })}
        />
      </Card>
      <DueDateField task={task} onChange={(dueDate) => saveFields({ dueDate })} />
      <Section title="Priority">
        <ChipRow>
          {TASK_PRIORITIES.map((priority) => (
            <Chip
              key={priority}
              label={PRIORITY_LABELS[priority]}
              icon="flag"
              iconColor={PRIORITY_COLORS[priority]}
              selected={task.priority === priority}
              onPress={() => saveFields({ priority })}
            />
          ))}
        </ChipRow>
      </Section>
      <AssigneeField assigneeId={task.assigneeId} onChange={(assigneeId) => saveFields({ assigneeId })} />
      <Button label="Remove task" variant="dangerLink" size="compact" onPress={removeWithUndo} />
    </>
  );
}
