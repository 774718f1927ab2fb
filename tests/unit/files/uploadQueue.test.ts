import { millisecondsInDay } from 'date-fns/constants';

import { UploadQueue } from '@/src/lib/files/uploadQueue';
import { createAttachmentPatches } from '@/src/lib/model/commands/attachments';
import { updateRecordPatch } from '@/src/lib/model/patch';

import { createTestDocument } from '../../support/branchData';
import { createMemoryTable } from './memoryStores';

let session;
let transfers;
let options;
let queue;

function createSession() {
  const document = createTestDocument(['Plan']);
  const listeners = new Set();
  let status = { phase: 'ready', isComplete: true, role: 'editor', pendingCount: 0, isOffline: false };
  return {
    document,
    getStatus: () => status,
    subscribe: (listener) => listeners.add(listener) && (() => listeners.delete(listener)),
    submit: (patches) => document.applyPatches(patches),
    waitUntilSaved: jest.fn(async () => true),
    release: jest.fn(),
    async updateStatus(fields) {
      status = { ...status, ...fields };
      listeners.forEach((listener) => listener());
      await flushPromises();
    },
  };
}

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

function getFile(attachmentId) {
  return { mapId: 'map', attachmentId, sizeBytes: 3 };
}

function getStatus(id = 'photo') {
  return session.document.getRecord('attachments', id).status;
}

async function attachFile(id = 'photo', source = getFile(id)) {
  await queue.enqueue(getFile(id), source);
  session.submit(createAttachmentPatches('map', { id, topicId: 'root', sizeBytes: 3 }));
  await flushPromises();
}

async function updateAttachment(fields) {
  session.submit([updateRecordPatch('attachments', 'photo', fields)]);
  await flushPromises();
}

async function settleTransfer(outcome) {
  transfers.at(-1)[outcome]();
  await flushPromises();
}

async function restartQueue() {
  queue.stop();
  queue = new UploadQueue(options);
  queue.start();
  await flushPromises();
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  session = createSession();
  transfers = [];
  const put = (path, _bytes, onProgress, signal) =>
    new Promise((resolve, reject) => {
      transfers.push({ path, onProgress, signal, resolve, reject });
      signal.addEventListener('abort', reject);
    });
  options = {
    fileStore: { put, remove: jest.fn(async () => undefined) },
    table: createMemoryTable(),
    openMap: () => session,
    loadBytes: jest.fn(async () => new Uint8Array(3)),
    getIsOnline: () => true,
    reportError: jest.fn(),
  };
  queue = new UploadQueue(options);
  queue.start();
});

afterEach(() => {
  jest.useRealTimers();
  expect(options.reportError).not.toHaveBeenCalled();
});

describe('uploading', () => {
  test('the status becomes ready only when the FileStore has the bytes', async () => {
    await attachFile();
    expect(getStatus()).toBe('uploading');
    await settleTransfer('resolve');
    expect(getStatus()).toBe('ready');
  });

  test('the transfer waits until the server has the record', async () => {
    session.waitUntilSaved.mockReturnValue(new Promise(() => undefined));
    await attachFile();
    expect(transfers).toHaveLength(0);
  });

  test('files that were queued together wait for the server once', async () => {
    await session.updateStatus({ isOffline: true });
    await attachFile('first');
    await attachFile('second');
    await session.updateStatus({ isOffline: false });
    await settleTransfer('resolve');
    expect([transfers.length, session.waitUntilSaved.mock.calls.length]).toEqual([2, 1]);
  });

  test("the FileStore's progress is published", async () => {
    await attachFile();
    transfers[0].onProgress(2);
    expect(queue.store.getState().progress.sentBytes).toBe(2);
  });

  test('files upload one at a time, in order', async () => {
    await attachFile('first');
    await attachFile('second');
    expect(getStatus('second')).toBe('pending');
    await settleTransfer('resolve');
    expect(transfers.map(({ path }) => path)).toEqual([
      'maps/map/attachments/first',
      'maps/map/attachments/second',
    ]);
  });

  test('the job and the session are kept until the server has the ready status', async () => {
    await attachFile();
    await session.updateStatus({ pendingCount: 1 });
    await settleTransfer('resolve');
    expect(options.table.rows.size).toBe(1);
    await session.updateStatus({ pendingCount: 0 });
    expect(options.table.rows.size).toBe(0);
    expect(session.release).toHaveBeenCalledTimes(1);
  });
});

