import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/tokens';
import type { PeerSelection } from '@/src/lib/canvas/canvasView';
import { useDocumentValue, useEditor, useEditorState } from '@/src/lib/editor/editorContext';
import type { DetailsTab } from '@/src/lib/editor/editorState';
import { handleTap } from '@/src/lib/editor/handleTap';
import type { OutlineRow } from '@/src/lib/model/outlineRows';
import { getTopicLabel } from '@/src/lib/model/text';

import { AppText } from '../../AppText';
import { Avatar } from '../../Avatar';
import { Badge } from '../../Badge';
import { Icon, type IconName } from '../../Icon';
import { IconButton } from '../../IconButton';
import { Touchable } from '../../Touchable';
import { getOutlineIndent } from './outlineIndent';

const TEXT_VARIANTS_BY_DEPTH = ['section', 'rowTitle'] as const;

interface DetailIndicator {
  tab: DetailsTab;
  icon: IconName;
}

function DetailsButton({ row: { topic } }: { row: OutlineRow }): ReactElement | null {
  const editor = useEditor();
  const hasFiles = useDocumentValue((document) => document.getAttachments(topic.id).length > 0);
  const indicators: DetailIndicator[] = [];
  if (topic.note !== '') indicators.push({ tab: 'note', icon: 'document-text-outline' });
  if (topic.links.length > 0) indicators.push({ tab: 'links', icon: 'link-outline' });
  if (hasFiles) indicators.push({ tab: 'files', icon: 'attach-outline' });
  const [firstIndicator] = indicators;
  if (!firstIndicator) return null;
  return (
    <Touchable
      aria-label={`Open ${indicators.map(({ tab }) => tab).join(', ')} of ${getTopicLabel(topic.text)}`}
      onPress={() => handleTap(editor, { kind: 'badge', topicId: topic.id, badge: firstIndicator.tab })}
      style={styles.details}
    >
      {indicators.map(({ icon }) => (
        <Icon key={icon} name={icon} size={16} tone="secondary" />
      ))}
    </Touchable>
  );
}

interface OutlineItemProps {
  row: OutlineRow;
  peer?: PeerSelection;
  onLongPress: () => void;
}

export function OutlineItem({ row, peer, onLongPress }: OutlineItemProps): ReactElement {
  const { topic, depth, isFolded } = row;
  const topicId = topic.id;
  const editor = useEditor();
  const isSelected = useEditorState((state) => state.selectedTopicId === topicId);
  const text = useEditorState((state) => (state.draft?.topicId === topicId ? state.draft.text : topic.text));
  const task = useDocumentValue((document) => document.getTask(topicId));
  const descendantCount = useDocumentValue((document) => document.getBranchStats(topicId).topicCount - 1);
  const label = getTopicLabel(text);
  const isFoldable = descendantCount > 0 && (depth > 0 || isFolded);
  return (
    <View
      style={[
        styles.row,
        { paddingLeft: getOutlineIndent(Math.max(0, depth - 1)) },
        isSelected && styles.selected,
      ]}
    >
      {isFoldable ? (
        <IconButton
          icon={isFolded ? 'chevron-forward' : 'chevron-down'}
          label={`${isFolded ? 'Unfold' : 'Fold'} ${label}`}
          iconSize={18}
          tone="secondary"
          onPress={() => handleTap(editor, { kind: 'foldToggle', topicId })}
        />
      ) : (
        <View style={styles.marker}>
          <View style={[styles.bullet, depth === 0 && styles.topBullet]} />
        </View>
      )}
      <Touchable
        aria-label={`${label}, level ${depth + 1}${isSelected ? ', selected' : ''}`}
        onPress={() => handleTap(editor, { kind: 'topic', topicId }, isSelected)}
        onLongPress={onLongPress}
        accessibilityActions={[{ name: 'longpress', label: 'Topic menu' }]}
        onAccessibilityAction={onLongPress}
        style={styles.main}
      >
        <AppText
          variant={TEXT_VARIANTS_BY_DEPTH[depth] ?? 'body'}
          tone={text.trim() === '' ? 'tertiary' : 'primary'}
          style={styles.text}
        >
          {label}
        </AppText>
        {isFolded && <Badge label={String(descendantCount)} />}
        {peer && <Avatar name={peer.name} color={peer.color} size={24} />}
      </Touchable>
      <DetailsButton row={row} />
      {task && (
        <IconButton
          role="checkbox"
          aria-checked={task.done}
          icon={task.done ? 'checkbox' : 'square-outline'}
          label={`Task: ${label}`}
          iconSize={20}
          tone={task.done ? 'accent' : 'secondary'}
          onPress={() => handleTap(editor, { kind: 'taskCheckbox', topicId })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  marker: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bullet: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.textTertiary },
  topBullet: { width: 12, height: 12, backgroundColor: colors.accent },
  main: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
    paddingRight: spacing.sm,
  },
  text: { flexShrink: 1 },
  details: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
