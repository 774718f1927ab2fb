import { render } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { DialogHost } from '@/src/components/overlays/DialogHost';
import { Editor } from '@/src/lib/editor/editor';
import { EditorContext } from '@/src/lib/editor/editorContext';
import { useDialogStore } from '@/src/lib/overlays/dialogs';
import { createTestSession } from '@/tests/support/testSession';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

/** Renders `element` in an editor of the user "sam", whose session records the patches that it is given. */
export function renderInEditor(element, document, role = 'owner') {
  const { session, submittedPatches } = createTestSession(document, { role, map: { memberIds: [] } });
  const editor = new Editor(session, 'sam');
  useDialogStore.setState({ queue: [] });
  render(element, {
    wrapper: ({ children }) => (
      <SafeAreaInsetsContext value={INSETS}>
        <EditorContext value={editor}>{children}</EditorContext>
        <DialogHost />
      </SafeAreaInsetsContext>
    ),
  });
  return { editor, document, submittedPatches };
}
