import { FileCache } from '@/src/lib/files/fileCache';
import { getFileKey } from '@/src/lib/files/fileRef';

import { createMemoryFileStorage, createMemoryTable } from './memoryStores';

const [first, second, third] = ['first', 'second', 'third'].map((attachmentId) => ({
  mapId: 'map',
  attachmentId,
  sizeBytes: 10,
}));

let options;
let pinnedKeys;
let cache;

beforeEach(() => {
  pinnedKeys = new Set();
  options = {
    storage: createMemoryFileStorage(),
    table: createMemoryTable(),
    maxSizeBytes: 20,
    download: jest.fn(async ({ sizeBytes }) => new Uint8Array(sizeBytes)),
    getPinnedKeys: async () => pinnedKeys,
  };
  cache = new FileCache(options);
});

async function openFiles(...files) {
  for (const file of files) await cache.getBytes(file);
}

function expectStoredFiles(...files) {
  expect([...options.storage.files.keys()].sort()).toEqual(files.map(getFileKey).sort());
}

test('an opened file needs no download after a restart', async () => {
  await openFiles(first);
  await new FileCache(options).getBytes(first);
  expect(options.download).toHaveBeenCalledTimes(1);
});

test('concurrent requests share one download', async () => {
  await Promise.all([cache.getBytes(first), cache.getBytes(first)]);
  expect(options.download).toHaveBeenCalledTimes(1);
});

test('a failed download is tried again by the next request', async () => {
  options.download.mockRejectedValueOnce(new Error('offline'));
  await expect(cache.getBytes(first)).rejects.toThrow('offline');
  expect(await cache.getBytes(first)).toHaveLength(10);
});

test('the least recently used file is evicted above the size limit', async () => {
  await openFiles(first, second, first, third);
  expectStoredFiles(first, third);
});

test('a pinned file is neither evicted nor counted', async () => {
  pinnedKeys.add(getFileKey(first));
  await openFiles(first, second, third);
  expectStoredFiles(first, second, third);
});

test('retainMaps removes the unpinned files of other maps', async () => {
  pinnedKeys.add(getFileKey(first));
  const otherFile = { ...third, mapId: 'other' };
  await openFiles(first, second, otherFile);
  await cache.retainMaps(new Set(['other']));
  expectStoredFiles(first, otherFile);
});

test('a download that ends after closing stores nothing', async () => {
  const download = cache.getBytes(first);
  cache.setClosed(true);
  await download;
  expectStoredFiles();
});
