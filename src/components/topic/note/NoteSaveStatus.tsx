import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/tokens';
import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { useSessionStatus } from '@/src/lib/editor/editorContext';
import type { NoteDraftState } from '@/src/lib/topic/noteDraft';

const APPEARANCES = {
  saved: { label: 'Saved', icon: 'checkmark', tone: 'secondary' },
  queued: { label: 'Saved offline', icon: 'cloud-offline-outline', tone: 'secondary' },
  unsaved: { label: 'Saving…', icon: 'ellipsis-horizontal', tone: 'secondary' },
  tooLong: { label: 'Not saved', icon: 'alert-circle-outline', tone: 'danger' },
} as const;

export function NoteSaveStatus({ status }: Pick<NoteDraftState, 'status'>): ReactElement {
  const isQueued = useSessionStatus(({ isOffline, pendingCount }) => isOffline && pendingCount > 0);
  const { label, icon, tone } = APPEARANCES[status === 'saved' && isQueued ? 'queued' : status];
  return (
    <View style={styles.status}>
      <Icon name={icon} size={14} tone={tone} />
      <AppText variant="caption" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
