// An invented city on the street grid. The same coordinates always give the same shapes.
import type { Point } from './projection';
import type { GridPoint, StreetGrid } from './streetGrid';

const AVENUE_INTERVAL = 5;
const RIVER_INTERVAL = 20;
const RIVER_SEGMENTS_PER_BLOCK = 4;
const PARK_SHARE = 0.17;
const TREES_PER_PARK = 9;
/** Where the buildings along one side of a block start, as fractions of that side. */
const LOT_OFFSETS = [0.12, 0.38, 0.64];
const LOT_SIZE = 0.24;
const STREET_NAMES = [
  'Lipová',
  'Nádražní',
  'Školní',
  'Zahradní',
  'Mlýnská',
  'Dlouhá',
  'Polní',
  'Sadová',
  'Krátká',
  'Luční',
  'Tržní',
];

export interface StreetLabel extends Point {
  key: string;
  name: string;
  angleDegrees: number;
}

/** Each string is SVG path data in screen points. */
export interface CityShapes {
  parks: string;
  trees: string;
  buildings: string;
  streets: string;
  avenues: string;
  rivers: string;
  labels: StreetLabel[];
}

/** Returns a repeatable pseudo-random number in [0, 1). */
function getNoise([column, row]: GridPoint, seed = 0): number {
  const value = Math.sin(column * 127.1 + row * 311.7 + seed * 74.7) * 43758.5;
  return value - Math.floor(value);
}

function isPark(block: GridPoint): boolean {
  return getNoise(block, 3) < PARK_SHARE;
}

function isAvenue(index: number): boolean {
  return index % AVENUE_INTERVAL === 0;
}

function listCorners(
  [column, row]: GridPoint,
  width: number,
  height: number
): GridPoint[] {
  return [
    [column, row],
    [column + width, row],
    [column + width, row + height],
    [column, row + height],
  ];
}

/** Returns two rows of houses of varying depth, with a courtyard between them. */
function listBuildings([column, row]: GridPoint): GridPoint[][] {
  return LOT_OFFSETS.flatMap(offset => {
    const northLot: GridPoint = [column + offset, row + 0.12];
    const southLot: GridPoint = [column + offset, row + 0.88];
    return [
      listCorners(northLot, LOT_SIZE, 0.18 + 0.19 * getNoise(northLot)),
      listCorners(southLot, LOT_SIZE, -0.18 - 0.19 * getNoise(southLot)),
    ];
  });
}

/** Returns lines of no length, which round caps turn into dots. */
function listTrees(block: GridPoint): GridPoint[][] {
  const [column, row] = block;
  return Array.from({ length: TREES_PER_PARK }, (_item, index) => {
    const tree: GridPoint = [
      column + 0.18 + 0.64 * getNoise(block, index),
      row + 0.18 + 0.64 * getNoise(block, index + TREES_PER_PARK),
    ];
    return [tree, tree];
  });
}

function listStreets(
  { columns, rows }: StreetGrid,
  includesIndex: (index: number) => boolean
): GridPoint[][] {
  return [
    ...columns
      .filter(includesIndex)
      .map(column => rows.map((row): GridPoint => [column, row])),
    ...rows
      .filter(includesIndex)
      .map(row => columns.map((column): GridPoint => [column, row])),
  ];
}

/** A river winds between two avenues. */
function listRivers({ columns, rows }: StreetGrid): GridPoint[][] {
  const riverRows = rows.flatMap(row =>
    Array.from(
      { length: RIVER_SEGMENTS_PER_BLOCK },
      (_item, index) => row + index / RIVER_SEGMENTS_PER_BLOCK
    )
  );
  return columns
    .filter(column => (column + 2) % RIVER_INTERVAL === 0)
    .map(column =>
      riverRows.map(row => [column + 0.2 - 1.1 * Math.sin(row * 0.5), row])
    );
}

/** Names each cross street, in the block east of each avenue. */
function listLabels({ columns, rows, getPoint }: StreetGrid): StreetLabel[] {
  return columns.filter(isAvenue).flatMap(column =>
    rows.map(row => {
      const start = getPoint([column, row]);
      const end = getPoint([column + 1, row]);
      return {
        key: `${column} ${row}`,
        name: STREET_NAMES.at(row % STREET_NAMES.length) ?? '',
        x: (start.x + end.x) / 2,
        y: (start.y + end.y) / 2,
        angleDegrees:
          (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI,
      };
    })
  );
}

export function createCityShapes(grid: StreetGrid): CityShapes {
  const blocks = grid.columns.flatMap(column =>
    grid.rows.map((row): GridPoint => [column, row])
  );
  const parks = blocks.filter(isPark);
  const builtBlocks = blocks.filter(block => !isPark(block));

  function joinPaths(shapes: GridPoint[][]): string {
    return shapes.map(grid.createPath).join('');
  }

  return {
    parks: joinPaths(parks.map(block => listCorners(block, 1, 1))),
    trees: joinPaths(parks.flatMap(listTrees)),
    buildings: joinPaths(builtBlocks.flatMap(listBuildings)),
    streets: joinPaths(listStreets(grid, index => !isAvenue(index))),
    avenues: joinPaths(listStreets(grid, isAvenue)),
    rivers: joinPaths(listRivers(grid)),
    labels: listLabels(grid),
  };
}
