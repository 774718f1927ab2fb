export function createMemoryTable() {
  const rows = new Map();
  return {
    rows,
    readAll: async () => [...rows.values()].map((text) => JSON.parse(text)),
    write: async (key, row) => void rows.set(key, JSON.stringify(row)),
    remove: async (key) => void rows.delete(key),
  };
}

export function createMemoryFileStorage() {
  const files = new Map();
  return {
    files,
    write: async (key, bytes) => void files.set(key, bytes),
    read: async (key) => files.get(key) ?? null,
    getUri: async (key) => (files.has(key) ? `memory:${key}` : null),
    remove: async (key) => void files.delete(key),
    clear: async () => files.clear(),
  };
}
