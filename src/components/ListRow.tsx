import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/tokens';

import { AppText, type Tone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const TITLE_LINE_COUNT = 2;
const CAPTION_LINE_COUNT = 4;

interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled' | 'onLongPress'
> {
  title: string;
  caption?: string;
  tone?: Tone;
  captionTone?: Tone;
  /** Makes a settings row: a bare icon and a regular-weight title. */
  icon?: IconName;
  leading?: ReactNode;
  /** Non-interactive content at the end of the pressable area. */
  trailing?: ReactNode;
  /** A separate control after the pressable area. */
  action?: ReactNode;
  chevron?: boolean;
  onPress?: () => void;
  /** Extra content under the caption. */
  children?: ReactNode;
}

export function ListRow({
  title,
  caption,
  tone = 'primary',
  captionTone = 'secondary',
  icon,
  leading,
  trailing,
  action,
  chevron,
  onPress,
  children,
  ...touchableProps
}: ListRowProps): ReactElement {
  // Larger text gets proportionally more lines, so that it is truncated no sooner.
  const lineFactor = Math.max(1, useWindowDimensions().fontScale);
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone === 'primary' ? 'secondary' : tone} />}
      {leading}
      <View style={styles.texts}>
        <AppText
          variant={icon ? 'body' : 'rowTitle'}
          tone={tone}
          numberOfLines={Math.round(TITLE_LINE_COUNT * lineFactor)}
        >
          {title}
        </AppText>
        {caption ? (
          <AppText
            variant="caption"
            tone={captionTone}
            numberOfLines={Math.round(CAPTION_LINE_COUNT * lineFactor)}
          >
            {caption}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
      {chevron && <Icon name="chevron-forward" size={18} tone="secondary" />}
    </>
  );
  const mainStyle = [styles.main, action ? styles.mainBeforeAction : null];
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable {...touchableProps} onPress={onPress} style={mainStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

/** A rounded square with an icon, for a row's `leading`. */
export function IconTile({ icon, color }: { icon: IconName; color: string }): ReactElement {
  return (
    <View style={styles.tile}>
      <Icon name={icon} color={color} />
    </View>
  );
}

interface AddRowProps {
  label: string;
  /** Such as "2 of 10". */
  countLabel?: string;
  onPress: () => void;
}

/** The last row of a card, which adds an item to it. */
export function AddRow({ label, countLabel, onPress }: AddRowProps): ReactElement {
  return (
    <ListRow
      title={label}
      tone="accent"
      onPress={onPress}
      leading={
        <View style={[styles.tile, styles.addTile]}>
          <Icon name="add" tone="accent" />
        </View>
      }
      trailing={
        <AppText variant="caption" tone="secondary">
          {countLabel}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: sizes.compactControl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  mainBeforeAction: { paddingRight: spacing.xs },
  texts: { flex: 1, minWidth: 0 },
  action: { paddingRight: spacing.sm },
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.surface,
  },
  addTile: { borderRadius: radii.pill, backgroundColor: colors.accentTint },
});
