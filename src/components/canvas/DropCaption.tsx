import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colors, radii, spacing } from '@/constants/tokens';
import type { DropTarget } from '@/src/lib/canvas/dropTarget';
import type { TouchController } from '@/src/lib/canvas/touchController';
import { getTopicLabel } from '@/src/lib/model/text';

import { AppText } from '../AppText';

interface DropCaptionProps {
  touchController: TouchController;
  insetTop: number;
}

function describeDrop({ kind, reference }: DropTarget): string {
  const name = `“${getTopicLabel(reference.node.box.text)}”`;
  const descriptions = {
    reparent: `Move into ${name}`,
    before: `Move above ${name}`,
    after: `Move below ${name}`,
    position: 'Place here',
    invalid: 'Can’t drop on its own branch',
  };
  return descriptions[kind];
}

/** Says what releasing the dragged topic will do. */
export function DropCaption({ touchController, insetTop }: DropCaptionProps): ReactElement | null {
  const target = useStore(touchController.dragStore, (state) => state.target);
  if (!target) return null;
  return (
    <View style={[styles.caption, { marginTop: insetTop + spacing.sm }]}>
      <AppText variant="label" tone={target.kind === 'invalid' ? 'danger' : 'primary'} numberOfLines={1}>
        {describeDrop(target)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    alignSelf: 'center',
    maxWidth: '86%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderEmphasis,
    backgroundColor: colors.toolbar,
  },
});
