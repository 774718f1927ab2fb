import { memo, type ReactElement } from 'react';

import { useEditor, useEditorState } from '@/src/lib/editor/editorContext';

import { ExportSheet } from '../export/ExportSheet';
import { SlidesSheet } from '../present/SlidesSheet';
import { ShareSheet } from '../share/ShareSheet';
import { RecoveredSheet } from '../sync/RecoveredSheet';
import { AttachedItemsSheet } from '../topic/AttachedItemsSheet';
import { TopicDetailsSheet } from '../topic/TopicDetailsSheet';
import { MoveToSheet } from './MoveToSheet';
import { ThemeSheet } from './style/ThemeSheet';
import { TopicStyleSheet } from './style/TopicStyleSheet';

export const EditorSheets = memo(function EditorSheets(): ReactElement | null {
  const { closeSheet } = useEditor();
  const sheet = useEditorState((state) => state.sheet);
  switch (sheet?.kind) {
    case 'details':
      return (
        <TopicDetailsSheet
          key={sheet.topicId}
          topicId={sheet.topicId}
          initialTab={sheet.tab}
          onClose={closeSheet}
        />
      );
    case 'style':
      return <TopicStyleSheet topicId={sheet.topicId} onClose={closeSheet} />;
    case 'moveTo':
      return <MoveToSheet topicId={sheet.topicId} onClose={closeSheet} />;
    case 'recovered':
      return <RecoveredSheet topicId={sheet.topicId} onClose={closeSheet} />;
    case 'theme':
      return <ThemeSheet onClose={closeSheet} />;
    case 'share':
      return <ShareSheet onClose={closeSheet} />;
    case 'export':
      return <ExportSheet onClose={closeSheet} />;
    case 'slides':
      return <SlidesSheet onClose={closeSheet} />;
    case 'attached':
      return <AttachedItemsSheet onClose={closeSheet} />;
    case undefined:
      return null;
  }
});
