import type { Thumbnail, ThumbnailBranch } from './thumbnail';

/** The drawing's size. Its origin is the centre of the root topic. */
export const THUMBNAIL_SIZE = { width: 76, height: 60 } as const;

const CONTENT_HEIGHT = 48;
const MAX_ROW_HEIGHT = 7;
/** Keeps childless branches apart. */
const MIN_ROWS_PER_BRANCH = 2;

/** The horizontal extent of each level, as distances from the origin. */
const ROOT_EDGE_X = 6;
const ONE_LEVEL_MAIN_COLUMN = { startX: 21, endX: 29 };
const TWO_LEVEL_MAIN_COLUMN = { startX: 16, endX: 21 };
const CHILD_COLUMN = { startX: 29, endX: 33 };

/** SVG path data of one main branch. A topic is a horizontal stroke with round caps. */
export interface ThumbnailBranchPaths {
  colorIndex: number;
  linePath: string;
  topicPath: string;
}

function buildCurve(fromX: number, fromY: number, toX: number, toY: number): string {
  const middleX = (fromX + toX) / 2;
  return `M${fromX} ${fromY}C${middleX} ${fromY} ${middleX} ${toY} ${toX} ${toY}`;
}

function getRowCount({ childCount }: ThumbnailBranch): number {
  return Math.max(childCount, MIN_ROWS_PER_BRANCH);
}

function layoutSide(branches: ThumbnailBranch[], direction: 1 | -1): ThumbnailBranchPaths[] {
  const hasChildren = branches.some(({ childCount }) => childCount > 0);
  const { startX, endX } = hasChildren ? TWO_LEVEL_MAIN_COLUMN : ONE_LEVEL_MAIN_COLUMN;
  const totalRowCount = branches.reduce((sum, branch) => sum + getRowCount(branch), 0);
  const rowHeight = Math.min(MAX_ROW_HEIGHT, CONTENT_HEIGHT / totalRowCount);

  let firstRowIndex = -totalRowCount / 2;
  return branches.map((branch) => {
    const y = (firstRowIndex + getRowCount(branch) / 2) * rowHeight;
    firstRowIndex += getRowCount(branch);
    const childPaths = Array.from({ length: branch.childCount }, (_, index) => {
      const childY = y + (index - (branch.childCount - 1) / 2) * rowHeight;
      const curve = buildCurve(direction * endX, y, direction * CHILD_COLUMN.startX, childY);
      return `${curve}H${direction * CHILD_COLUMN.endX}`;
    });
    return {
      colorIndex: branch.colorIndex,
      linePath: buildCurve(direction * ROOT_EDGE_X, 0, direction * startX, y) + childPaths.join(''),
      topicPath: `M${direction * startX} ${y}H${direction * endX}`,
    };
  });
}

export function layoutThumbnail({ left, right }: Thumbnail): ThumbnailBranchPaths[] {
  return [...layoutSide(left, -1), ...layoutSide(right, 1)];
}
