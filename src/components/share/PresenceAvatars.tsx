import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/tokens';
import { AppText, COMPACT_MAX_FONT_SCALE } from '@/src/components/AppText';
import { Avatar } from '@/src/components/Avatar';
import { Touchable } from '@/src/components/Touchable';
import type { PeerSelection } from '@/src/lib/canvas/canvasView';
import { useEditor, useEditorState } from '@/src/lib/editor/editorContext';
import type { Topic } from '@/src/lib/model/records';
import { getTopicLabel } from '@/src/lib/model/text';
import { showMenu } from '@/src/lib/overlays/dialogs';
import { showToast } from '@/src/lib/overlays/toasts';

const AVATAR_SIZE = 30;
const AVATAR_OVERLAP = 8;

function PeerAvatar({ peer, offsetX }: { peer: PeerSelection; offsetX: number }): ReactElement {
  return (
    <View style={[styles.outline, { transform: [{ translateX: offsetX }] }]}>
      <Avatar name={peer.name} color={peer.color} size={AVATAR_SIZE} />
    </View>
  );
}

/** Two overlapping avatars at most, so that each keeps a full touch target. Further peers are in a menu. */
export function PresenceAvatars(): ReactElement | null {
  const editor = useEditor();
  const peers = useEditorState((state) => state.peers);
  const [firstPeer, secondPeer, ...hiddenPeers] = peers;
  if (!firstPeer) return null;

  const getSelectedTopic = ({ topicId }: PeerSelection): Topic | undefined =>
    topicId === null ? undefined : editor.document.getTopic(topicId);

  function goToPeer(peer: PeerSelection): void {
    const topic = getSelectedTopic(peer);
    if (topic) editor.goToTopic(topic.id);
    else showToast(`${peer.name} is here, with no topic selected.`);
  }

  function showPeerMenu(): void {
    const items = peers.map((peer) => {
      const topic = getSelectedTopic(peer);
      const caption = topic ? getTopicLabel(topic.text) : 'No topic selected';
      return { label: peer.name, caption, onPress: () => goToPeer(peer) };
    });
    showMenu({ title: 'Here now', items });
  }

  const hasMenu = hiddenPeers.length > 0;
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`Go to ${firstPeer.name}`}
        onPress={() => goToPeer(firstPeer)}
        style={[styles.target, styles.firstTarget]}
      >
        <PeerAvatar peer={firstPeer} offsetX={AVATAR_OVERLAP / 2} />
      </Touchable>
      {secondPeer && (
        <Touchable
          aria-label={hasMenu ? `${peers.length} people here now` : `Go to ${secondPeer.name}`}
          onPress={hasMenu ? showPeerMenu : () => goToPeer(secondPeer)}
          style={styles.target}
        >
          <PeerAvatar peer={secondPeer} offsetX={-AVATAR_OVERLAP / 2} />
          {hasMenu && (
            <AppText variant="badge" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} style={styles.count}>
              +{hiddenPeers.length}
            </AppText>
          )}
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  target: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  firstTarget: { justifyContent: 'flex-end' },
  outline: { padding: 2, borderRadius: radii.pill, backgroundColor: colors.header },
  count: { paddingRight: spacing.xs },
});
