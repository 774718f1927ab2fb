import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { BackHandler } from 'react-native';

import { FilesTab } from '@/src/components/files/FilesTab';
import { openFile } from '@/src/lib/device/fileOutput';
import { clearAccountFiles } from '@/src/lib/files/accountFiles';

import { renderWithFiles } from './support/renderWithFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));
jest.mock('@/src/lib/device/fileOutput', () => ({
  openFile: jest.fn(async () => undefined),
  clearTemporaryFiles: jest.fn(),
}));
jest.mock('@/src/lib/sharing/useMembers', () => ({ useMembers: () => [] }));

const BYTES = new Uint8Array([1, 2, 3]);

function writePickedFile(name, bytes = BYTES) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  return file;
}

function mockDocument(fields = {}, bytes = BYTES) {
  const file = writePickedFile('picked.pdf', bytes);
  const asset = {
    uri: file.uri,
    name: 'Brief.pdf',
    mimeType: 'application/pdf',
    size: bytes.length,
    ...fields,
  };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  return file;
}

function createPhotoResult() {
  const { uri } = writePickedFile('picked.jpg');
  return { canceled: false, assets: [{ uri, fileName: 'IMG_1.jpg', mimeType: 'image/jpeg', fileSize: 3 }] };
}

async function pressText(text) {
  const element = await screen.findByText(text);
  await act(async () => fireEvent.press(element));
}

async function pickFrom(source) {
  await pressText('Add photo or document');
  await pressText(source);
}

beforeEach(() => {
  jest.clearAllMocks();
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test('a build without a FileStore says so and offers no picker', async () => {
  await renderWithFiles(<FilesTab topicId="root" />, {});
  expect(screen.getByText("Files aren't available")).toBeOnTheScreen();
  expect(screen.queryByText('Add photo or document')).toBeNull();
});

describe('with a FileStore', () => {
  beforeEach(() => renderWithFiles(<FilesTab topicId="root" />));

  test('a document picked offline opens after the original is gone', async () => {
    const original = mockDocument();
    await pickFrom('Document');
    await screen.findByText('Brief.pdf');
    original.delete();
    await pressText('Brief.pdf');
    await waitFor(() =>
      expect(openFile).toHaveBeenCalledWith({ name: 'Brief.pdf', mime: 'application/pdf', bytes: BYTES }),
    );
  });

  test('a 12 MB document is refused without being read', async () => {
    const readBytes = jest.spyOn(File.prototype, 'bytes');
    mockDocument({ size: 12 * 1024 * 1024 });
    await pickFrom('Document');
    expect(await screen.findByText('File larger than 10 MB')).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('an oversized document is refused when its provider reports no size', async () => {
    mockDocument({ size: undefined }, new Uint8Array(10_485_761));
    await pickFrom('Document');
    expect(await screen.findByText('File larger than 10 MB')).toBeOnTheScreen();
  });

  test('a full disk is reported and attaches nothing', async () => {
    mockDocument();
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });
    await pickFrom('Document');
    expect(await screen.findByText(/Check your free space/)).toBeOnTheScreen();
    expect(screen.getByText('0 of 20')).toBeOnTheScreen();
  });

  test('cancelling the picker attaches nothing', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    await pickFrom('Document');
    expect(screen.getByText('0 of 20')).toBeOnTheScreen();
  });

  test('a camera photo is named after its time', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue(createPhotoResult());
    await pickFrom('Camera');
    expect(await screen.findByText(/^Photo \d{4}-\d\d-\d\d [\d.]{8}\.jpg$/)).toBeOnTheScreen();
  });

  test('a library photo opens in the viewer, which the back button closes', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(createPhotoResult());
    await pickFrom('Photo library');
    await pressText('IMG_1.jpg');
    await screen.findByLabelText('Close picture');
    await act(async () => void addBackListener.mock.lastCall[1]());
    expect(screen.queryByLabelText('Close picture')).toBeNull();
  });

  test.each([
    ['Photo library', 'requestMediaLibraryPermissionsAsync', 'Photo access is off'],
    ['Camera', 'requestCameraPermissionsAsync', 'Camera access is off'],
  ])(
    'a denied permission for %s is explained with a link to Settings',
    async (source, requestName, title) => {
      ImagePicker[requestName].mockResolvedValue({ granted: false });
      await pickFrom(source);
      expect(await screen.findByText(title)).toBeOnTheScreen();
      await pressText('Open Settings');
      expect(openSettings).toHaveBeenCalled();
    },
  );

  test('documents still work after the photo permission was denied', async () => {
    ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
    mockDocument();
    await pickFrom('Photo library');
    await pressText('Not now');
    await pickFrom('Document');
    expect(await screen.findByText('Brief.pdf')).toBeOnTheScreen();
  });

  test("clearAccountFiles removes one account's files and no other's", async () => {
    const directory = new Directory(Paths.document, 'attachments', 'sam');
    mockDocument();
    await pickFrom('Document');
    await screen.findByText('Brief.pdf');
    await clearAccountFiles('ana');
    expect(directory.exists).toBe(true);
    await clearAccountFiles('sam');
    expect(directory.exists).toBe(false);
  });
});
