import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAP_THEMES } from '@/constants/mapThemes';
import { colors, radii, sizes, spacing } from '@/constants/tokens';
import { useDocumentValue, useEditor, useSessionStatus, useThemeId } from '@/src/lib/editor/editorContext';
import { createThumbnail } from '@/src/lib/model/thumbnail';

import { AppText } from '../../AppText';
import { MapThumbnail } from '../../maps/MapThumbnail';
import { Notice } from '../../Notice';
import { Sheet } from '../../Sheet';
import { Touchable } from '../../Touchable';

const COLUMN_COUNT = 3;
const FRAME_WIDTH = 2;
const PREVIEW_ASPECT_RATIO = 4 / 3;

export function ThemeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { session } = useEditor();
  const themeId = useThemeId();
  const isOwner = useSessionStatus(({ role }) => role === 'owner');
  const ownerName = useSessionStatus(({ map }) => map?.ownerName);
  const thumbnail = useDocumentValue(createThumbnail);
  const gridWidth = Math.min(useWindowDimensions().width, sizes.maxContentWidth) - spacing.gutter * 2;
  const columnWidth = Math.floor((gridWidth - spacing.sm * (COLUMN_COUNT - 1)) / COLUMN_COUNT);
  const previewWidth = columnWidth - FRAME_WIDTH * 2;
  return (
    <Sheet title="Theme" showsPreview onClose={onClose}>
      {!isOwner && (
        <Notice
          icon="lock-closed-outline"
          title={`Only the owner, ${ownerName}, can change the theme`}
          message="You can still colour any topic with Style."
        />
      )}
      <View role="radiogroup" aria-label="Theme" style={styles.grid}>
        {MAP_THEMES.map(({ id, name }) => (
          <Touchable
            key={id}
            role="radio"
            aria-label={name}
            aria-checked={id === themeId}
            feedback="shrink"
            disabled={!isOwner}
            onPress={() => session.updateMap({ themeId: id })}
            style={[styles.option, { width: columnWidth }]}
          >
            <View style={[styles.frame, id === themeId && styles.selectedFrame]}>
              <MapThumbnail
                thumbnail={thumbnail}
                themeId={id}
                width={previewWidth}
                height={previewWidth / PREVIEW_ASPECT_RATIO}
              />
            </View>
            <AppText
              variant="label"
              tone={id === themeId ? 'accent' : 'primary'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {name}
            </AppText>
          </Touchable>
        ))}
      </View>
      <AppText variant="caption" tone="secondary">
        A theme sets the defaults. Colours and shapes chosen for a topic stay as they are.
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
  option: { alignItems: 'center', gap: spacing.xs },
  frame: { borderRadius: radii.small + FRAME_WIDTH, borderWidth: FRAME_WIDTH, borderColor: colors.border },
  selectedFrame: { borderColor: colors.accent },
});
