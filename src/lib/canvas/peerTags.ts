import { measureText, type Font } from '@/src/lib/model/layout/textWidth';
import { truncateText } from '@/src/lib/model/text';

import type { PeerSelection } from './canvasView';

export const PEER_TAG_FONT: Font = { weight: 'extraBold', size: 11 };
export const PEER_TAG = { height: 17, paddingX: 7, gap: 4 } as const;
const MAX_NAME_LENGTH = 16;
const MAX_NAME_COUNT = 3;

export interface PeerTag {
  label: string;
  color: string;
  left: number;
  width: number;
}

function getFirstName(name: string): string {
  return truncateText(name.trim().split(/\s+/)[0] ?? '', MAX_NAME_LENGTH);
}

/** The row of tags above a topic that all `peers` have selected: the first few names, then a count of the rest. */
export function layoutPeerTags(peers: readonly PeerSelection[]): PeerTag[] {
  let left = 0;
  return peers.slice(0, MAX_NAME_COUNT + 1).map(({ name, color }, index) => {
    const label = index < MAX_NAME_COUNT ? getFirstName(name) : `+${peers.length - MAX_NAME_COUNT}`;
    const tag = { label, color, left, width: measureText(label, PEER_TAG_FONT) + 2 * PEER_TAG.paddingX };
    left += tag.width + PEER_TAG.gap;
    return tag;
  });
}
