// Reports are gathered in a grid that is fixed to the world, and only the cells in view are summed.
// Nothing is built ahead for each zoom, so a new filter costs one pass over its reports.
import { pointAt, worldPixels, worldX, worldY } from '../mercator.js';

const CELL_PX = 36;
/** Groups in neighboring cells that lie closer than this would cover each other. */
const TOUCHING_PX = 32;
/** A pin that stands just off the screen may still reach into it. */
const OVERHANG_CELLS = 1;
const JOINING_ROUNDS = 2;
/** Each round looks up to three cells away. Those are summed too, so panning changes no cluster. */
const RIM_CELLS = OVERHANG_CELLS + 3 * JOINING_ROUNDS;
/** A cell's group stands at the mean of its first so many reports. The rest are only counted. */
const AVERAGED = 16;

/** A cluster is known by its first report, so `reports` should come newest first. */
export function indexReports(reports) {
  const xs = new Float64Array(reports.length);
  const ys = new Float64Array(reports.length);
  for (let at = 0; at < reports.length; at += 1) {
    const report = reports[at];
    xs[at] = worldX(report.lon);
    ys[at] = worldY(report.lat);
  }
  return { reports, xs, ys };
}

function gridOver({ bounds, zoom }) {
  const level = Math.floor(zoom * 2 + 0.01) / 2;
  const scale = worldPixels(level) / CELL_PX;
  const left = Math.floor(worldX(bounds.west) * scale) - RIM_CELLS;
  const top = Math.floor(worldY(bounds.north) * scale) - RIM_CELLS;
  const columns = Math.floor(worldX(bounds.east) * scale) + RIM_CELLS + 1 - left;
  const rows = Math.floor(worldY(bounds.south) * scale) + RIM_CELLS + 1 - top;
  return { level, scale, left, top, columns, rows };
}

// The one loop over every report, so it makes no calls. Sums are in cells from the grid's corner.
function sumCells({ xs, ys }, { scale, left, top, columns, rows }) {
  const size = columns * rows;
  const counts = new Uint32Array(size);
  const sumsX = new Float64Array(size);
  const sumsY = new Float64Array(size);
  const firsts = new Uint32Array(size);
  for (let at = 0, end = xs.length; at < end; at += 1) {
    const x = xs[at] * scale - left;
    if (x < 0 || x >= columns) continue;
    const y = ys[at] * scale - top;
    if (y < 0 || y >= rows) continue;
    const cell = (y | 0) * columns + (x | 0);
    const before = counts[cell];
    counts[cell] = before + 1;
    if (before >= AVERAGED) continue;
    if (before === 0) firsts[cell] = at;
    sumsX[cell] += x;
    sumsY[cell] += y;
  }

  const groups = new Map();
  counts.forEach((count, cell) => {
    if (count === 0) return;
    const averaged = Math.min(count, AVERAGED);
    const [x, y] = [sumsX[cell] / averaged, sumsY[cell] / averaged];
    groups.set(cell, { cell, count, x, y, first: firsts[cell], joined: [] });
  });
  return groups;
}

/** The larger groups that cover `group`. Between equals, the earlier cell counts as larger. */
function largerNear(group, groups, columns) {
  const larger = [];
  for (let down = -1; down <= 1; down += 1) {
    for (let right = -1; right <= 1; right += 1) {
      const other = groups.get(group.cell + down * columns + right);
      if (!other || (other.count - group.count || group.cell - other.cell) <= 0) continue;
      const apart = Math.hypot(other.x - group.x, other.y - group.y) * CELL_PX;
      if (apart < TOUCHING_PX) larger.push(other);
    }
  }
  return larger;
}

/** Gives each group to a larger one that covers it, unless that one is covered itself. */
function joinTouching(groups, columns) {
  const covering = new Map();
  for (const group of groups.values()) covering.set(group, largerNear(group, groups, columns));
  for (const [group, larger] of covering) {
    const leader = larger.find((other) => covering.get(other).length === 0);
    if (!leader) continue;
    leader.joined.push(group, ...group.joined);
    groups.delete(group.cell);
  }
}

const isInView = ({ x, y }, { columns, rows }) =>
  Math.min(x, y, columns - x, rows - y) >= RIM_CELLS - OVERHANG_CELLS;

/**
 * What to draw in `view`, which is `{ bounds, zoom }`.
 * @returns {{ key: string, lat: number, lon: number, count: number, report: object }[]}
 *   `report` is its first member; `grid` and `cells` are for `membersOf`
 */
export function clustersIn(index, view) {
  const grid = gridOver(view);
  const { level, scale, left, top, columns } = grid;

  function toCluster(leader) {
    const { x, y, joined } = leader;
    const groups = [leader, ...joined];
    const report = index.reports[Math.min(...groups.map(({ first }) => first))];
    const count = groups.reduce((sum, group) => sum + group.count, 0);
    const { lat, lon } = count === 1 ? report : pointAt((x + left) / scale, (y + top) / scale);
    const key = count === 1 ? report.id : `${report.id} and ${count - 1} at ${level}`;
    return { key, lat, lon, count, report, grid, cells: groups.map(({ cell }) => cell) };
  }

  const leaders = sumCells(index, grid);
  for (let round = 0; round < JOINING_ROUNDS; round += 1) joinTouching(leaders, columns);
  return [...leaders.values()].filter((leader) => isInView(leader, grid)).map(toCluster);
}

/** The reports in some clusters of one view, in the order of the index. */
export function membersOf({ reports, xs, ys }, clusters) {
  if (clusters.length === 0) return [];
  const { scale, left, top, columns } = clusters[0].grid;
  const cells = new Set(clusters.flatMap((cluster) => cluster.cells));
  return reports.filter((_, at) => {
    const [x, y] = [xs[at] * scale - left, ys[at] * scale - top];
    return x >= 0 && x < columns && cells.has(Math.floor(y) * columns + Math.floor(x));
  });
}
