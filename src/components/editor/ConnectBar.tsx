import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/tokens';
import { useBackHandler } from '@/src/lib/device/backHandler';
import { stopConnecting } from '@/src/lib/editor/connectionActions';
import { useDocumentValue, useEditor, useEditorState } from '@/src/lib/editor/editorContext';
import { getTopicLabel } from '@/src/lib/model/text';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { DockedPanel } from './DockedPanel';

export function ConnectBar(): ReactElement {
  const editor = useEditor();
  const sourceTopicId = useEditorState((state) => state.connect?.sourceTopicId);
  const source = useDocumentValue((document) =>
    sourceTopicId ? document.getTopic(sourceTopicId) : undefined,
  );
  const cancelConnecting = (): void => stopConnecting(editor);
  useBackHandler(cancelConnecting);
  return (
    <DockedPanel>
      <View role="status" aria-live="polite" style={styles.texts}>
        <AppText variant="rowTitle" tone="accent">
          {source ? 'Tap the topic to connect to' : 'Tap the topic to start from'}
        </AppText>
        <AppText variant="caption" tone="secondary" numberOfLines={1}>
          {source ? `From ${getTopicLabel(source.text)}` : 'Then tap the one it points to'}
        </AppText>
      </View>
      <Button label="Cancel" variant="secondary" size="pill" onPress={cancelConnecting} />
    </DockedPanel>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, minWidth: 160, padding: spacing.sm },
});
