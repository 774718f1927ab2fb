import { acceptCommand, type CommandResult } from '../commandResult';
import type { IdGenerator } from '../ids';
import type { MapDocument } from '../mapDocument';
import { createRecordPatch, deleteRecordPatch } from '../patch';
import type { RecoveredText, TextField, Topic } from '../records';
import { setTextField } from './editTopic';
import { REFUSALS } from './refusals';

/** A text field that has displaced versions besides its current value. */
export interface TextConflict {
  key: string;
  topic: Topic;
  field: TextField;
  /** Longest first, since simultaneous typing also displaces unfinished versions. */
  versions: RecoveredText[];
}

export function findTextConflicts(document: MapDocument): TextConflict[] {
  const conflictsByKey = new Map<string, TextConflict>();
  for (const version of document.getRecords('recovered')) {
    const topic = document.getTopic(version.topicId);
    if (!topic || version.deleted) continue;
    const key = `${topic.id}/${version.field}`;
    const conflict = conflictsByKey.get(key) ?? { key, topic, field: version.field, versions: [] };
    conflictsByKey.set(key, conflict);
    conflict.versions.push(version);
  }
  const conflicts = [...conflictsByKey.values()].sort((first, second) => (first.key < second.key ? -1 : 1));
  conflicts.forEach(({ versions }) =>
    versions.sort((first, second) => second.value.length - first.value.length),
  );
  return conflicts;
}

/** Swaps `version` with the current value, so that either can still be restored afterwards. */
export function restoreTextVersion(
  document: MapDocument,
  version: RecoveredText,
  generateId: IdGenerator,
): CommandResult {
  const { topicId, field, value } = version;
  const topic = document.getTopic(topicId);
  if (!topic) return REFUSALS.topicMissing;
  const result = setTextField(document, topicId, field, value);
  if (!result.ok) return result;
  const keepsCurrentValue = topic[field] !== '' && topic[field] !== value;
  return acceptCommand([
    ...(keepsCurrentValue
      ? [createRecordPatch('recovered', generateId(), { topicId, field, value: topic[field] })]
      : []),
    ...result.patches,
    deleteRecordPatch('recovered', version.id),
  ]);
}

export function discardTextVersions(versions: readonly RecoveredText[]): CommandResult {
  return acceptCommand(versions.map(({ id }) => deleteRecordPatch('recovered', id)));
}
