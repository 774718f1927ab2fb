import { memo, useLayoutEffect, useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { SceneStore } from '@/src/lib/canvas/sceneStore';
import type { TouchController } from '@/src/lib/canvas/touchController';

import { canvasStyles } from './canvasStyles';
import { DropMarker } from './DropMarker';
import { PeerRings } from './PeerRings';
import { TopicLayer } from './TopicLayer';
import { TopicRing } from './TopicRing';
import { VectorLayer } from './VectorLayer';

interface LiveSceneProps {
  store: SceneStore;
  touchController: TouchController;
}

/** The store's current scene with rings and the drop marker, in map units. */
export const LiveScene = memo(function LiveScene({ store, touchController }: LiveSceneProps): ReactElement {
  const revision = useSyncExternalStore(store.subscribe, store.getRevision);
  useLayoutEffect(() => store.commits.emit(), [store, revision]);
  const { scene, renderScale, settings } = store.getSnapshot();
  const { selectedTopicId, selectedConnectionId, peers } = settings;
  const draggedTopicId = useStore(touchController.dragStore, ({ drag }) => drag?.placed.id);
  const { theme, region, scale } = scene;
  const vectorTransform = [{ translateX: region.left }, { translateY: region.top }, { scale: 1 / scale }];
  const selected = scene.topics.find(({ id }) => id === selectedTopicId);
  return (
    <>
      <View
        aria-hidden
        style={[canvasStyles.origin, { transform: vectorTransform, transformOrigin: 'left top' }]}
      >
        <VectorLayer scene={scene} hasGrid selectedConnectionId={selectedConnectionId} />
      </View>
      <TopicLayer
        scene={scene}
        renderScale={renderScale}
        selectedTopicId={selectedTopicId}
        selectedConnectionId={selectedConnectionId}
        draggedTopicId={draggedTopicId}
        onAccessibilityAction={touchController.handleAccessibilityAction}
        underlay={
          selected && (
            <TopicRing
              key={selected.id}
              testID="selection-ring"
              placed={selected}
              theme={theme}
              renderScale={renderScale}
              color={theme.rootFill}
            />
          )
        }
        overlay={
          <>
            {peers.length > 0 && (
              <PeerRings
                scene={scene}
                renderScale={renderScale}
                peers={peers}
                selectedTopicId={selectedTopicId}
              />
            )}
            <DropMarker touchController={touchController} theme={theme} renderScale={renderScale} />
          </>
        }
      />
    </>
  );
});
