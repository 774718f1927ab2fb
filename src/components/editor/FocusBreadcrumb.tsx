import { Fragment, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/constants/tokens';
import { useBackHandler } from '@/src/lib/device/backHandler';
import { useDocumentValue, useEditor, useEditorState } from '@/src/lib/editor/editorContext';
import { ROOT_TOPIC_ID } from '@/src/lib/model/records';
import { getTopicLabel } from '@/src/lib/model/text';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';

export const BREADCRUMB_HEIGHT = sizes.touchTarget;

export function FocusBreadcrumb(): ReactElement {
  const editor = useEditor();
  const focusTopicId = useEditorState((state) => state.focusTopicId ?? ROOT_TOPIC_ID);
  const pathTopics = useDocumentValue((document) =>
    [focusTopicId, ...document.getAncestorIds(focusTopicId)]
      .reverse()
      .flatMap((id) => document.getTopic(id) ?? []),
  );
  const scrollRef = useRef<ScrollView>(null);
  const showWholeMap = (): void => editor.focusBranch(ROOT_TOPIC_ID);
  useBackHandler(showWholeMap);
  return (
    <View role="navigation" aria-label="Focused branch" style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
        contentContainerStyle={styles.path}
      >
        {pathTopics.map(({ id, text }, index) => (
          <Fragment key={id}>
            {index > 0 && <Icon name="chevron-forward" size={14} tone="tertiary" />}
            <Touchable onPress={() => editor.focusBranch(id)} style={styles.segment}>
              <AppText variant="label" tone={id === focusTopicId ? 'accent' : 'secondary'} numberOfLines={1}>
                {getTopicLabel(text)}
              </AppText>
            </Touchable>
          </Fragment>
        ))}
      </ScrollView>
      <IconButton icon="close" label="Show the whole map" iconSize={20} onPress={showWholeMap} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: BREADCRUMB_HEIGHT,
    flexDirection: 'row',
    paddingRight: spacing.xs,
    backgroundColor: colors.toolbar,
  },
  path: { alignItems: 'center', paddingHorizontal: spacing.sm },
  segment: {
    height: BREADCRUMB_HEIGHT,
    maxWidth: 180,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});
