import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, effects, radii, sizes, spacing } from '@/constants/tokens';
import { useOverdueTaskCount } from '@/src/lib/tasks/useOverdueTaskCount';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { LogoMark } from '../LogoMark';
import { Touchable } from '../Touchable';

const TABS = [
  { routeName: 'tasks', label: 'My Tasks' },
  { routeName: 'index', label: 'My Maps' },
  { routeName: 'account', label: 'Account' },
] as const;
const MAX_BADGE_COUNT = 99;

interface TabIconProps {
  routeName: (typeof TABS)[number]['routeName'];
  isSelected: boolean;
  badgeCount: number;
}

function TabIcon({ routeName, isSelected, badgeCount }: TabIconProps): ReactElement {
  const color = isSelected ? colors.accent : colors.inactiveIcon;
  if (routeName === 'index') {
    return (
      <View style={[styles.disc, isSelected && styles.selectedDisc]}>
        <LogoMark size={34} color={color} />
      </View>
    );
  }
  return (
    <View>
      <Icon
        name={routeName === 'tasks' ? 'checkbox-outline' : 'person-circle-outline'}
        size={26}
        color={color}
      />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="badge" tone="onAccent" allowFontScaling={false} numberOfLines={1}>
            {Math.min(badgeCount, MAX_BADGE_COUNT)}
          </AppText>
        </View>
      )}
    </View>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const overdueCount = useOverdueTaskCount();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <LinearGradient
        colors={effects.tabBarFade}
        locations={[0, 0.32, 0.55]}
        style={[StyleSheet.absoluteFill, styles.fade]}
      />
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, label }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const badgeCount = routeName === 'tasks' ? overdueCount : 0;
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              aria-label={badgeCount > 0 ? `${label}, ${badgeCount} overdue` : label}
              feedback="shrink"
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <TabIcon routeName={routeName} isSelected={isSelected} badgeCount={badgeCount} />
              <AppText
                variant="caption"
                tone={isSelected ? 'accent' : 'secondary'}
                maxFontSizeMultiplier={1.3}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingTop: spacing.md,
    pointerEvents: 'box-none',
  },
  fade: { pointerEvents: 'none' },
  tabs: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: spacing.lg,
  },
  tab: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', gap: 2 },
  disc: {
    width: 66,
    height: 66,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderEmphasis,
    backgroundColor: colors.tabBar,
  },
  selectedDisc: { borderColor: colors.accent, boxShadow: effects.accentGlow },
  badge: {
    position: 'absolute',
    top: -6,
    right: -12,
    width: 22,
    alignItems: 'center',
    paddingVertical: 1,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.tabBar,
    backgroundColor: colors.danger,
  },
});
