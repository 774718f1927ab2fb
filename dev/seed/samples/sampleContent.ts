import type { BranchData, BranchTask, BranchTopic } from '@/src/lib/model/branchData';
import { addCalendarDays, toCalendarDate } from '@/src/lib/model/dueDates';

type SampleConnection = [fromText: string, toText: string, label: string];

/** Connections and slides refer to topics by their text. */
export function buildSampleContent(
  topics: BranchTopic[],
  { connections = [], slides = [] }: { connections?: SampleConnection[]; slides?: string[] },
): BranchData {
  const findTopicIndex = (text: string): number => {
    const index = topics.findIndex((topic) => topic.text === text);
    if (index < 0) throw new RangeError(`No sample topic has text="${text}"`);
    return index;
  };
  const slideIndexes = slides.map(findTopicIndex);
  return {
    topics: topics.map((topic, index) =>
      slideIndexes.includes(index) ? { ...topic, slideOrder: slideIndexes.indexOf(index) + 1 } : topic,
    ),
    connections: connections.map(([fromText, toText, label]) => ({
      fromIndex: findTopicIndex(fromText),
      toIndex: findTopicIndex(toText),
      label,
    })),
  };
}

export function buildTask(assigneeId: string, dueInDays: number, fields: BranchTask = {}): BranchTask {
  return { assigneeId, dueDate: addCalendarDays(toCalendarDate(new Date()), dueInDays), ...fields };
}
