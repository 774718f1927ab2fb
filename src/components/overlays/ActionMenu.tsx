import { useEffect, type ReactElement } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '@/constants/tokens';
import { useBackHandler } from '@/src/lib/device/backHandler';
import type { MenuOptions } from '@/src/lib/overlays/dialogs';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Entrance } from '../Entrance';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

export function ActionMenu({
  options,
  onClose,
}: {
  options: MenuOptions;
  onClose: () => void;
}): ReactElement {
  const insets = useSafeAreaInsets();
  useBackHandler(onClose);
  // The keyboard would cover the menu.
  useEffect(() => Keyboard.dismiss(), []);
  const items = options.items.filter((item) => item !== false);
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.scrim,
        { paddingTop: insets.top + spacing.md, paddingBottom: insets.bottom + spacing.md },
      ]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Entrance
        role="dialog"
        aria-modal
        aria-label={options.title ?? 'Actions'}
        onAccessibilityEscape={onClose}
        style={styles.menu}
      >
        <ScrollView bounces={false} style={styles.scroller}>
          <Card style={styles.card}>
            {options.title ? (
              <AppText variant="label" tone="secondary" numberOfLines={1} style={styles.title}>
                {options.title}
              </AppText>
            ) : null}
            {items.map((item, index) => (
              <ListRow
                key={index}
                title={item.label}
                caption={item.caption}
                icon={item.icon}
                tone={item.destructive ? 'danger' : 'primary'}
                disabled={item.disabled}
                role={item.selected === undefined ? 'button' : 'radio'}
                aria-checked={item.selected}
                trailing={item.selected && <Icon name="checkmark" tone="accent" />}
                onPress={() => {
                  onClose();
                  item.onPress();
                }}
              />
            ))}
          </Card>
        </ScrollView>
        <Button label="Cancel" variant="secondary" onPress={onClose} style={styles.cancel} />
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    backgroundColor: colors.sheetScrim,
  },
  menu: { flexShrink: 1, width: '100%', maxWidth: sizes.maxContentWidth, gap: spacing.sm },
  scroller: { flexGrow: 0, borderRadius: radii.largeCard },
  card: { backgroundColor: colors.menu },
  title: { marginHorizontal: spacing.lg, marginVertical: spacing.md, textAlign: 'center' },
  cancel: { borderRadius: radii.largeCard, backgroundColor: colors.page },
});
