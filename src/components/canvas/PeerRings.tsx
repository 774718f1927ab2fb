import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PeerSelection } from '@/src/lib/canvas/canvasView';
import type { Scene } from '@/src/lib/canvas/scene';
import { getContrastColors } from '@/src/lib/canvas/topicAppearance';
import { measureText, type Font } from '@/src/lib/model/layout/textWidth';
import { truncateText } from '@/src/lib/model/text';

import { CanvasText } from './CanvasText';
import { TopicRing } from './TopicRing';

const NAME_FONT: Font = { weight: 'extraBold', size: 11 };
const NAME_TAG = { height: 17, paddingX: 7, gap: 4, maxNameLength: 16 } as const;

function getFirstName({ name }: PeerSelection): string {
  return truncateText(name.trim().split(/\s+/)[0] ?? '', NAME_TAG.maxNameLength);
}

function measureNameTag(peer: PeerSelection): number {
  return measureText(getFirstName(peer), NAME_FONT) + 2 * NAME_TAG.paddingX;
}

function NameTag({ peer, left, unit }: { peer: PeerSelection; left: number; unit: number }): ReactElement {
  const width = measureNameTag(peer);
  return (
    <View
      style={{
        position: 'absolute',
        left: left * unit,
        top: -(NAME_TAG.height + NAME_TAG.gap) * unit,
        width: width * unit,
        height: NAME_TAG.height * unit,
        borderRadius: NAME_TAG.height * unit,
        backgroundColor: peer.color,
      }}
    >
      <CanvasText
        lines={[getFirstName(peer)]}
        font={NAME_FONT}
        lineHeight={NAME_TAG.height}
        color={getContrastColors(peer.color).text}
        left={0}
        top={0}
        width={width}
        unit={unit}
      />
    </View>
  );
}

interface PeerRingsProps {
  scene: Scene;
  renderScale: number;
  peers: readonly PeerSelection[];
  selectedTopicId?: string | null;
}

/** A named ring on each teammate's selection. The names of teammates on one topic line up side by side. */
export function PeerRings({ scene, renderScale, peers, selectedTopicId }: PeerRingsProps): ReactElement {
  return (
    <>
      {peers.map((peer, index) => {
        const placed = scene.topics.find(({ id }) => id === peer.topicId);
        if (!placed) return null;
        const tagLeft = peers
          .slice(0, index)
          .filter(({ topicId }) => topicId === peer.topicId)
          .reduce((left, earlierPeer) => left + measureNameTag(earlierPeer) + NAME_TAG.gap, 0);
        return (
          <TopicRing
            key={`${peer.userId}/${placed.id}`}
            testID={`peer-ring-${peer.userId}`}
            placed={placed}
            theme={scene.theme}
            renderScale={renderScale}
            color={peer.color}
            isOuter={placed.id === selectedTopicId}
          >
            <NameTag peer={peer} left={tagLeft} unit={renderScale * placed.node.box.fontScale} />
          </TopicRing>
        );
      })}
    </>
  );
}
