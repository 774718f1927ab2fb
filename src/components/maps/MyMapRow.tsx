import { memo, useEffect, useRef, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { colors, spacing } from '@/constants/tokens';
import { useUserId } from '@/src/lib/account/session';
import type { MapActions } from '@/src/lib/maps/useMapActions';
import type { ListedMap } from '@/src/lib/maps/useMaps';
import { useOpenMap } from '@/src/lib/maps/useOpenMap';
import { formatEditTime } from '@/src/lib/model/mapList';
import { ROLE_LABELS } from '@/src/lib/model/sharing/members';
import { showMenu } from '@/src/lib/overlays/dialogs';

import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { MapRow } from './MapRow';

interface MyMapRowProps {
  map: ListedMap;
  now: number;
  /** A ref, so that new action functions do not render every row again. */
  actionsRef: RefObject<MapActions>;
}

export const MyMapRow = memo(function MyMapRow({ map, now, actionsRef }: MyMapRowProps): ReactElement {
  const role = map.roles[useUserId()] ?? 'viewer';
  const openMap = useOpenMap();
  const isOwner = role === 'owner';
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipingRef = useRef(false);
  // The list recycles this component for other maps.
  useEffect(() => {
    swipeableRef.current?.reset();
    isSwipingRef.current = false;
  }, [map.id]);

  const removal = isOwner
    ? ({ label: 'Delete', icon: 'trash-outline', onPress: () => actionsRef.current.deleteMap(map) } as const)
    : ({ label: 'Leave', icon: 'exit-outline', onPress: () => actionsRef.current.leaveMap(map) } as const);
  const editTime = formatEditTime(map.updatedAt, now);
  const editCaption = isOwner ? `Edited ${editTime}` : editTime;

  function handlePress(): void {
    // A swipe with a mouse also ends in a press.
    if (!isSwipingRef.current) void openMap(map.id);
  }

  function showRowMenu(): void {
    showMenu({
      title: map.title,
      items: [
        isOwner && {
          label: 'Rename',
          icon: 'create-outline',
          onPress: () => actionsRef.current.renameMap(map),
        },
        {
          label: 'Duplicate',
          icon: 'duplicate-outline',
          onPress: () => actionsRef.current.duplicateMap(map),
        },
        { ...removal, destructive: true },
      ],
    });
  }

  async function handleSwipe(): Promise<void> {
    await removal.onPress();
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableWillOpen={handleSwipe}
      onSwipeableWillClose={() => (isSwipingRef.current = false)}
      renderRightActions={() => (
        <View aria-hidden style={styles.swipeAction}>
          <Icon name={removal.icon} tone="onAccent" />
          <AppText variant="label" tone="onAccent" allowFontScaling={false}>
            {removal.label}
          </AppText>
        </View>
      )}
    >
      <MapRow
        map={map}
        caption={map.isPending ? 'Waiting to sync' : editCaption}
        captionPrefix={isOwner ? undefined : map.ownerName}
        badge={<Badge label={ROLE_LABELS[role]} variant={isOwner ? 'accent' : 'neutral'} />}
        onPress={handlePress}
        onMenu={showRowMenu}
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  swipeAction: {
    width: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.danger,
  },
});
