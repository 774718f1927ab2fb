import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getMapTheme } from '@/constants/mapThemes';
import { buildScene, getRenderScale } from '@/src/lib/canvas/scene';
import { MAX_MOUNTED_TOPIC_COUNT } from '@/src/lib/canvas/staticLayout';
import { getConnectionCurves } from '@/src/lib/model/layout/connectionCurve';
import { getRectFrame, type Rect } from '@/src/lib/model/layout/geometry';
import type { MapLayout } from '@/src/lib/model/layout/mapLayout';

import { canvasStyles } from './canvasStyles';
import { LeftToRightView } from './LeftToRightView';
import { StaticSceneContext } from './staticSceneContext';
import { TopicLayer } from './TopicLayer';
import { VectorLayer } from './VectorLayer';

interface StaticMapSceneProps {
  /** From createStaticLayout. */
  layout: MapLayout;
  themeId: string;
  /** In map units. getSceneBounds gives the region of the whole layout. */
  region: Rect;
  /** Points per map unit. The view's size is the region's times this. */
  scale: number;
}

/** A region of a map without gestures or rings, complete in its first commit, for capture as an image. */
export function StaticMapScene({ layout, themeId, region, scale }: StaticMapSceneProps): ReactElement {
  const scene = useMemo(() => {
    const curves = getConnectionCurves(layout);
    const fullScene = buildScene(layout, {
      region,
      scale,
      theme: getMapTheme(themeId),
      spotlightTopicId: null,
      curves,
    });
    if (fullScene.topics.length <= MAX_MOUNTED_TOPIC_COUNT) return fullScene;
    return { ...fullScene, topics: [], deferredTopics: fullScene.topics };
  }, [layout, themeId, region, scale]);
  const { width, height } = getRectFrame(region);

  return (
    <StaticSceneContext value>
      <LeftToRightView
        style={{ width: width * scale, height: height * scale, backgroundColor: scene.theme.background }}
      >
        <VectorLayer scene={scene} hasGrid={false} />
        <View
          style={[
            canvasStyles.origin,
            { left: -region.left * scale, top: -region.top * scale, transform: [{ scale }] },
          ]}
        >
          <TopicLayer scene={scene} renderScale={getRenderScale(scale)} />
        </View>
      </LeftToRightView>
    </StaticSceneContext>
  );
}
