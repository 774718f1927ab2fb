import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDebouncedCallback } from 'use-debounce';

import { colors, radii, sizes, spacing } from '@/constants/tokens';
import { useBackHandler } from '@/src/lib/device/backHandler';
import { useKeyboardHeight } from '@/src/lib/device/useKeyboardHeight';
import { registerOpenSheet } from '@/src/lib/overlays/sheets';

import { AppText, COMPACT_MAX_FONT_SCALE } from './AppText';
import { IconButton } from './IconButton';

export const PREVIEW_SHEET_HEIGHT_FRACTION = 0.55;
const FULL_SNAP_POINTS = ['100%'];
/** In shorter windows the sheet also covers the screen's header. */
const MIN_HEIGHT_WITH_HEADER = 640;
/** In shorter windows, half the height is too little for a sheet's controls. */
const MIN_HEIGHT_WITH_PREVIEW = 560;
const SCREEN_HEADER_HEIGHT = 68;
const CLOSED_INDEX = -1;
const CLOSE_ANIMATION_TIMEOUT_MS = 600;

// The library gives its handle component no custom props.
const TitleContext = createContext('');

function SheetHeader(): ReactElement {
  const { close } = useBottomSheet();
  return (
    <View>
      <View style={styles.handle} />
      <View style={styles.header}>
        <AppText
          variant="title"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.title}
        >
          {use(TitleContext)}
        </AppText>
        <IconButton icon="close" label="Close" onPress={() => close()} />
      </View>
    </View>
  );
}

/** It must accept touches: on Android, a tap on transparent content would otherwise reach the backdrop's gesture. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function Backdrop({
  opacity,
  style,
  ...props
}: BottomSheetBackdropProps & { opacity: number }): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={CLOSED_INDEX}
      opacity={opacity}
      accessibilityLabel="Dismiss sheet"
      style={[style, styles.scrim]}
    />
  );
}

function DimmedBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <Backdrop {...props} opacity={1} />;
}

function LightBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <Backdrop {...props} opacity={0.1} />;
}

interface SheetProps {
  title: string;
  /** The parent must unmount the sheet in response. */
  onClose: () => void;
  /** "content" fits, pads and scrolls `children`. "full" gives them a fixed, unpadded box. */
  size?: 'content' | 'full';
  /** Caps a "content" sheet at about half the window and keeps the screen behind it visible, for live previews. */
  showsPreview?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open while mounted. Render it as the last child of a view that fills the screen. */
export function Sheet({
  title,
  onClose,
  size = 'content',
  showsPreview = false,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();
  // The library skips its onClose when a resize, such as the keyboard hiding, interrupts the closing animation.
  const scheduleClose = useDebouncedCallback(onClose, CLOSE_ANIMATION_TIMEOUT_MS);
  useBackHandler(onClose);
  useEffect(() => registerOpenSheet(), []);
  // React Native's Keyboard.dismiss blurs only a TextInput, and the note's rich-text input is not one.
  useEffect(() => () => void KeyboardController.dismiss(), []);

  const availableHeight = window.height - keyboardHeight;
  const isPreviewVisible = showsPreview && availableHeight >= MIN_HEIGHT_WITH_PREVIEW;
  const isScreenHeaderVisible = availableHeight >= MIN_HEIGHT_WITH_HEADER;
  const topInset = insets.top + (isScreenHeaderVisible ? SCREEN_HEADER_HEIGHT : spacing.sm);
  const bottomInset = keyboardHeight > 0 ? 0 : insets.bottom;
  const marginHorizontal = Math.max(0, (window.width - sizes.maxContentWidth) / 2);
  const isFullSize = size === 'full';
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      // VoiceOver's escape gesture reaches only native ancestors.
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={[styles.overlay, { bottom: keyboardHeight }]}
    >
      <TitleContext value={title}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          snapPoints={isFullSize ? FULL_SNAP_POINTS : undefined}
          enableDynamicSizing={!isFullSize}
          maxDynamicContentSize={isPreviewVisible ? window.height * PREVIEW_SHEET_HEIGHT_FRACTION : undefined}
          enablePanDownToClose
          // Over-drag adds padding below the sheet, which lets a browser scroll the header out of view.
          enableOverDrag={false}
          overDragResistanceFactor={0}
          enableContentPanningGesture={false}
          topInset={topInset}
          handleComponent={SheetHeader}
          backgroundComponent={SheetBackground}
          backdropComponent={showsPreview ? LightBackdrop : DimmedBackdrop}
          onAnimate={(_fromIndex, toIndex) => toIndex === CLOSED_INDEX && scheduleClose()}
          onClose={onClose}
          style={{ marginHorizontal }}
        >
          {isFullSize ? (
            // Until the sheet's first layout, an unbounded list would mount all its rows.
            <View style={[styles.fullContent, { maxHeight: window.height, paddingBottom: bottomInset }]}>
              {children}
            </View>
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.content, { paddingBottom: bottomInset + spacing.xl }]}>{children}</View>
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </TitleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0 },
  scrim: { backgroundColor: colors.sheetScrim },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.borderEmphasis,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    paddingTop: spacing.xs,
  },
  title: { flex: 1 },
  fullContent: { flex: 1 },
  content: { gap: spacing.gutter, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
