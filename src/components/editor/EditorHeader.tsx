import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getMapTheme } from '@/constants/mapThemes';
import { colors, effects, sizes, spacing } from '@/constants/tokens';
import { useEditor, useSessionStatus, useThemeId } from '@/src/lib/editor/editorContext';
import { useMapMenu } from '@/src/lib/editor/useMapMenu';
import { navigateBack } from '@/src/lib/navigation';

import { AppText, COMPACT_MAX_FONT_SCALE } from '../AppText';
import { IconButton } from '../IconButton';
import { PresenceAvatars } from '../share/PresenceAvatars';
import { Touchable } from '../Touchable';
import { EDITOR_HEADER_HEIGHT } from './editorMetrics';

export const EditorHeader = memo(function EditorHeader(): ReactElement {
  const editor = useEditor();
  const safeArea = useSafeAreaInsets();
  const title = useSessionStatus((status) => status.map?.title ?? '');
  const { isLight } = getMapTheme(useThemeId());
  const { showMapMenu, renameMap } = useMapMenu();

  function startSearch(): void {
    editor.textEntry.finishEntry();
    editor.store.setState({ isSearching: true, connect: null });
  }

  return (
    <View
      style={[
        styles.header,
        { paddingTop: safeArea.top, paddingLeft: safeArea.left, paddingRight: safeArea.right },
      ]}
    >
      {!isLight && <LinearGradient colors={effects.headerFade} style={styles.fade} />}
      <View style={styles.row}>
        <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />
        <Touchable onPress={renameMap} accessibilityHint="Renames the map" style={styles.title}>
          <AppText variant="title" numberOfLines={1} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {title}
          </AppText>
        </Touchable>
        <PresenceAvatars />
        <IconButton icon="search-outline" label="Search this map" onPress={startSearch} />
        <IconButton icon="ellipsis-horizontal" label="Map menu" onPress={showMapMenu} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { backgroundColor: colors.header },
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -spacing.xl,
    height: spacing.xl,
    pointerEvents: 'none',
  },
  row: {
    height: EDITOR_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
