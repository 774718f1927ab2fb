import { memo, type ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { getMapTheme } from '@/constants/mapThemes';
import { radii } from '@/constants/tokens';
import { parseThumbnail } from '@/src/lib/model/thumbnail';
import { layoutThumbnail, THUMBNAIL_SIZE } from '@/src/lib/model/thumbnailLayout';

const BOUNDS = { x: -THUMBNAIL_SIZE.width / 2, y: -THUMBNAIL_SIZE.height / 2, ...THUMBNAIL_SIZE };
const VIEW_BOX = `${BOUNDS.x} ${BOUNDS.y} ${BOUNDS.width} ${BOUNDS.height}`;

interface MapThumbnailProps {
  /** The output of createThumbnail. */
  thumbnail: string;
  themeId: string;
  width?: number;
  height?: number;
}

export const MapThumbnail = memo(function MapThumbnail({
  thumbnail,
  themeId,
  width = THUMBNAIL_SIZE.width,
  height = THUMBNAIL_SIZE.height,
}: MapThumbnailProps): ReactElement {
  const { isLight, background, topicFill, rootFill, branchColors } = getMapTheme(themeId);
  return (
    <Svg aria-hidden width={width} height={height} viewBox={VIEW_BOX}>
      {/* A dark theme's own background would not stand out from the page. */}
      <Rect {...BOUNDS} rx={radii.small} fill={isLight ? background : topicFill} />
      {layoutThumbnail(parseThumbnail(thumbnail)).map(({ colorIndex, linePath, topicPath }, index) => (
        <G
          key={index}
          fill="none"
          stroke={branchColors[colorIndex % branchColors.length]}
          strokeLinecap="round"
        >
          <Path d={linePath} strokeWidth={1.1} />
          <Path d={topicPath} strokeWidth={4.4} />
        </G>
      ))}
      <Rect x={-8} y={-5} width={16} height={10} rx={5} fill={rootFill} />
    </Svg>
  );
});
