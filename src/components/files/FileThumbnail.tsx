import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, palette, radii, sizes } from '@/constants/tokens';
import { useThumbnailUri } from '@/src/lib/files/useThumbnailUri';
import type { Attachment } from '@/src/lib/model/records';

import type { IconName } from '../Icon';
import { IconTile } from '../ListRow';

const [BLUE, PURPLE, ORANGE, PINK, YELLOW] = palette;

const DOCUMENT_ICON = { icon: 'document-text-outline', color: PURPLE } as const;
const ICONS_BY_MIME: { pattern: RegExp; icon: IconName; color: string }[] = [
  { pattern: /^image\//, icon: 'image-outline', color: BLUE },
  { pattern: /^video\//, icon: 'film-outline', color: PINK },
  { pattern: /^audio\//, icon: 'musical-notes-outline', color: PINK },
  { pattern: /spreadsheet|excel|csv/, icon: 'grid-outline', color: colors.accent },
  { pattern: /presentation|powerpoint/, icon: 'easel-outline', color: ORANGE },
  { pattern: /zip|compressed|x-tar/, icon: 'archive-outline', color: YELLOW },
];

export function FileThumbnail({
  mapId,
  attachment,
}: {
  mapId: string;
  attachment: Attachment;
}): ReactElement {
  const uri = useThumbnailUri(mapId, attachment);
  const [hasDecodeError, setHasDecodeError] = useState(false);
  if (attachment.status === 'failed') return <IconTile icon="alert-circle-outline" color={colors.danger} />;
  if (uri && !hasDecodeError) {
    return (
      <Image
        testID="file-thumbnail"
        source={{ uri }}
        accessibilityLabel=""
        // The library's disk cache would outlast a sign-out.
        cachePolicy="memory"
        autoplay={false}
        onError={() => setHasDecodeError(true)}
        style={styles.image}
      />
    );
  }
  const { icon, color } = ICONS_BY_MIME.find(({ pattern }) => pattern.test(attachment.mime)) ?? DOCUMENT_ICON;
  return <IconTile icon={icon} color={color} />;
}

const styles = StyleSheet.create({
  image: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.small,
    backgroundColor: colors.surface,
  },
});
