import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { MapTheme } from '@/constants/mapThemes';
import type { PeerSelection } from '@/src/lib/canvas/canvasView';
import { layoutPeerTags, PEER_TAG, PEER_TAG_FONT, type PeerTag } from '@/src/lib/canvas/peerTags';
import type { Scene } from '@/src/lib/canvas/scene';
import { getContrastColors } from '@/src/lib/canvas/topicAppearance';
import type { PlacedTopic } from '@/src/lib/model/layout/layoutNode';

import { arePlacedPropsEqual } from './arePlacedPropsEqual';
import { CanvasText } from './CanvasText';
import { TopicRing } from './TopicRing';

type PeerGroup = [PeerSelection, ...PeerSelection[]];

function NameTag({ tag: { label, color, left, width }, unit }: { tag: PeerTag; unit: number }): ReactElement {
  return (
    <View
      style={{
        position: 'absolute',
        left: left * unit,
        top: -(PEER_TAG.height + PEER_TAG.gap) * unit,
        width: width * unit,
        height: PEER_TAG.height * unit,
        borderRadius: PEER_TAG.height * unit,
        backgroundColor: color,
      }}
    >
      <CanvasText
        lines={[label]}
        font={PEER_TAG_FONT}
        lineHeight={PEER_TAG.height}
        color={getContrastColors(color).text}
        left={0}
        top={0}
        width={width}
        unit={unit}
      />
    </View>
  );
}

interface PeerRingProps {
  placed: PlacedTopic;
  theme: MapTheme;
  renderScale: number;
  peers: PeerGroup;
  isOuter: boolean;
}

const PeerRing = memo(function PeerRing({ peers, ...ringProps }: PeerRingProps): ReactElement {
  const [{ userId, color }] = peers;
  const unit = ringProps.renderScale * ringProps.placed.node.box.fontScale;
  return (
    <TopicRing {...ringProps} testID={`peer-ring-${userId}`} color={color}>
      {layoutPeerTags(peers).map((tag, index) => (
        <NameTag key={index} tag={tag} unit={unit} />
      ))}
    </TopicRing>
  );
}, arePlacedPropsEqual);

function groupPeersByTopicId(peers: readonly PeerSelection[]): Map<string | null, PeerGroup> {
  const groups = new Map<string | null, PeerGroup>();
  for (const peer of peers) {
    const group = groups.get(peer.topicId);
    if (group) group.push(peer);
    else groups.set(peer.topicId, [peer]);
  }
  return groups;
}

interface PeerRingsProps {
  scene: Scene;
  renderScale: number;
  peers: readonly PeerSelection[];
  selectedTopicId: string | null;
}

/** A named ring on each topic that teammates have selected, in the colour of the first of them. */
export function PeerRings({ scene, renderScale, peers, selectedTopicId }: PeerRingsProps): ReactElement {
  const peersByTopicId = useMemo(() => groupPeersByTopicId(peers), [peers]);
  return (
    <>
      {scene.topics.map((placed) => {
        const topicPeers = peersByTopicId.get(placed.id);
        if (!topicPeers) return null;
        return (
          <PeerRing
            key={placed.id}
            placed={placed}
            theme={scene.theme}
            renderScale={renderScale}
            peers={topicPeers}
            isOuter={placed.id === selectedTopicId}
          />
        );
      })}
    </>
  );
}
