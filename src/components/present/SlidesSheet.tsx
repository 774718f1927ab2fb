import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/tokens';
import { useEditor } from '@/src/lib/editor/editorContext';
import { useDocumentScan } from '@/src/lib/editor/useDocumentScan';
import { clearSlides, toggleSlide } from '@/src/lib/model/commands/slides';
import { getPickedSlides } from '@/src/lib/model/slides';
import { formatCount } from '@/src/lib/model/text';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { TopicPicker } from '../editor/TopicPicker';
import { EmptyState } from '../EmptyState';
import { Segments } from '../Segments';
import { Sheet } from '../Sheet';
import { SlideNumber } from './SlideNumber';
import { SlideOrderList } from './SlideOrderList';

const TABS = [
  { value: 'pick', label: 'Pick' },
  { value: 'order', label: 'Order' },
] as const;

export function SlidesSheet({ onClose }: { onClose: () => void }): ReactElement {
  const editor = useEditor();
  const { document } = editor;
  const slides = useDocumentScan(document, getPickedSlides);
  const numbersByTopicId = useMemo(() => new Map(slides.map(({ id }, index) => [id, index + 1])), [slides]);
  const hasPickedSlides = slides.length > 0;
  const [tab, setTab] = useState<'pick' | 'order'>(hasPickedSlides ? 'order' : 'pick');

  function resetSlides(): void {
    if (editor.execute(clearSlides(document))) editor.showUndoToast('Every topic is a slide again');
  }

  const orderFooter = hasPickedSlides ? (
    <Button label="Use every topic instead" variant="link" size="compact" onPress={resetSlides} />
  ) : (
    <EmptyState
      headline="Tell it in your own&nbsp;order"
      accentSuffix="own order"
      message="For now every topic is a slide, branch by branch."
    >
      <Button label="Pick topics" variant="outline" size="compact" onPress={() => setTab('pick')} />
    </EmptyState>
  );
  return (
    <Sheet title="Slides" size="full" onClose={onClose}>
      <View style={styles.tabs}>
        <Segments options={TABS} value={tab} onChange={setTab} />
      </View>
      <View style={styles.body}>
        {tab === 'order' ? (
          <SlideOrderList slides={slides} footer={orderFooter} />
        ) : (
          <>
            <AppText variant="caption" tone="secondary" style={styles.hint}>
              Tap topics in the order you want to show them.
            </AppText>
            <TopicPicker
              isChecked={({ id }) => numbersByTopicId.has(id)}
              onPick={({ id }) => editor.execute(toggleSlide(document, id))}
              renderTrailing={({ id }) => <SlideNumber value={numbersByTopicId.get(id)} />}
            />
          </>
        )}
      </View>
      <View style={styles.footer}>
        <Button
          label={hasPickedSlides ? `Present ${formatCount(slides.length, 'slide')}` : 'Present every topic'}
          icon="play"
          size="compact"
          onPress={() => editor.store.setState({ sheet: null, isPresenting: true })}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tabs: { alignSelf: 'flex-start', minWidth: 170, paddingHorizontal: spacing.gutter },
  body: { flex: 1 },
  hint: { paddingHorizontal: spacing.gutter },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
});
