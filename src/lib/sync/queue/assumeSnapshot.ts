import type { Patch } from '@/src/lib/model/patch';
import { RECORD_DEFAULTS, type Topic } from '@/src/lib/model/records';

import type { AssumedSnapshot } from '../syncServer';
import { replaceLoneSurrogates } from './loneSurrogates';
import { getTargetKey, isPatch } from './pendingOp';
import { isSharedIdCreation, type Batch } from './selectBatch';

/** The server can verify an assumption about a topic's `text` and `deleted`, and about no other field. */
function requiresRead(patch: Patch): boolean {
  return (
    patch.replacedText?.note !== undefined || patch.listChange !== undefined || isSharedIdCreation(patch)
  );
}

/** What the batch's commit would read if it met no conflict and was no replay. Null when it has to read. */
export function assumeSnapshot({ ops, recordsToRead }: Batch): AssumedSnapshot | null {
  const [firstOp] = ops;
  const patches = ops.map(({ change }) => change).filter(isPatch);
  if (!firstOp || patches.some(requiresRead)) return null;

  const keysToRead = new Set(recordsToRead.map(getTargetKey));
  const records = new Map<string, Topic>();
  for (const patch of patches) {
    const key = getTargetKey(patch);
    const seenText = patch.replacedText?.text;
    if (seenText === undefined || !keysToRead.has(key) || records.has(key)) continue;
    records.set(key, { ...RECORD_DEFAULTS.topics, id: patch.id, text: replaceLoneSurrogates(seenText) });
  }
  return { cursor: firstOp.sequence - 1, records };
}
