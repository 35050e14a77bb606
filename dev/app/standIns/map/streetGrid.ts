// An endless, slightly bent grid of streets. A column or a row with a whole index is a street.
import { getScreenPoint } from './projection';
import type { Camera, Point } from './projection';

const BLOCK_METRES = 105;
const MIN_BLOCK_POINTS = 44;
const ROTATION_RADIANS = -0.3;

export type GridPoint = [column: number, row: number];

export interface StreetGrid {
  /** The indexes of the streets in and around the view. */
  columns: number[];
  rows: number[];
  /** The average side of a block on screen. */
  blockPoints: number;
  getPoint: (gridPoint: GridPoint) => Point;
  /** Returns SVG path data through `gridPoints`. */
  createPath: (gridPoints: GridPoint[]) => string;
}

function rotatePoint({ x, y }: Point, radians: number): Point {
  return {
    x: x * Math.cos(radians) - y * Math.sin(radians),
    y: x * Math.sin(radians) + y * Math.cos(radians),
  };
}

function listIndexes(center: number, radius: number): number[] {
  const firstIndex = Math.floor(center - radius) - 1;
  return Array.from(
    { length: Math.ceil(2 * radius) + 4 },
    (_item, offset) => firstIndex + offset
  );
}

export function createStreetGrid(camera: Camera): StreetGrid {
  const { metresPerPoint, width, height } = camera;
  // Blocks double in size as the view widens, which bounds the number of shapes.
  const doublingCount = Math.ceil(
    Math.log2((MIN_BLOCK_POINTS * metresPerPoint) / BLOCK_METRES)
  );
  const blockMetres = BLOCK_METRES * 2 ** Math.max(0, doublingCount);
  const blockPoints = blockMetres / metresPerPoint;
  const center = rotatePoint(camera.center, -ROTATION_RADIANS);
  const skew = Math.abs(Math.sin(ROTATION_RADIANS));

  function getPoint([column, row]: GridPoint): Point {
    const x = column + 0.2 * Math.sin(row * 0.6) + 0.13 * Math.sin(column * 2);
    const y = row + 0.16 * Math.sin(column * 0.7) + 0.17 * Math.sin(row * 1.7);
    return getScreenPoint(
      camera,
      rotatePoint({ x: x * blockMetres, y: y * blockMetres }, ROTATION_RADIANS)
    );
  }

  return {
    columns: listIndexes(
      center.x / blockMetres,
      (width + height * skew) / blockPoints / 2
    ),
    rows: listIndexes(
      center.y / blockMetres,
      (height + width * skew) / blockPoints / 2
    ),
    blockPoints,
    getPoint,
    createPath: gridPoints =>
      `M${gridPoints
        .map(getPoint)
        .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)
        .join('L')}`,
  };
}
