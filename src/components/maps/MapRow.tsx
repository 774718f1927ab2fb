import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/tokens';
import type { ListedMap } from '@/src/lib/maps/useMaps';
import { usePendingThumbnail } from '@/src/lib/maps/usePendingThumbnail';

import { AppText } from '../AppText';
import { Divider } from '../Card';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { MapThumbnail } from './MapThumbnail';

/** The badge wraps below the texts when they would be narrower than this. */
const MIN_TEXT_WIDTH = 150;

interface MapRowProps {
  map: ListedMap;
  caption: string;
  /** Shortened before `caption` is. */
  captionPrefix?: string;
  badge?: ReactNode;
  onPress: () => void;
  onMenu: () => void;
}

function PendingMapThumbnail({ map }: { map: ListedMap }): ReactElement {
  return <MapThumbnail thumbnail={usePendingThumbnail(map)} themeId={map.themeId} />;
}

/** A row of My Maps or the Trash. */
export function MapRow({ map, caption, captionPrefix, badge, onPress, onMenu }: MapRowProps): ReactElement {
  return (
    <View testID="map-row" style={styles.row}>
      <Touchable onPress={onPress} onLongPress={onMenu} style={styles.main}>
        {map.isPending ? (
          <PendingMapThumbnail map={map} />
        ) : (
          <MapThumbnail thumbnail={map.thumbnail} themeId={map.themeId} />
        )}
        <View style={styles.details}>
          <View style={styles.texts}>
            <AppText variant="rowTitle" numberOfLines={2}>
              {map.title}
            </AppText>
            <View style={styles.captionRow}>
              {captionPrefix ? (
                <AppText variant="caption" tone="secondary" numberOfLines={1} style={styles.captionPrefix}>
                  {captionPrefix}
                </AppText>
              ) : null}
              <AppText variant="caption" tone="secondary" style={styles.caption}>
                {captionPrefix ? ` · ${caption}` : caption}
              </AppText>
            </View>
          </View>
          {badge}
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-vertical"
        iconSize={18}
        tone="tertiary"
        label={`Actions for ${map.title}`}
        onPress={onMenu}
      />
      <View style={styles.separator}>
        <Divider />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs, backgroundColor: colors.page },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.gutter,
    paddingVertical: 14,
  },
  details: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH },
  captionRow: { flexDirection: 'row' },
  captionPrefix: { flexShrink: 1 },
  caption: { flexShrink: 0, maxWidth: '100%' },
  separator: { position: 'absolute', bottom: 0, left: spacing.gutter, right: spacing.gutter },
});
