import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/tokens';
import { useBackHandler } from '@/src/lib/device/backHandler';
import { closeImageViewer, useImageViewerStore, type ViewerImage } from '@/src/lib/files/imageViewer';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { ZoomableImage } from './ZoomableImage';

function ImageViewer({ uri, title, onSave, onShare }: ViewerImage): ReactElement {
  const [hasError, setHasError] = useState(false);
  useBackHandler(closeImageViewer);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      // VoiceOver's escape gesture reaches only native ancestors.
      collapsable={false}
      onAccessibilityEscape={closeImageViewer}
      style={[StyleSheet.absoluteFill, styles.viewer]}
    >
      {hasError ? (
        <Notice
          icon="image-outline"
          title="This picture can't be shown here"
          message="Share it to open it in another app."
        />
      ) : (
        <ZoomableImage
          uri={uri}
          label={title}
          onDismiss={closeImageViewer}
          onError={() => setHasError(true)}
        />
      )}
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.header}>
        <IconButton icon="close" label="Close picture" onPress={closeImageViewer} />
        <AppText
          variant="rowTitle"
          role="heading"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.title}
        >
          {title}
        </AppText>
        <IconButton icon="download-outline" label="Save" onPress={onSave} />
        <IconButton icon="share-outline" label="Share" onPress={onShare} />
      </SafeAreaView>
    </View>
  );
}

/** Mounted above every screen and below dialogs and toasts, which a native Modal would cover. */
export function ImageViewerHost(): ReactElement | null {
  const image = useImageViewerStore((state) => state.image);
  return image && <ImageViewer key={image.uri} {...image} />;
}

const styles = StyleSheet.create({
  viewer: {
    justifyContent: 'center',
    overflow: 'hidden',
    padding: spacing.gutter,
    backgroundColor: colors.header,
  },
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    backgroundColor: colors.dialogScrim,
  },
  title: { flex: 1 },
});
