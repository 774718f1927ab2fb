import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/tokens';
import { useDocumentValue, useEditor } from '@/src/lib/editor/editorContext';
import { styleTopic, type TopicStyle } from '@/src/lib/model/commands/editTopic';
import { TOPIC_SHAPES, type TopicShape } from '@/src/lib/model/records';

import { Button } from '../../Button';
import { Chip, ChipRow } from '../../Chip';
import type { IconName } from '../../Icon';
import { Segments } from '../../Segments';
import { Sheet } from '../../Sheet';
import { ColorPicker } from './ColorPicker';
import { IconPicker } from './IconPicker';

const TABS = [
  { value: 'colors', label: 'Colour and shape' },
  { value: 'icon', label: 'Icon' },
] as const;

const SHAPE_OPTIONS: Record<TopicShape, { label: string; icon: IconName }> = {
  rounded: { label: 'Rounded', icon: 'ellipse-outline' },
  rectangle: { label: 'Rectangle', icon: 'square-outline' },
  line: { label: 'Line', icon: 'remove-outline' },
};

const DEFAULT_STYLE: TopicStyle = { icon: null, fillColor: null, textColor: null, shape: null };

export function TopicStyleSheet({
  topicId,
  onClose,
}: {
  topicId: string;
  onClose: () => void;
}): ReactElement | null {
  const editor = useEditor();
  const topic = useDocumentValue((document) => document.getTopic(topicId));
  const hasChildren = useDocumentValue((document) => document.getChildIds(topicId).length > 0);
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('colors');
  if (!topic) return null;

  const { icon, fillColor, textColor, shape } = topic;
  const applyStyle = (style: Partial<TopicStyle>): void =>
    void editor.execute(styleTopic(editor.document, topicId, style, 'topic'));

  function applyToBranch(): void {
    const result = styleTopic(
      editor.document,
      topicId,
      tab === 'icon' ? { icon } : { fillColor, textColor, shape },
      'branch',
    );
    if (editor.execute(result) && result.ok && result.patches.length > 0)
      editor.showUndoToast('Applied to the branch');
  }

  return (
    <Sheet title="Style" showsPreview onClose={onClose}>
      <View style={styles.content}>
        <View style={styles.tabs}>
          <Segments options={TABS} value={tab} onChange={setTab} />
        </View>
        {tab === 'icon' ? (
          <IconPicker value={icon} onChange={(value) => applyStyle({ icon: value })} />
        ) : (
          <>
            <ColorPicker
              title="Fill"
              value={fillColor}
              onChange={(value) => applyStyle({ fillColor: value })}
            />
            <ColorPicker
              title="Text"
              value={textColor}
              onChange={(value) => applyStyle({ textColor: value })}
            />
            <ChipRow>
              {TOPIC_SHAPES.map((option) => (
                <Chip
                  key={option}
                  {...SHAPE_OPTIONS[option]}
                  selected={option === shape}
                  onPress={() => applyStyle({ shape: option === shape ? null : option })}
                />
              ))}
            </ChipRow>
          </>
        )}
        <View style={styles.buttons}>
          <Button
            label="Reset"
            variant="secondary"
            size="compact"
            onPress={() => applyStyle(DEFAULT_STYLE)}
            style={styles.button}
          />
          <Button
            label="Apply to branch"
            variant="outline"
            size="compact"
            disabled={!hasChildren}
            onPress={applyToBranch}
            style={styles.button}
          />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, marginTop: -spacing.sm },
  tabs: { alignSelf: 'flex-start', minWidth: 220, maxWidth: '100%' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
