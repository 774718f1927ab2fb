import type { ReactElement } from 'react';

import { AppText } from '@/src/components/AppText';
import { EmptyState } from '@/src/components/EmptyState';
import { Sheet } from '@/src/components/Sheet';
import { useEditor } from '@/src/lib/editor/editorContext';
import { useDocumentScan } from '@/src/lib/editor/useDocumentScan';
import { useRecoveredEdits } from '@/src/lib/mapSync/syncContext';
import { findDeletedTexts } from '@/src/lib/model/commands/deletedTexts';
import { findTextConflicts } from '@/src/lib/model/commands/textVersions';
import type { Topic } from '@/src/lib/model/records';

import { DeletedTextCard } from './DeletedTextCard';
import { RecoveredEditCard } from './RecoveredEditCard';
import { TextConflictCard } from './TextConflictCard';

interface RecoveredSheetProps {
  /** Shows only this topic's versions. */
  topicId?: string;
  onClose: () => void;
}

/** The open map's displaced text versions, and this user's edits to it that did not take effect. */
export function RecoveredSheet({ topicId, onClose }: RecoveredSheetProps): ReactElement {
  const { document, mapId } = useEditor();
  const isInScope = ({ topic }: { topic: Topic }): boolean => topicId === undefined || topic.id === topicId;
  const conflicts = useDocumentScan(document, findTextConflicts).filter(isInScope);
  const deletedTexts = useDocumentScan(document, findDeletedTexts).filter(isInScope);
  const edits = useRecoveredEdits().filter((edit) => topicId === undefined && edit.mapId === mapId);
  return (
    <Sheet title="Recovered" onClose={onClose}>
      {conflicts.length > 0 && (
        <AppText tone="secondary">
          The same text was edited in two places at once, so every version was kept.
        </AppText>
      )}
      {conflicts.map((conflict) => (
        <TextConflictCard key={conflict.key} conflict={conflict} />
      ))}
      {deletedTexts.map((deletedText) => (
        <DeletedTextCard key={deletedText.topic.id} deletedText={deletedText} />
      ))}
      {edits.map((edit) => (
        <RecoveredEditCard key={edit.id} edit={edit} />
      ))}
      {conflicts.length + deletedTexts.length + edits.length === 0 && (
        <EmptyState
          headline="Nothing to recover"
          accentSuffix="recover"
          message="If two edits to this map collide, or one can't be saved, the text is kept here."
        />
      )}
    </Sheet>
  );
}
