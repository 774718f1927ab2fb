import type { ReactElement } from 'react';

import { AppText } from '@/src/components/AppText';
import { Avatar } from '@/src/components/Avatar';
import { Card } from '@/src/components/Card';
import { Icon } from '@/src/components/Icon';
import { ListRow } from '@/src/components/ListRow';
import { Section } from '@/src/components/Section';
import { useAssignees } from '@/src/lib/tasks/useAssignees';

interface AssigneeFieldProps {
  assigneeId: string | null;
  onChange: (assigneeId: string | null) => void;
}

/** Pressing the current assignee unassigns the task. */
export function AssigneeField({ assigneeId, onChange }: AssigneeFieldProps): ReactElement {
  const assignees = useAssignees();
  return (
    <Section title="Assignee">
      <Card>
        {assignees.map(({ userId, name, label, color }) => {
          const isSelected = userId === assigneeId;
          return (
            <ListRow
              key={userId}
              role="radio"
              aria-checked={isSelected}
              title={label}
              leading={<Avatar name={name} color={color} />}
              trailing={isSelected && <Icon name="checkmark" tone="accent" />}
              onPress={() => onChange(isSelected ? null : userId)}
            />
          );
        })}
      </Card>
      {assigneeId === null && (
        <AppText variant="caption" tone="secondary">
          No one has this task. Pick someone and it shows in their My Tasks.
        </AppText>
      )}
    </Section>
  );
}
