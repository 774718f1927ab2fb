/** A loaded MapSession with no server. It applies the patches that it is given, and records them. */
export function createTestSession(document, statusFields = {}) {
  const status = {
    phase: 'ready',
    isComplete: true,
    role: 'owner',
    pendingCount: 0,
    isOffline: false,
    ...statusFields,
  };
  const submittedPatches = [];
  const session = {
    mapId: 'map',
    document,
    getStatus: () => status,
    subscribe: () => () => undefined,
    submit(patches) {
      submittedPatches.push(...patches);
      document.applyPatches(patches);
    },
    updateMap: jest.fn(),
    release: () => undefined,
  };
  return { session, submittedPatches };
}
