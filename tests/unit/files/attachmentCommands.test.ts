import { addAttachment, removeAttachment } from '@/src/lib/model/commands/attachments';
import { changeListPatch, updateRecordPatch } from '@/src/lib/model/patch';
import { UndoHistory } from '@/src/lib/model/undo/undoHistory';

import { createTestDocument } from '../../support/branchData';

let document;
let history;

beforeEach(() => {
  document = createTestDocument(['Plan']);
  history = new UndoHistory(document, (patches) => document.applyPatches(patches));
});

function attachFile(id, fields = {}) {
  const attachment = {
    id,
    topicId: 'root',
    fileName: 'a.txt',
    mime: 'text/plain',
    sizeBytes: 1,
    uploaderId: 'sam',
  };
  const result = addAttachment(document, 'map', { ...attachment, ...fields });
  if (result.ok) history.commit(result.patches);
  return result;
}

function attachFiles(count) {
  for (let index = 0; index < count; index += 1) attachFile(`file${index}`);
}

test('exactly 10,485,760 bytes is accepted', () => {
  expect(attachFile('file', { sizeBytes: 10_485_760 }).ok).toBe(true);
});

test('one byte more is refused', () => {
  expect(attachFile('file', { sizeBytes: 10_485_761 }).message).toBe('File larger than 10 MB');
});

test('the 21st file is refused', () => {
  attachFiles(20);
  expect(attachFile('extra').message).toBe('A topic holds up to 20 files');
});

test('a listed id without a record does not count toward the limit', () => {
  attachFiles(19);
  document.applyPatches([changeListPatch('root', { field: 'attachmentIds', action: 'add', value: 'stale' })]);
  attachFile('last');
  expect(document.getTopic('root').attachmentIds.slice(-2)).toEqual(['file18', 'last']);
});

test('the name is kept exactly and is no part of the storage path', () => {
  const fileName = '../회의 #1 100%.txt';
  attachFile('file', { fileName });
  expect(document.getAttachments('root')).toMatchObject([
    { fileName, storagePath: 'maps/map/attachments/file' },
  ]);
});

test('undo removes an added file even after its upload has finished', () => {
  attachFile('file');
  document.applyPatches([updateRecordPatch('attachments', 'file', { status: 'ready' })]);
  history.undo();
  expect([document.getAttachments('root'), document.getTopic('root').attachmentIds]).toEqual([[], []]);
});

test('undo restores a removed file at its index', () => {
  attachFiles(3);
  history.commit(removeAttachment(document.getAttachments('root')[1]).patches);
  history.undo();
  expect(document.getAttachments('root').map(({ id }) => id)).toEqual(['file0', 'file1', 'file2']);
});