describe('failure', () => {
  beforeEach(() => attachFile());

  test('a failed upload stays failed after a reconnect and a restart', async () => {
    await settleTransfer('reject');
    queue.refresh();
    await restartQueue();
    expect([getStatus(), transfers.length]).toEqual(['failed', 1]);
  });

  test('setting the status to pending retries it', async () => {
    await settleTransfer('reject');
    await updateAttachment({ status: 'pending' });
    await settleTransfer('resolve');
    expect(getStatus()).toBe('ready');
  });

  test('a failure does not block the next file', async () => {
    await attachFile('next');
    await settleTransfer('reject');
    expect(getStatus('next')).toBe('uploading');
  });

  test('a transfer fails after a minute without progress', async () => {
    await jest.advanceTimersByTimeAsync(59_000);
    transfers[0].onProgress(1);
    await jest.advanceTimersByTimeAsync(59_000);
    expect(getStatus()).toBe('uploading');
    await jest.advanceTimersByTimeAsync(1_000);
    expect(getStatus()).toBe('failed');
  });
});

describe('offline', () => {
  test('a file stays pending across a restart and uploads on reconnect', async () => {
    await session.updateStatus({ isOffline: true });
    await attachFile();
    await restartQueue();
    expect([getStatus(), transfers.length]).toEqual(['pending', 0]);
    await session.updateStatus({ isOffline: false });
    expect(getStatus()).toBe('uploading');
  });

  test('losing the connection during a transfer returns the file to pending', async () => {
    await attachFile();
    await session.updateStatus({ isOffline: true });
    expect(getStatus()).toBe('pending');
  });

  test('an upload interrupted by closing the app does not stay uploading', async () => {
    await attachFile();
    queue.stop();
    await session.updateStatus({ isOffline: true });
    await restartQueue();
    expect(getStatus()).toBe('pending');
  });
});

describe('cancellation and lost access', () => {
  beforeEach(() => attachFile());

  test('deleting the attachment aborts the transfer and discards what was stored', async () => {
    await updateAttachment({ deleted: true });
    expect(transfers[0].signal.aborted).toBe(true);
    expect(options.fileStore.remove).toHaveBeenCalledWith('maps/map/attachments/photo');
  });

  test('undoing the deletion uploads the file again', async () => {
    await updateAttachment({ deleted: true });
    await updateAttachment({ deleted: false });
    await settleTransfer('resolve');
    expect([getStatus(), transfers.length]).toEqual(['ready', 2]);
  });

  test('the job of a deleted attachment expires after a day', async () => {
    await updateAttachment({ deleted: true });
    jest.advanceTimersByTime(millisecondsInDay + 1);
    await restartQueue();
    expect(options.table.rows.size).toBe(0);
  });

  test('a demotion to viewer aborts the transfer', async () => {
    await session.updateStatus({ role: 'viewer' });
    expect(transfers[0].signal.aborted).toBe(true);
  });

  test('the upload resumes when a denied map becomes accessible again', async () => {
    await session.updateStatus({ phase: 'denied' });
    await session.updateStatus({ phase: 'ready' });
    queue.refresh();
    await flushPromises();
    expect(transfers).toHaveLength(2);
  });
});

describe('copies', () => {
  test('a copy of an unsent copy takes its bytes from the original', async () => {
    await attachFile('copy', getFile('original'));
    await attachFile('secondCopy', getFile('copy'));
    expect(queue.resolveSource(getFile('secondCopy'))).toEqual(getFile('original'));
  });

  test('a copy fails when its source cannot be downloaded', async () => {
    options.loadBytes.mockRejectedValue(new Error('status 404'));
    await attachFile('copy', getFile('original'));
    expect(getStatus('copy')).toBe('failed');
  });

  test.each([
    ['resolve', true],
    ['reject', false],
  ])('when the last transfer ends with %s, waitUntilUploaded gives %s', async (outcome, expected) => {
    await attachFile('first');
    await attachFile('second');
    const result = queue.waitUntilUploaded([getFile('first'), getFile('second')]);
    await settleTransfer('resolve');
    await settleTransfer(outcome);
    expect(await result).toBe(expected);
  });
});
