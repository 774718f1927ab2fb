import { useState, type ReactElement } from 'react';

import { AppText } from '@/src/components/AppText';
import { Chip, ChipRow } from '@/src/components/Chip';
import { Section } from '@/src/components/Section';
import { addCalendarDays, formatFullDueDate, isTaskOverdue } from '@/src/lib/model/dueDates';
import type { Task } from '@/src/lib/model/records';
import { useToday } from '@/src/lib/tasks/useToday';

import { DatePicker } from './DatePicker';

interface DueDateFieldProps {
  task: Task;
  onChange: (dueDate: string | null) => void;
}

export function DueDateField({ task, onChange }: DueDateFieldProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = useToday();
  const tomorrow = addCalendarDays(today, 1);
  const { dueDate } = task;
  const hasOtherDate = dueDate !== null && dueDate !== today && dueDate !== tomorrow;

  function selectPreset(date: string | null): void {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <Section title="Due">
      <ChipRow>
        <Chip label="Today" selected={dueDate === today} onPress={() => selectPreset(today)} />
        <Chip label="Tomorrow" selected={dueDate === tomorrow} onPress={() => selectPreset(tomorrow)} />
        <Chip
          label={hasOtherDate ? formatFullDueDate(dueDate, today) : 'Pick date'}
          icon="calendar-outline"
          selected={hasOtherDate}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        />
        <Chip label="None" selected={dueDate === null} onPress={() => selectPreset(null)} />
      </ChipRow>
      {isPickerOpen && (
        <DatePicker initialDate={dueDate ?? today} onPick={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
      {isTaskOverdue(task, today) && (
        <AppText variant="label" tone="danger">
          Overdue
        </AppText>
      )}
    </Section>
  );
}
