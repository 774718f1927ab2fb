import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getMapTheme } from '@/constants/mapThemes';
import { buildScene, getRenderScale } from '@/src/lib/canvas/scene';
import { createStaticLayout, type SceneRegion } from '@/src/lib/canvas/staticLayout';
import { isKnownIcon } from '@/src/lib/canvas/topicIcons';
import type { FoldOverrides } from '@/src/lib/model/folding';
import { getConnectionCurves } from '@/src/lib/model/layout/connectionCurve';
import type { MapDocument } from '@/src/lib/model/mapDocument';
import { useToday } from '@/src/lib/tasks/useToday';

import { canvasStyles } from './canvasStyles';
import { LeftToRightView } from './LeftToRightView';
import { StaticSceneContext } from './staticSceneContext';
import { TopicLayer } from './TopicLayer';
import { VectorLayer } from './VectorLayer';

/** One capture cannot show the text of more topics than this, so they are drawn as boxes. */
const MAX_MOUNTED_TOPIC_COUNT = 1_200;

interface StaticMapSceneProps {
  document: MapDocument;
  themeId: string;
  /** getSceneBounds gives the region of the whole map. */
  region: SceneRegion;
  /** Points per map unit. The view's size is the region's times this. */
  scale: number;
  focusTopicId?: string | null;
  foldOverrides?: FoldOverrides;
}

/** A region of a map without gestures or rings, complete in its first commit, for capture as an image. */
export function StaticMapScene({
  document,
  themeId,
  region: { x, y, width, height },
  scale,
  focusTopicId,
  foldOverrides,
}: StaticMapSceneProps): ReactElement {
  const today = useToday();
  const scene = useMemo(() => {
    const layout = createStaticLayout(document, { today, isKnownIcon, focusTopicId, foldOverrides });
    const fullScene = buildScene(layout, {
      region: { left: x, top: y, right: x + width, bottom: y + height },
      scale,
      theme: getMapTheme(themeId),
      spotlightTopicId: null,
      curves: getConnectionCurves(layout),
    });
    if (fullScene.topics.length <= MAX_MOUNTED_TOPIC_COUNT) return fullScene;
    return { ...fullScene, topics: [], deferredTopics: fullScene.topics };
  }, [document, today, focusTopicId, foldOverrides, themeId, x, y, width, height, scale]);

  return (
    <StaticSceneContext value>
      <LeftToRightView
        style={{ width: width * scale, height: height * scale, backgroundColor: scene.theme.background }}
      >
        <VectorLayer scene={scene} hasGrid={false} />
        <View style={[canvasStyles.origin, { left: -x * scale, top: -y * scale, transform: [{ scale }] }]}>
          <TopicLayer scene={scene} renderScale={getRenderScale(scale)} />
        </View>
      </LeftToRightView>
    </StaticSceneContext>
  );
}
