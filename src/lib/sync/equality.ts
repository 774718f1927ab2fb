function areValuesEqual(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  return typeof first === 'object' && JSON.stringify(first) === JSON.stringify(second);
}

/** Compares two objects of one shape field by field. Nested lists and objects compare by value. */
export function areFieldsEqual<Value extends object>(
  first: Value | null | undefined,
  second: Value | null | undefined,
): boolean {
  if (first === second) return true;
  if (!first || !second) return false;
  for (const field in first) {
    if (!areValuesEqual(first[field], second[field])) return false;
  }
  return true;
}
