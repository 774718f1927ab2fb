import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ImageViewerHost } from '@/src/components/files/ImageViewerHost';
import { DialogHost } from '@/src/components/overlays/DialogHost';
import { Editor } from '@/src/lib/editor/editor';
import { EditorContext } from '@/src/lib/editor/editorContext';
import { AccountFiles } from '@/src/lib/files/accountFiles';
import { FilesContext } from '@/src/lib/files/filesContext';
import { ServicesContext } from '@/src/lib/services/services';

import { createTestDocument } from '../../support/branchData';
import { createTestSession } from '../../support/testSession';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};
const OFFLINE_STATUS = { map: { title: 'Launch', themeId: 'offshoot' }, isOffline: true };

/** Renders `element` in an offline editor of the user "sam", with the real file cache and upload queue. */
export async function renderWithFiles(element, services = { fileStore: {} }) {
  const document = createTestDocument(['Launch', '  Research']);
  const { session } = createTestSession(document, OFFLINE_STATUS);
  const files = new AccountFiles('sam', services.fileStore, () => session);
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <GestureHandlerRootView>
        <ServicesContext value={services}>
          <QueryClientProvider client={new QueryClient()}>
            <FilesContext value={files}>
              <EditorContext value={new Editor(session, 'sam')}>{element}</EditorContext>
            </FilesContext>
          </QueryClientProvider>
        </ServicesContext>
        <ImageViewerHost />
        <DialogHost />
      </GestureHandlerRootView>
    </SafeAreaProvider>,
  );
  await act(async () => void files.start());
}
