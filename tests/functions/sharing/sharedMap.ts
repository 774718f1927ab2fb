import { seedAccount } from '@/dev/seed/seedAccount';
import { seedMap } from '@/dev/seed/seedMap';
import { createBranchData } from '@/tests/support/branchData';

/** A map with an owner, an editor and a viewer. `options` overrides those of seedMap. */
export async function seedSharedMap(server, options = {}) {
  const [owner, editor, viewer] = await Promise.all([
    seedAccount(server),
    seedAccount(server),
    seedAccount(server),
  ]);
  const { mapId, topicIdsByText } = await seedMap(server.db, {
    owner,
    editors: [editor],
    viewers: [viewer],
    content: createBranchData(['Launch', '  Research']),
    ...options,
  });
  const mapRef = server.db.doc(`maps/${mapId}`);
  return {
    owner,
    editor,
    viewer,
    mapId,
    mapRef,
    topicIdsByText,
    callAsOwner: (name, data = {}) => server.callFunction(name, owner, { mapId, ...data }),
    readMap: async () => (await mapRef.get()).data(),
    readMember: async ({ userId }) => (await mapRef.collection('members').doc(userId).get()).data(),
    readCollection: async (name) =>
      (await mapRef.collection(name).get()).docs.map((document) => document.data()),
  };
}
