import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { ExportSheet } from '@/src/components/export/ExportSheet';

import { renderWithFiles } from './support/renderWithFiles';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

/** The first export of a run also compiles the modules that it imports. */
const EXPORT_TIMEOUT = { timeout: 60_000 };

async function shareExport() {
  await waitFor(() => expect(screen.getByLabelText('Share')).toBeEnabled(), EXPORT_TIMEOUT);
  await act(async () => fireEvent.press(screen.getByLabelText('Share')));
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  return { file: new File(uri), mimeType };
}

beforeEach(() => {
  jest.clearAllMocks();
  captureRef.mockResolvedValue('data:image/png;base64,AQID');
});

test('the captured picture goes to the system share sheet', async () => {
  await renderWithFiles(<ExportSheet onClose={jest.fn()} />);
  const { file, mimeType } = await shareExport();
  expect([file.name, mimeType, await file.bytes()]).toEqual([
    'Launch.png',
    'image/png',
    new Uint8Array([1, 2, 3]),
  ]);
});

test('a failed capture can be retried', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  captureRef.mockRejectedValueOnce(new Error('out of memory'));
  await renderWithFiles(<ExportSheet onClose={jest.fn()} />);
  fireEvent.press(await screen.findByLabelText('Retry', {}, EXPORT_TIMEOUT));
  expect((await shareExport()).file.name).toBe('Launch.png');
});
