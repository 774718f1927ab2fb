import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { colors, radii, spacing } from '@/constants/tokens';
import { AppText, COMPACT_MAX_FONT_SCALE, type Tone } from '@/src/components/AppText';
import { Icon, type IconName } from '@/src/components/Icon';
import { useEditor, useSessionStatus } from '@/src/lib/editor/editorContext';
import { useSyncSummary } from '@/src/lib/mapSync/syncContext';

/** Online, an edit is normally saved within this time, and the chip would only flicker. */
const SLOW_SYNC_DELAY_MS = 1_500;

interface StatusChipProps {
  icon: IconName;
  label: string;
  tone?: Tone;
}

function StatusChip({ icon, label, tone = 'warning' }: StatusChipProps): ReactElement {
  return (
    <View role="status" aria-live="polite" style={styles.chip}>
      <Icon name={icon} size={16} tone={tone} />
      <AppText
        variant="label"
        tone={tone}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

/** The open map's sync state. Draws nothing while all is well. */
export function SyncChip(): ReactElement | null {
  const { mapId } = useEditor();
  const isStorageFull = useSyncSummary((summary) => summary.isStorageFull);
  const isOverLimit = useSyncSummary((summary) => summary.overLimitMaps.some(({ id }) => id === mapId));
  const pendingCount = useSessionStatus((status) => status.pendingCount);
  const isOffline = useSessionStatus((status) => status.isOffline);
  const isComplete = useSessionStatus((status) => status.isComplete);
  const [isSyncSlow] = useDebounce(pendingCount > 0, SLOW_SYNC_DELAY_MS);

  if (pendingCount === 0 && isOffline && !isComplete)
    return <StatusChip icon="cloud-offline-outline" label="You're offline · Map partly loaded" />;
  if (pendingCount === 0 && !isComplete)
    return <StatusChip icon="cloud-download-outline" tone="secondary" label="Loading topics" />;
  if (pendingCount === 0)
    return isOffline ? <StatusChip icon="cloud-offline-outline" label="You're offline" /> : null;
  if (isOverLimit) {
    return <StatusChip icon="hourglass-outline" label="Waiting for room in your plan" />;
  }
  if (!isOffline && !isSyncSlow) return null;
  const label = `Waiting to sync · ${pendingCount.toLocaleString('en-US')}`;
  if (isStorageFull)
    return <StatusChip icon="warning-outline" tone="danger" label={`${label} · Storage full`} />;
  return <StatusChip icon={isOffline ? 'cloud-offline-outline' : 'cloud-upload-outline'} label={label} />;
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 36,
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.largeCard,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.toolbar,
    pointerEvents: 'none',
  },
  label: { flexShrink: 1 },
});
