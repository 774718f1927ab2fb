import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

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
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" style={styles.notice}>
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
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.toolbar,
  },
  texts: { flex: 1 },
});
