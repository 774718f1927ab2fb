import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/tokens';
import { FilesTab } from '@/src/components/files/FilesTab';
import { Segments } from '@/src/components/Segments';
import { Sheet } from '@/src/components/Sheet';
import { useDocumentValue } from '@/src/lib/editor/editorContext';
import type { DetailsTab } from '@/src/lib/editor/editorState';
import { reportError } from '@/src/lib/errorReporting';
import { getTopicLabel } from '@/src/lib/model/text';

import { LinksTab } from './LinksTab';
import { LazyNoteTab } from './note/LazyNoteTab';
import type { NoteEditorHandle } from './note/NoteEditor';
import { TaskTab } from './task/TaskTab';

function appendCount(label: string, count: number): string {
  return count > 0 ? `${label} ${count}` : label;
}

interface TopicDetailsSheetProps {
  topicId: string;
  initialTab: DetailsTab;
  onClose: () => void;
}

export function TopicDetailsSheet({ topicId, initialTab, onClose }: TopicDetailsSheetProps): ReactElement {
  const [tab, setTab] = useState(initialTab);
  const noteEditorRef = useRef<NoteEditorHandle>(null);
  const { text, linkCount, fileCount } = useDocumentValue((document) => ({
    text: document.getTopic(topicId)?.text ?? '',
    linkCount: document.getTopic(topicId)?.links.length ?? 0,
    fileCount: document.getAttachments(topicId).length,
  }));

  async function leaveTab(onLeave: () => void): Promise<void> {
    await noteEditorRef.current?.finishEditing().catch(reportError);
    onLeave();
  }

  return (
    <Sheet title={getTopicLabel(text)} size="full" onClose={() => void leaveTab(onClose)}>
      <View style={styles.tabs}>
        <Segments<DetailsTab>
          options={[
            { value: 'note', label: 'Note' },
            { value: 'links', label: appendCount('Links', linkCount) },
            { value: 'task', label: 'Task' },
            { value: 'files', label: appendCount('Files', fileCount) },
          ]}
          value={tab}
          onChange={(nextTab) => void leaveTab(() => setTab(nextTab))}
        />
      </View>
      {tab === 'note' && <LazyNoteTab ref={noteEditorRef} topicId={topicId} />}
      {tab === 'links' && <LinksTab topicId={topicId} />}
      {tab === 'task' && <TaskTab topicId={topicId} />}
      {tab === 'files' && <FilesTab topicId={topicId} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.gutter },
});
