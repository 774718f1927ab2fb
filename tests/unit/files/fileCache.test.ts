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
    reportError: jest.fn(),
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

describe('on a full disk', () => {
  const bytes = new Uint8Array(10).fill(7);
  beforeEach(async () => {
    await cache.write(first, bytes);
    options.storage.write = options.table.write = () => Promise.reject(new Error('ENOSPC'));
  });

  test('a stored file can be read', async () => {
    expect(await cache.getBytes(first)).toEqual(bytes);
  });

  test('a copy resolves with the bytes of its source', async () => {
    expect(await cache.copy(first, second)).toEqual(bytes);
  });

  test('a download resolves with its bytes', async () => {
    expect(await cache.getBytes(second)).toHaveLength(10);
  });

  test('storing a picked file rejects', async () => {
    await expect(cache.write(second, bytes)).rejects.toThrow('ENOSPC');
  });
});
