import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/constants/tokens';
import { AppText, COMPACT_MAX_FONT_SCALE } from '@/src/components/AppText';
import { Badge } from '@/src/components/Badge';
import { Button } from '@/src/components/Button';
import { MapCanvas } from '@/src/components/canvas/MapCanvas';
import { IconButton } from '@/src/components/IconButton';
import { LogoMark } from '@/src/components/LogoMark';
import { Presentation } from '@/src/components/present/Presentation';
import { Touchable } from '@/src/components/Touchable';
import type { CanvasTarget, MapCanvasHandle } from '@/src/lib/canvas/canvasTypes';
import { useCanvasViewStore } from '@/src/lib/canvas/useCanvasViewStore';
import { toggleFoldOverride } from '@/src/lib/model/folding';
import { ROOT_TOPIC_ID } from '@/src/lib/model/records';
import { foldLargeBranches, type PublicMap } from '@/src/lib/model/sharing/publicMap';

const HEADER_HEIGHT = 56;

interface PublicMapViewerProps {
  map: PublicMap;
  onOpenApp: () => void;
}

export function PublicMapViewer({
  map: { title, themeId, document },
  onOpenApp,
}: PublicMapViewerProps): ReactElement {
  const canvasRef = useRef<MapCanvasHandle>(null);
  const [selectedTopicId, setSelectedTopicId] = useState<string | null>(null);
  const [foldOverrides, setFoldOverrides] = useState(() => foldLargeBranches(document));
  const viewStore = useCanvasViewStore({ selectedTopicId, foldOverrides });
  const [isPresenting, setIsPresenting] = useState(false);
  const safeArea = useSafeAreaInsets();
  const controlsBottom = Math.max(safeArea.bottom, spacing.lg);
  const insets = useMemo(() => ({ top: 0, bottom: controlsBottom + sizes.touchTarget }), [controlsBottom]);
  const horizontalMargins = { marginLeft: safeArea.left, marginRight: safeArea.right };

  function handleTap(target: CanvasTarget, isRepeat: boolean): void {
    const topic = 'topicId' in target ? document.getTopic(target.topicId) : undefined;
    setSelectedTopicId(topic?.id ?? null);
    if (topic && topic.id !== ROOT_TOPIC_ID && (target.kind === 'foldToggle' || isRepeat)) {
      setFoldOverrides((overrides) => toggleFoldOverride(topic, overrides));
    }
  }

  return (
    <View style={styles.page}>
      <View aria-hidden={isPresenting} style={styles.page}>
        <View style={[styles.header, horizontalMargins, { marginTop: safeArea.top }]}>
          <Touchable aria-label="Open Offshoot" onPress={onOpenApp} style={styles.logo}>
            <LogoMark size={28} />
          </Touchable>
          <AppText
            variant="title"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          <Badge label="View only" />
        </View>
        <View style={styles.page}>
          <MapCanvas
            ref={canvasRef}
            document={document}
            themeId={themeId}
            insets={insets}
            viewStore={viewStore}
            onTap={handleTap}
          />
        </View>
        <View style={[styles.controls, horizontalMargins, { bottom: controlsBottom }]}>
          <Button
            label="Present"
            icon="play"
            size="pill"
            onPress={() => setIsPresenting(true)}
            style={styles.presentButton}
          />
          <IconButton
            variant="filled"
            icon="locate-outline"
            label="Centre"
            onPress={() => canvasRef.current?.centerTopic(selectedTopicId ?? ROOT_TOPIC_ID)}
          />
          <IconButton
            variant="filled"
            icon="scan-outline"
            label="Fit"
            onPress={() => canvasRef.current?.fitToContent()}
          />
        </View>
      </View>
      {isPresenting && (
        <Presentation document={document} themeId={themeId} onExit={() => setIsPresenting(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.header },
  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
  },
  logo: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { flex: 1 },
  controls: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  presentButton: { marginRight: 'auto' },
});
