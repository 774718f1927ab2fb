import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/constants/tokens';
import { navigateBack } from '@/src/lib/navigation';

import { AppText, COMPACT_MAX_FONT_SCALE } from './AppText';
import { IconButton } from './IconButton';

/** Bottom padding that keeps a tab's scrolling content clear of the floating tab bar. */
export function useTabBarClearance(): number {
  return useSafeAreaInsets().bottom + sizes.tabBarHeight + spacing.xl;
}

interface ScreenProps {
  /** "tab" has a large title, "stack" a back button and a title, "plain" no header. */
  kind: 'tab' | 'stack' | 'plain';
  title?: string;
  headerAction?: ReactNode;
  onBack?: () => void;
  /** Pass false when `children` is a list that scrolls and pads itself. */
  scrollable?: boolean;
  /** Drawn behind the content. */
  background?: ReactNode;
  children: ReactNode;
}

export function Screen({
  kind,
  title,
  headerAction,
  onBack = navigateBack,
  scrollable = true,
  background,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarClearance = useTabBarClearance();
  const paddingBottom = kind === 'tab' ? tabBarClearance : insets.bottom + spacing.xl;
  return (
    <View style={styles.page}>
      {background}
      <View
        style={[
          styles.safeArea,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <View style={styles.column}>
          {kind !== 'plain' && (
            <View style={[styles.header, kind === 'stack' && styles.stackHeader]}>
              {kind === 'stack' && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
              <View style={styles.title}>
                {title ? (
                  <AppText
                    variant={kind === 'tab' ? 'tabTitle' : 'title'}
                    role="heading"
                    numberOfLines={1}
                    maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                  >
                    {title}
                  </AppText>
                ) : null}
              </View>
              {headerAction}
            </View>
          )}
          {scrollable ? (
            <KeyboardAwareScrollView
              bottomOffset={sizes.control * 2}
              keyboardShouldPersistTaps="handled"
              tabIndex={0}
              contentContainerStyle={[styles.content, { paddingBottom }]}
            >
              {children}
            </KeyboardAwareScrollView>
          ) : (
            children
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  safeArea: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth },
  header: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  stackHeader: { minHeight: 60, paddingLeft: spacing.xs },
  title: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.gutter, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
