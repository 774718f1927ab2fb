import { downloadFile, FileUnavailableError } from '@/src/lib/files/downloadFile';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a download whose URL request hangs times out', async () => {
  const fileStore = { getUrl: () => new Promise(() => undefined) };
  const download = downloadFile(fileStore, { mapId: 'map', attachmentId: 'file', sizeBytes: 10 });
  jest.runAllTimers();
  await expect(download).rejects.toThrow(FileUnavailableError);
});
