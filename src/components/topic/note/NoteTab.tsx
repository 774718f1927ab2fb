import { useMemo, type ReactElement } from 'react';
import { EnrichedText } from 'react-native-enriched-html';

import { colors } from '@/constants/tokens';
import { EmptyState } from '@/src/components/EmptyState';
import { useCanEdit, useDocumentValue } from '@/src/lib/editor/editorContext';
import { sanitizeNoteHtml } from '@/src/lib/model/notes/sanitizeNote';
import { openLink } from '@/src/lib/topic/openLink';

import { TabScrollView } from '../TabScrollView';
import { NoteEditor, type NoteEditorProps } from './NoteEditor';
import { NoteFrame } from './NoteFrame';
import { NOTE_HTML_STYLE, NOTE_TEXT_STYLE, wrapNoteHtml } from './noteStyles';

function ReadOnlyNote({ topicId }: { topicId: string }): ReactElement {
  const note = useDocumentValue((document) => document.getTopic(topicId)?.note ?? '');
  const sanitizedHtml = useMemo(() => sanitizeNoteHtml(note), [note]);
  return (
    <TabScrollView>
      {sanitizedHtml === '' ? (
        <EmptyState
          headline="No note yet"
          accentSuffix="yet"
          message="When an editor writes one, you can read it here."
        />
      ) : (
        <NoteFrame>
          <EnrichedText
            selectable
            selectionColor={colors.textSelection}
            style={NOTE_TEXT_STYLE}
            htmlStyle={NOTE_HTML_STYLE}
            onLinkPress={({ url }) => openLink(url)}
          >
            {wrapNoteHtml(sanitizedHtml)}
          </EnrichedText>
        </NoteFrame>
      )}
    </TabScrollView>
  );
}

/** The entry point of the rich-text code. Load it only through import(). */
export function NoteTab({ ref, topicId }: NoteEditorProps): ReactElement {
  return useCanEdit() ? (
    <NoteEditor key={topicId} ref={ref} topicId={topicId} />
  ) : (
    <ReadOnlyNote topicId={topicId} />
  );
}
