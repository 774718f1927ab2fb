import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AppText } from '@/src/components/AppText';
import { Notice } from '@/src/components/Notice';
import { RetryButton } from '@/src/components/RetryButton';
import { SkeletonRows } from '@/src/components/SkeletonRows';
import { useDocumentValue } from '@/src/lib/editor/editorContext';
import { getNotePlainText } from '@/src/lib/model/notes/noteText';

import { TabScrollView } from '../TabScrollView';
import type { NoteEditorProps } from './NoteEditor';

/** Loads the rich-text code on first use. A browser downloads it, which can fail, and React.lazy cannot retry. */
export function LazyNoteTab({ ref, topicId }: NoteEditorProps): ReactElement {
  const note = useDocumentValue((document) => document.getTopic(topicId)?.note ?? '');
  const {
    data: NoteTab,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['noteTabModule'],
    queryFn: async () => (await import('./NoteTab')).NoteTab,
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
  });
  if (NoteTab) return <NoteTab ref={ref} topicId={topicId} />;
  return (
    <TabScrollView>
      {isError ? (
        <>
          <Notice
            tone="danger"
            icon="cloud-offline-outline"
            title="Couldn't load the note editor"
            message="Check your connection and try again."
            action={<RetryButton onPress={() => void refetch()} />}
          />
          <AppText selectable>{getNotePlainText(note)}</AppText>
        </>
      ) : (
        <SkeletonRows label="Loading the note" rowCount={2} />
      )}
    </TabScrollView>
  );
}
