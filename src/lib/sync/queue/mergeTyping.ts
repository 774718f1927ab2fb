import type { EntityPatch } from '@/src/lib/model/patch';
import { TEXT_FIELDS, type TextField } from '@/src/lib/model/records';

import type { Change } from './pendingOp';

function isTextEdit(change: Change, field: TextField): change is EntityPatch<'topics'> {
  return (
    change.entity === 'topics' &&
    change.replacedText?.[field] !== undefined &&
    change.listChange === undefined &&
    Object.keys(change.fields).length === 1
  );
}

/** Returns one change with the effect of both when `next` continues the typing of `previous`. */
export function mergeTyping(previous: Change, next: Change): Change | undefined {
  for (const field of TEXT_FIELDS) {
    if (!isTextEdit(previous, field) || !isTextEdit(next, field)) continue;
    if (previous.id === next.id && next.replacedText?.[field] === previous.fields[field]) {
      return { ...previous, fields: next.fields };
    }
  }
  return undefined;
}
