import type { ReactElement } from 'react';

import { colors } from '@/constants/tokens';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { IconTile, ListRow } from '@/src/components/ListRow';
import { useCanEdit, useEditor } from '@/src/lib/editor/editorContext';
import { copyRecoveredText } from '@/src/lib/mapSync/recoveredActions';
import { restoreDeletedText, type DeletedText } from '@/src/lib/model/commands/deletedTexts';
import { discardTextVersions } from '@/src/lib/model/commands/textVersions';
import { createId } from '@/src/lib/model/ids';
import { getNotePlainText } from '@/src/lib/model/notes/noteText';

import { ExpandableText, RecoveredActions, RecoveredBlock } from './RecoveredBlock';

export function DeletedTextCard({ deletedText }: { deletedText: DeletedText }): ReactElement {
  const { topic, versions } = deletedText;
  const editor = useEditor();
  const canEdit = useCanEdit();
  const plainText = `${topic.text}\n${getNotePlainText(topic.note)}`.trim();

  const restoreText = (): void => {
    if (editor.execute(restoreDeletedText(editor.document, deletedText, createId)))
      editor.showUndoToast('Text restored');
  };
  const discardText = (): void => {
    if (editor.execute(discardTextVersions(versions))) editor.showUndoToast('Text discarded');
  };

  return (
    <Card>
      <ListRow
        leading={<IconTile icon="trash-outline" color={colors.warning} />}
        title="From a deleted topic"
        caption="Whoever deleted it hadn't seen this text"
      />
      <RecoveredBlock>
        <ExpandableText text={plainText} />
        <RecoveredActions>
          {canEdit && <Button label="Restore" variant="outline" size="pill" onPress={restoreText} />}
          <Button
            label="Copy"
            variant="secondary"
            size="pill"
            onPress={() => void copyRecoveredText(plainText)}
          />
          {canEdit && <Button label="Discard" variant="dangerLink" size="pill" onPress={discardText} />}
        </RecoveredActions>
      </RecoveredBlock>
    </Card>
  );
}
