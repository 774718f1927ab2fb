import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

/** At font scale 1. `action` wraps to its own line rather than leave the text less than this. */
const MIN_CONTENT_WIDTH = 160;

interface NoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: 'primary' | 'accent' | 'warning' | 'danger';
  /** A control at the end of the notice. */
  action?: ReactNode;
}

/** An inline banner: offline, a failure with its reason, or an explanation. */
export function Notice({ icon, title, message, tone = 'primary', action }: NoticeProps): ReactElement {
  const flexBasis = MIN_CONTENT_WIDTH * useWindowDimensions().fontScale;
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" style={styles.notice}>
      <View style={[styles.content, { flexBasis }]}>
        <Icon name={icon} size={20} tone={tone} />
        <View style={styles.texts}>
          <AppText variant="label" tone={tone}>
            {title}
          </AppText>
          {message ? (
            <AppText variant="caption" tone="secondary">
              {message}
            </AppText>
          ) : null}
        </View>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.toolbar,
  },
  content: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
