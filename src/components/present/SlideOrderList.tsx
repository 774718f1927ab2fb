import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { spacing } from '@/constants/tokens';
import { useEditor } from '@/src/lib/editor/editorContext';
import { moveSlide, toggleSlide } from '@/src/lib/model/commands/slides';
import type { Topic } from '@/src/lib/model/records';
import { getTopicLabel } from '@/src/lib/model/text';
import { promptText, showMenu } from '@/src/lib/overlays/dialogs';

import { Divider } from '../Card';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { SlideNumber } from './SlideNumber';

/** Resolves with the new zero-based index, or null when the user cancels. */
async function promptSlideIndex(index: number, slideCount: number): Promise<number | null> {
  const positionSchema = z.int().min(1).max(slideCount);
  const position = await promptText({
    title: 'Move slide',
    label: 'Position',
    initialValue: String(index + 1),
    confirmLabel: 'Move',
    schema: z
      .string()
      .refine(
        (text) => positionSchema.safeParse(Number(text)).success,
        `Enter a number from 1 to ${slideCount}.`,
      ),
    inputProps: { inputMode: 'numeric' },
  });
  return position === null ? null : Number(position) - 1;
}

interface SlideRowProps {
  topic: Topic;
  index: number;
  slideCount: number;
}

function SlideRow({ topic, index, slideCount }: SlideRowProps): ReactElement {
  const editor = useEditor();
  const label = getTopicLabel(topic.text);
  const isFirst = index === 0;
  const isLast = index === slideCount - 1;

  function moveToIndex(toIndex: number | null): void {
    if (toIndex !== null) editor.execute(moveSlide(editor.document, topic.id, toIndex));
  }

  function removeSlide(): void {
    if (editor.execute(toggleSlide(editor.document, topic.id))) editor.showUndoToast('Slide removed');
  }

  function openMenu(): void {
    showMenu({
      title: label,
      items: [
        !isFirst && { label: 'Move to start', icon: 'arrow-up-outline', onPress: () => moveToIndex(0) },
        !isLast && {
          label: 'Move to end',
          icon: 'arrow-down-outline',
          onPress: () => moveToIndex(slideCount - 1),
        },
        slideCount > 2 && {
          label: 'Move to position',
          icon: 'swap-vertical-outline',
          onPress: () => void promptSlideIndex(index, slideCount).then(moveToIndex),
        },
        { label: 'Remove slide', icon: 'remove-circle-outline', destructive: true, onPress: removeSlide },
      ],
    });
  }

  return (
    <ListRow
      title={label}
      aria-label={`Slide ${index + 1}: ${label}`}
      leading={<SlideNumber value={index + 1} />}
      onPress={openMenu}
      action={
        <View style={styles.moveButtons}>
          <IconButton
            icon="arrow-up"
            label={`Move ${label} up`}
            iconSize={20}
            disabled={isFirst}
            onPress={() => moveToIndex(index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={`Move ${label} down`}
            iconSize={20}
            disabled={isLast}
            onPress={() => moveToIndex(index + 1)}
          />
        </View>
      }
    />
  );
}

interface SlideOrderListProps {
  slides: Topic[];
  footer: ReactElement;
}

export function SlideOrderList({ slides, footer }: SlideOrderListProps): ReactElement {
  return (
    <FlashList
      data={slides}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Divider}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      renderItem={({ item, index }) => <SlideRow topic={item} index={index} slideCount={slides.length} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xs },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  moveButtons: { flexDirection: 'row' },
});
