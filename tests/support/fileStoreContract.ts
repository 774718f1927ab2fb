import { randomBytes } from 'node:crypto';

import { LIMITS } from '@/constants/limits';
import type { AdminClient } from '@/dev/adminClient';
import { seedAccount } from '@/dev/seed/seedAccount';
import { seedMap } from '@/dev/seed/seedMap';
import { buildStoredRecord, getMapRef, getMemberRef } from '@/functions/src/shared/maps';
import { createId } from '@/src/lib/model/ids';
import { getAttachmentPath, RECORD_DEFAULTS } from '@/src/lib/model/records';
import type { FileStore } from '@/src/lib/services/fileStore';

import { createBranchData } from './branchData';

const MAX_URL_LIFETIME_MS = 15 * 60_000;

export interface FileStoreHarness {
  /** Connected to the project whose members and attachment records the store checks. */
  admin: AdminClient;
  /** A client that is signed in as `userId`, or that has no valid credentials when it is null. */
  createStore(userId: string | null): Promise<FileStore>;
  advanceClock(durationMs: number): void;
}

/** What every FileStore must do. Call it from a test file with a harness for the implementation. */
export function describeFileStoreContract({ admin, createStore, advanceClock }: FileStoreHarness) {
  const accounts = {};
  const stores: Record<string, FileStore> = {};
  let mapId;

  async function createMap(owner, members = {}) {
    return (await seedMap(admin.db, { owner, content: createBranchData(['Plan']), ...members })).mapId;
  }

  /** Creates the editor's attachment record, and resolves with its path, which is also the record's. */
  async function createRecord(sizeBytes, fields = {}, recordMapId = mapId) {
    const id = createId();
    const path = getAttachmentPath(recordMapId, id);
    const record = {
      ...RECORD_DEFAULTS.attachments,
      id,
      topicId: 'root',
      sizeBytes,
      storagePath: path,
      uploaderId: accounts.editor.userId,
      ...fields,
    };
    const recordRef = getMapRef(admin.db, recordMapId).collection('attachments').doc(id);
    await recordRef.set(buildStoredRecord(recordMapId, record, record.uploaderId));
    return path;
  }

  function putBytes(store, path, bytes, signal?) {
    return store.put(path, new Uint8Array(bytes), () => undefined, signal);
  }

  async function uploadFile(bytes = randomBytes(64)) {
    const path = await createRecord(bytes.length);
    await putBytes(stores.editor, path, bytes);
    return { path, bytes };
  }

  async function downloadBytes(store, path) {
    const response = await fetch(await store.getUrl(path));
    if (!response.ok) throw new Error(`Unexpected HTTP status ${response.status}`);
    return Buffer.from(await response.arrayBuffer());
  }

  function updateMember(name, fields) {
    return getMemberRef(admin.db, mapId, accounts[name].userId).update(fields);
  }

  beforeAll(async () => {
    for (const name of ['owner', 'editor', 'viewer', 'stranger']) {
      accounts[name] = await seedAccount(admin);
      stores[name] = await createStore(accounts[name].userId);
    }
    stores.anonymous = await createStore(null);
  });

  beforeEach(async () => {
    mapId = await createMap(accounts.owner, { editors: [accounts.editor], viewers: [accounts.viewer] });
  });

  describe('put', () => {
    test.each([0, 1, 10_485_760])('stores %d bytes intact', async (sizeBytes) => {
      const { path, bytes } = await uploadFile(randomBytes(sizeBytes));
      expect((await downloadBytes(stores.owner, path)).equals(bytes)).toBe(true);
    });

    test('refuses one byte more than the limit', async () => {
      await expect(uploadFile(Buffer.alloc(LIMITS.fileSizeBytes + 1))).rejects.toThrow();
    });

    test("refuses bytes whose length differs from the record's sizeBytes", async () => {
      await expect(putBytes(stores.editor, await createRecord(10), randomBytes(11))).rejects.toThrow();
    });

    test('reports non-decreasing progress that ends at the full size', async () => {
      const sentCounts = [];
      await stores.editor.put(await createRecord(500_000), new Uint8Array(500_000), (sent) =>
        sentCounts.push(sent),
      );
      expect(sentCounts).toEqual([...sentCounts].sort((first, second) => first - second));
      expect(sentCounts.at(-1)).toBe(500_000);
    });

    test('rejects and stores nothing when aborted', async () => {
      const path = await createRecord(64);
      const controller = new AbortController();
      const upload = putBytes(stores.editor, path, randomBytes(64), controller.signal);
      controller.abort();
      await expect(upload).rejects.toThrow();
      await expect(downloadBytes(stores.owner, path)).rejects.toThrow();
    });

    test('can be repeated after a lost reply', async () => {
      const { path, bytes } = await uploadFile();
      await putBytes(stores.editor, path, bytes);
      expect(await downloadBytes(stores.owner, path)).toEqual(bytes);
    });

    test.each(['owner', 'viewer', 'stranger', 'anonymous'])(
      "refuses the %s on an editor's file",
      async (name) => {
        const { path, bytes } = await uploadFile();
        await expect(putBytes(stores[name], path, randomBytes(64))).rejects.toThrow();
        expect(await downloadBytes(stores.owner, path)).toEqual(bytes);
      },
    );

    test.each([{ role: 'viewer' }, { status: 'removed' }])(
      'refuses an uploader who now has %j',
      async (fields) => {
        await updateMember('editor', fields);
        await expect(uploadFile()).rejects.toThrow();
      },
    );

    test('refuses a path that has no attachment record', async () => {
      const path = getAttachmentPath(mapId, createId());
      await expect(putBytes(stores.editor, path, randomBytes(64))).rejects.toThrow();
    });
  });

  describe('getUrl', () => {
    test.each(['owner', 'editor', 'viewer'])('gives the %s the same bytes', async (name) => {
      const { path, bytes } = await uploadFile();
      expect(await downloadBytes(stores[name], path)).toEqual(bytes);
    });

    test.each(['stranger', 'anonymous'])('refuses the %s', async (name) => {
      const { path } = await uploadFile();
      await expect(downloadBytes(stores[name], path)).rejects.toThrow();
    });

    test.each(['removed', 'suspended'])('refuses a %s member, even the uploader', async (status) => {
      const { path } = await uploadFile();
      await updateMember('editor', { status });
      await expect(downloadBytes(stores.editor, path)).rejects.toThrow();
    });

    test('serves a file whose record is marked deleted, which a paste can still need', async () => {
      const { path, bytes } = await uploadFile();
      await admin.db.doc(path).update({ deleted: true });
      expect(await downloadBytes(stores.owner, path)).toEqual(bytes);
    });

    test('returns a URL that expires', async () => {
      const url = await stores.viewer.getUrl((await uploadFile()).path);
      advanceClock(MAX_URL_LIFETIME_MS);
      expect((await fetch(url)).ok).toBe(false);
    });

    test('returns a URL that no browser renders as a page', async () => {
      const { path } = await uploadFile(Buffer.from('<!doctype html><h1>Agenda</h1>'));
      const { headers } = await fetch(await stores.viewer.getUrl(path));
      expect(headers.get('Content-Type')).toBe('application/octet-stream');
      expect(headers.get('Content-Disposition')).toMatch(/^attachment/);
    });
  });

  describe('remove', () => {
    test("discards the uploader's unfinished file", async () => {
      const { path } = await uploadFile();
      await stores.editor.remove(path);
      await expect(downloadBytes(stores.owner, path)).rejects.toThrow();
    });

    test('succeeds when nothing was stored', async () => {
      await expect(stores.editor.remove(await createRecord(64))).resolves.toBeUndefined();
    });

    test('refuses a ready file, which undo can still bring back', async () => {
      const { path } = await uploadFile();
      await admin.db.doc(path).update({ status: 'ready', deleted: true });
      await expect(stores.editor.remove(path)).rejects.toThrow();
    });

    test.each(['owner', 'viewer', 'stranger', 'anonymous'])(
      "refuses the %s on an editor's file",
      async (name) => {
        const { path, bytes } = await uploadFile();
        await expect(stores[name].remove(path)).rejects.toThrow();
        expect(await downloadBytes(stores.owner, path)).toEqual(bytes);
      },
    );
  });

  describe("a record whose storagePath points at another map's file", () => {
    async function createPointingRecord(storagePath) {
      const fields = { storagePath, uploaderId: accounts.stranger.userId };
      return createRecord(64, fields, await createMap(accounts.stranger));
    }

    test('cannot reach that file', async () => {
      const pointingPath = await createPointingRecord((await uploadFile()).path);
      await expect(downloadBytes(stores.stranger, pointingPath)).rejects.toThrow();
    });

    test('cannot delete that file', async () => {
      const { path, bytes } = await uploadFile();
      await Promise.allSettled([stores.stranger.remove(await createPointingRecord(path))]);
      expect(await downloadBytes(stores.owner, path)).toEqual(bytes);
    });
  });
}
