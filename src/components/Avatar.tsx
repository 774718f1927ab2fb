import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/tokens';
import { getInitials } from '@/src/lib/model/people';

import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  /** From getMemberColor, so that it matches the member's selection ring. */
  color: string;
  size?: number;
}

export function Avatar({ name, color, size = 38 }: AvatarProps): ReactElement {
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: color }]}>
      <AppText
        variant="rowTitle"
        tone="onAccent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.56 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
