import type { ReactElement } from 'react';

import { colors } from '@/constants/tokens';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { IconTile, ListRow } from '@/src/components/ListRow';
import { useCanEdit, useEditor } from '@/src/lib/editor/editorContext';
import { copyRecoveredText } from '@/src/lib/mapSync/recoveredActions';
import {
  discardTextVersions,
  restoreTextVersion,
  type TextConflict,
} from '@/src/lib/model/commands/textVersions';
import { createId } from '@/src/lib/model/ids';
import { getNotePlainText } from '@/src/lib/model/notes/noteText';
import type { RecoveredText } from '@/src/lib/model/records';
import { formatCount, getTopicLabel } from '@/src/lib/model/text';

import { ExpandableText, RecoveredActions, RecoveredBlock } from './RecoveredBlock';

/** The current value of a topic's text or note, beside the versions that it displaced. */
export function TextConflictCard({ conflict }: { conflict: TextConflict }): ReactElement {
  const { topic, field, versions } = conflict;
  const editor = useEditor();
  const canEdit = useCanEdit();
  const getPlainText = (value: string): string => (field === 'note' ? getNotePlainText(value) : value);

  const restoreVersion = (version: RecoveredText): void => {
    if (editor.execute(restoreTextVersion(editor.document, version, createId)))
      editor.showUndoToast('Version restored');
  };
  const keepCurrentVersion = (): void => {
    editor.execute(discardTextVersions(versions));
    editor.showUndoToast(`${formatCount(versions.length, 'version')} discarded`);
  };

  return (
    <Card>
      <ListRow
        leading={<IconTile icon="git-compare-outline" color={colors.warning} />}
        title={getTopicLabel(topic.text)}
        caption={`${formatCount(versions.length + 1, 'version')} of this topic's ${field}`}
      />
      <RecoveredBlock>
        <AppText variant="label" tone="accent">
          In the map now
        </AppText>
        <ExpandableText text={getPlainText(topic[field])} />
        {canEdit && (
          <RecoveredActions>
            <Button label="Keep only this" variant="secondary" size="pill" onPress={keepCurrentVersion} />
          </RecoveredActions>
        )}
      </RecoveredBlock>
      {versions.map((version) => (
        <RecoveredBlock key={version.id}>
          <AppText variant="label" tone="warning">
            Replaced version
          </AppText>
          <ExpandableText text={getPlainText(version.value)} />
          <RecoveredActions>
            {canEdit && (
              <Button label="Restore" variant="outline" size="pill" onPress={() => restoreVersion(version)} />
            )}
            <Button
              label="Copy"
              variant="secondary"
              size="pill"
              onPress={() => void copyRecoveredText(getPlainText(version.value))}
            />
          </RecoveredActions>
        </RecoveredBlock>
      ))}
    </Card>
  );
}
