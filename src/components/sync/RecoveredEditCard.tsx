import { useMemo, useState, useTransition, type ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '@/constants/tokens';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import type { IconName } from '@/src/components/Icon';
import { IconTile, ListRow } from '@/src/components/ListRow';
import {
  copyRecoveredText,
  discardRecoveredEdit,
  restoreRecoveredEdit,
} from '@/src/lib/mapSync/recoveredActions';
import { useSyncEngine } from '@/src/lib/mapSync/syncContext';
import { formatEditTime } from '@/src/lib/model/mapList';
import { formatCount } from '@/src/lib/model/text';
import { describeChanges, type TypedText } from '@/src/lib/sync/recovered/describeChanges';
import type { RecoveredEdit, RecoveredReason } from '@/src/lib/sync/recovered/recoveredStore';

import { ExpandableText, RecoveredActions, RecoveredBlock } from './RecoveredBlock';

const PREVIEW_TEXT_COUNT = 5;

const REASONS: Record<RecoveredReason, { icon: IconName; label: string }> = {
  refused: { icon: 'alert-circle-outline', label: "Couldn't be saved" },
  'access-lost': { icon: 'lock-closed-outline', label: 'You could no longer edit this map' },
  'topic-deleted': { icon: 'trash-outline', label: 'The topic was deleted' },
};

const TEXT_LABELS: Record<TypedText['kind'], string> = {
  text: 'Topic',
  note: 'Note',
  link: 'Link',
  label: 'Connection label',
  title: 'Map title',
};

/** Changes of this user that did not take effect. */
export function RecoveredEditCard({ edit }: { edit: RecoveredEdit }): ReactElement {
  const engine = useSyncEngine();
  const [isRestoring, startRestoring] = useTransition();
  const [shownAt] = useState(Date.now);
  const { texts, otherChangeCount } = useMemo(() => describeChanges(edit.changes), [edit]);
  const previewTexts = texts.slice(0, PREVIEW_TEXT_COUNT);
  const remainingCount = texts.length - previewTexts.length + otherChangeCount;
  const reason = REASONS[edit.reason];
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={reason.icon} color={colors.warning} />}
        title={edit.mapTitle}
        caption={`${reason.label} · ${formatEditTime(edit.editedAt, shownAt)}`}
      />
      <RecoveredBlock>
        {previewTexts.map(({ kind, value }, index) => (
          <View key={index}>
            <AppText variant="caption" tone="tertiary">
              {TEXT_LABELS[kind]}
            </AppText>
            <ExpandableText text={value} />
          </View>
        ))}
        {remainingCount > 0 && (
          <AppText tone="secondary">
            {texts.length > 0
              ? `And ${formatCount(remainingCount, 'more change')}`
              : `${formatCount(remainingCount, 'change')} without text, such as a move, a style or a task`}
          </AppText>
        )}
        <RecoveredActions>
          <Button
            label="Restore"
            variant="outline"
            size="pill"
            busy={isRestoring}
            onPress={() => startRestoring(() => restoreRecoveredEdit(engine, edit))}
          />
          {texts.length > 0 && (
            <Button
              label="Copy"
              variant="secondary"
              size="pill"
              onPress={() => void copyRecoveredText(texts.map(({ value }) => value).join('\n'))}
            />
          )}
          <Button
            label="Discard"
            variant="dangerLink"
            size="pill"
            onPress={() => void discardRecoveredEdit(engine, edit)}
          />
        </RecoveredActions>
      </RecoveredBlock>
    </Card>
  );
}
