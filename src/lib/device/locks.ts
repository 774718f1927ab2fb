const heldLockNames = new Set<string>();

/** Resolves with a function that releases the lock, or with null when it is held. The app is one process. */
export async function tryAcquireLock(name: string): Promise<(() => void) | null> {
  if (heldLockNames.has(name)) return null;
  heldLockNames.add(name);
  return () => heldLockNames.delete(name);
}
