import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { createAccountQueryCache } from '@/src/lib/queries/queryClient';
import { MAX_ROW_LENGTH } from '@/src/lib/sync/storage/storedFormats';
import storedRows from '@/tests/fixtures/formats/queries-v1.json';

const ANDROID_MAX_ROW_BYTES = 2 * 1024 * 1024;
const LONG_TEXT = '漢'.repeat(2 * MAX_ROW_LENGTH);

function launchCache() {
  const { client, persistOptions } = createAccountQueryCache('sam');
  const options = { ...persistOptions, queryClient: client };
  client.setQueryDefaults(['myTasks'], { meta: { persist: true } });
  return {
    async saveQuery(data, queryKey = ['myTasks']) {
      client.setQueryData(queryKey, data);
      await persistQueryClientSave(options);
    },
    async restoreQuery() {
      await persistQueryClientRestore(options);
      return client.getQueryData(['myTasks']);
    },
  };
}

async function readRowValues() {
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return rows.flatMap(([, value]) => value || []);
}

beforeEach(() => AsyncStorage.clear());

test('a cache stored by version 1.0.0 is restored', async () => {
  await AsyncStorage.multiSet(Object.entries(storedRows));
  expect(await launchCache().restoreQuery()).toMatchObject([{ topicText: 'Book the hall' }]);
});

test('a large cache has no row that Android cannot read', async () => {
  await launchCache().saveQuery(LONG_TEXT);
  const byteCounts = (await readRowValues()).map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_MAX_ROW_BYTES);
});

test('a large cache is restored whole', async () => {
  await launchCache().saveQuery(LONG_TEXT);
  expect(await launchCache().restoreQuery()).toBe(LONG_TEXT);
});

test.each(['', 'x'])('no row ends in half an emoji after the prefix "%s"', async (prefix) => {
  await launchCache().saveQuery(prefix + '😀'.repeat(MAX_ROW_LENGTH));
  expect((await readRowValues()).map((value) => value.isWellFormed())).toEqual([true, true, true]);
});

test('a cache that shrinks leaves none of its old text', async () => {
  await launchCache().saveQuery(LONG_TEXT);
  await launchCache().saveQuery('Short');
  expect((await readRowValues()).map((value) => value.includes('漢'))).toEqual([false]);
});

test('a failed write is repeated on the next change to any query', async () => {
  const { saveQuery } = launchCache();
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('The disk is full'));
  await saveQuery('Stored');
  await saveQuery('live', ['liveStatus']);
  expect(await launchCache().restoreQuery()).toBe('Stored');
});

test('a change to a query that is not stored writes nothing', async () => {
  const { saveQuery } = launchCache();
  await saveQuery('Stored');
  AsyncStorage.multiSet.mockClear();
  await saveQuery('live', ['liveStatus']);
  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
});
