import { memo, type ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import type { Scene } from '@/src/lib/canvas/scene';
import {
  createArrowheadPath,
  createBoxPath,
  createCurvePath,
  createGridPath,
} from '@/src/lib/canvas/svgPaths';
import type { ConnectionCurve } from '@/src/lib/model/layout/connectionCurve';
import { getDistance, getRectFrame } from '@/src/lib/model/layout/geometry';

import { DIMMED_OPACITY } from './canvasStyles';

const GRID_DOT_SIZE = 2.2;
/** A dash this short with round caps is a dot. iOS skips dashes of length 0. */
const GRID_DASH_LENGTH = 0.01;
const CONNECTION_DASHES = [4, 5];
/** Dashes are computed along the whole curve, visible or not, so longer connections are solid. */
const MAX_DASHED_LENGTH = 4_000;

const MemoizedPath = memo(Path);

interface ConnectionArrowProps {
  curve: ConnectionCurve;
  color: string;
  width: number;
}

const ConnectionArrow = memo(function ConnectionArrow({
  curve,
  color,
  width,
}: ConnectionArrowProps): ReactElement {
  const isDashed = getDistance(curve.start, curve.end) <= MAX_DASHED_LENGTH;
  return (
    <G testID={`connection-${curve.connection.id}`} stroke={color} strokeWidth={width}>
      <Path d={createCurvePath(curve)} strokeDasharray={isDashed ? CONNECTION_DASHES : undefined} />
      <Path d={createArrowheadPath(curve)} strokeLinejoin="round" />
    </G>
  );
});

function DotGrid({ scene: { region, scale, theme } }: { scene: Scene }): ReactElement {
  const { path, spacing } = createGridPath(region, scale);
  return (
    <MemoizedPath
      d={path}
      stroke={theme.gridDotColor}
      strokeWidth={GRID_DOT_SIZE / scale}
      strokeDasharray={`${GRID_DASH_LENGTH} ${spacing - GRID_DASH_LENGTH}`}
    />
  );
}

interface VectorLayerProps {
  scene: Scene;
  hasGrid: boolean;
  selectedConnectionId?: string | null;
}

/**
 * The grid, branches, connections and boxes of deferred topics in the scene's region.
 * Android allocates a bitmap of the Svg's size, so that size is the region's on screen, never the map's.
 */
export const VectorLayer = memo(function VectorLayer({
  scene,
  hasGrid,
  selectedConnectionId,
}: VectorLayerProps): ReactElement {
  const { region, scale, theme } = scene;
  const { width, height } = getRectFrame(region);
  return (
    <Svg
      testID="vector-layer"
      width={width * scale}
      height={height * scale}
      viewBox={`${region.left} ${region.top} ${width} ${height}`}
      fill="none"
      strokeLinecap="round"
    >
      {hasGrid && <DotGrid scene={scene} />}
      {scene.branchGroups.map((group) => (
        <MemoizedPath
          key={group.key}
          d={group.path}
          stroke={group.color}
          strokeWidth={group.width}
          strokeOpacity={group.isDimmed ? DIMMED_OPACITY : 1}
        />
      ))}
      {scene.curves.length > 0 && (
        <G strokeOpacity={scene.spotlightTopicId === null ? 1 : DIMMED_OPACITY}>
          {scene.curves.map((curve) => {
            const isSelected = curve.connection.id === selectedConnectionId;
            return (
              <ConnectionArrow
                key={curve.connection.id}
                curve={curve}
                color={isSelected ? theme.rootFill : theme.mutedColor}
                width={isSelected ? 2.4 : 1.5}
              />
            );
          })}
        </G>
      )}
      {scene.deferredTopics.length > 0 && (
        <Path
          testID="deferred-topics"
          d={scene.deferredTopics.map(createBoxPath).join('')}
          fill={theme.topicBorder}
        />
      )}
    </Svg>
  );
});
