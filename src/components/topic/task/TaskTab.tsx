import type { ReactElement } from 'react';

import { EmptyState } from '@/src/components/EmptyState';
import { useCanEdit, useDocumentValue, useEditor } from '@/src/lib/editor/editorContext';
import { addTask } from '@/src/lib/model/commands/tasks';

import { TabScrollView } from '../TabScrollView';
import { TaskForm } from './TaskForm';
import { TaskSummary } from './TaskSummary';

export function TaskTab({ topicId }: { topicId: string }): ReactElement {
  const editor = useEditor();
  const canEdit = useCanEdit();
  const task = useDocumentValue((document) => document.getTask(topicId));
  if (task)
    return <TabScrollView>{canEdit ? <TaskForm task={task} /> : <TaskSummary task={task} />}</TabScrollView>;
  return (
    <TabScrollView>
      {canEdit ? (
        <EmptyState
          headline="Make it a task"
          accentSuffix="a task"
          message="Give this idea a date, a priority and someone to do it."
          action={{
            label: 'Add task',
            onPress: () => editor.execute(addTask(editor.document, topicId, editor.userId)),
          }}
        />
      ) : (
        <EmptyState
          headline="No task yet"
          accentSuffix="yet"
          message="When an editor adds one, you can follow it here."
        />
      )}
    </TabScrollView>
  );
}
