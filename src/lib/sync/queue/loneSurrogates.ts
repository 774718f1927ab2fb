import type { Change } from './pendingOp';

const SURROGATE_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const REPLACEMENT_CHARACTER = '\uFFFD';

/** Firestore stores UTF-8, which cannot encode an unpaired surrogate. The length of `text` is unchanged. */
export function replaceLoneSurrogates(text: string): string {
  return text.replace(SURROGATE_PATTERN, (match) => (match.length === 2 ? match : REPLACEMENT_CHARACTER));
}

/** Returns a copy of `change` with replaceLoneSurrogates applied to every string in it. */
export function createWellFormedChange(change: Change): Change {
  return JSON.parse(JSON.stringify(change), (_key, value) =>
    typeof value === 'string' ? replaceLoneSurrogates(value) : value,
  );
}
