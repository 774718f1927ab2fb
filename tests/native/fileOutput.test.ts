import { viewDocument } from '@react-native-documents/viewer';
import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import { clearTemporaryFiles, openFile, saveFile, shareFile } from '@/src/lib/device/fileOutput';
import { PermissionDeniedError } from '@/src/lib/device/fileTypes';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const bytes = new Uint8Array([1, 2, 3]);
const DOCUMENT = { name: '회의 #1 100%.pdf', mime: 'application/pdf', bytes };
const PICTURE = { name: 'Launch.png', mime: 'image/png', bytes };

function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => jest.clearAllMocks());

test('shareFile hands the system a file with the exact name, bytes and type', async () => {
  await shareFile(DOCUMENT);
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  const file = new File(uri);
  expect({ name: file.name, mime: mimeType, bytes: await file.bytes() }).toEqual(DOCUMENT);
});

test('shareFile percent-encodes the characters that java.net.URI rejects', async () => {
  await shareFile({ ...DOCUMENT, name: 'Plan [v2]^.pdf' });
  expect(shareAsync.mock.lastCall[0]).toMatch(/\/Plan%20%5Bv2%5D%5E\.pdf$/);
});

test('shareFile keeps two files of one name distinct', async () => {
  await shareFile(DOCUMENT);
  await shareFile({ ...DOCUMENT, bytes: new Uint8Array([9]) });
  expect(await new File(shareAsync.mock.calls[0][0]).bytes()).toEqual(bytes);
});

test('clearTemporaryFiles removes a shared file, even one named like a path', async () => {
  await shareFile({ ...DOCUMENT, name: '../../notes.pdf' });
  clearTemporaryFiles();
  expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
});

test('openFile uses the system viewer', async () => {
  await openFile(DOCUMENT);
  expect(await new File(viewDocument.mock.lastCall[0].uri).bytes()).toEqual(bytes);
});

test('openFile offers the share sheet when no app handles the type', async () => {
  viewDocument.mockRejectedValueOnce(createCodedError('UNABLE_TO_OPEN_FILE_TYPE'));
  await openFile(DOCUMENT);
  expect(shareAsync).toHaveBeenCalled();
});

test('saveFile adds a picture to the photo library with write-only permission', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await saveFile(PICTURE)).toBe('photos');
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(Asset.create).toHaveBeenCalledWith(expect.stringMatching(/\/Launch\.png$/));
});

test.each(['Scan', 'Logo-v1.2'])(
  'saveFile gives the picture "%s" the extension of its type',
  async (name) => {
    requestPermissionsAsync.mockResolvedValue({ granted: true });
    await saveFile({ ...PICTURE, name });
    expect(Asset.create).toHaveBeenCalledWith(expect.stringContaining(`/${name}.png`));
  },
);

test('saveFile rejects when the photo permission is denied', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(saveFile(PICTURE)).rejects.toThrow(PermissionDeniedError);
});

test('saveFile never overwrites a file in the picked directory', async () => {
  const directory = new Directory(Paths.document, 'Downloads');
  directory.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  const createFile = jest.spyOn(directory, 'createFile');
  await saveFile({ ...DOCUMENT, name: 'Brief.pdf' });
  await saveFile({ ...DOCUMENT, name: 'Brief.pdf' });
  expect(createFile.mock.calls.map(([name]) => name)).toEqual(['Brief.pdf', 'Brief (2).pdf']);
});

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  'saveFile treats %s as a cancellation',
  async (code) => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(createCodedError(code));
    expect(await saveFile(DOCUMENT)).toBe('cancelled');
  },
);
