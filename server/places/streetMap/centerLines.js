// The tables hold each side of a block, set back from the street, and not which side it is. This
// finds the street again. Points are `{ x, y }` on a plane where the setback is 1.
import { addTo } from '../gazetteer/grid.js';

// Stored points are rounded, by up to a twentieth of the setback.
const SLACK = 0.15;
const CELL = 5;

const apart = (a, b) => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
const isApart = (a, b, distance) => Math.abs(apart(a, b) - distance) < SLACK;
const ends = (points) => [points[0], points.at(-1)];

/** Items by a point of theirs. `findNear` looks at all within CELL / 2 of a point. */
function createGrid() {
  const cells = new Map();
  const key = (x, y) => Math.floor(x / CELL) * 2 ** 14 + Math.floor(y / CELL);
  return {
    add: ({ x, y }, item) => addTo(cells, key(x, y), item),
    findNear({ x, y }, isWanted) {
      for (const across of [x - CELL / 2, x + CELL / 2]) {
        for (const down of [y - CELL / 2, y + CELL / 2]) {
          const found = cells.get(key(across, down))?.find(isWanted);
          if (found) return found;
        }
      }
    },
  };
}

/** The unit step to the left of a line at one of its points. */
function leftOf(points, at) {
  const [from, to] = [points[at - 1] ?? points[at], points[at + 1] ?? points[at]];
  const length = apart(from, to) || 1;
  return { x: (from.y - to.y) / length, y: (to.x - from.x) / length };
}

/** A side, moved onto the street that has `corner` at the side's point `at`. */
function movedToward(points, at, corner) {
  const left = leftOf(points, at);
  const way = Math.sign((corner.x - points[at].x) * left.x + (corner.y - points[at].y) * left.y);
  return points.map(({ x, y }, index) => {
    const step = leftOf(points, index);
    return index === at ? corner : { x: x + way * step.x, y: y + way * step.y };
  });
}

/** Takes one of each side, and pairs those that face each other: `[side, facing?][]`. */
function pairSides(sides) {
  const starts = createGrid();
  const blocks = [];
  for (const side of sides) {
    const isBeside = (other, distance) =>
      other?.name === side.name &&
      other.points.length === side.points.length &&
      other.points.every((point, at) => isApart(point, side.points[at], distance));
    const [start] = side.points;
    const block = starts.findNear(start, ([first]) => isBeside(first, 0) || isBeside(first, 2));
    if (!block) starts.add(start, blocks[blocks.push([side]) - 1]);
    else if (isBeside(block[0], 2)) block[1] = side;
  }
  return blocks;
}

/**
 * Two sides give the line between them. A lone side has its corners one setback away, so a corner
 * that is known tells which side it is; with none, it is drawn where it lies.
 * @param {{ name: string, points: object[] }[]} sides
 * @returns {{ name: string, points: object[] }[]} blocks, which share the corner where they meet
 */
export function centerLines(sides) {
  const corners = createGrid();
  const lines = [];

  function cornerAt(point) {
    const known = corners.findNear(point, (corner) => apart(corner, point) < 2 * SLACK);
    if (!known) corners.add(point, point);
    return known ?? point;
  }

  function keep(name, points) {
    const [first, last] = ends(points).map(cornerAt);
    lines.push({ name, points: [first, ...points.slice(1, -1), last] });
  }

  function keepByCorner({ name, points }) {
    for (const at of [0, points.length - 1]) {
      const corner = corners.findNear(points[at], (each) => isApart(each, points[at], 1));
      if (!corner) continue;
      keep(name, movedToward(points, at, corner));
      return true;
    }
    return false;
  }

  let lone = [];
  for (const [side, facing] of pairSides(sides)) {
    const halfway = ({ x, y }, at) => ({
      x: (x + facing.points[at].x) / 2,
      y: (y + facing.points[at].y) / 2,
    });
    if (facing) keep(side.name, side.points.map(halfway));
    else lone.push(side);
  }
  for (let before; lone.length !== before;) {
    before = lone.length;
    lone = lone.filter((side) => !keepByCorner(side));
  }
  for (const { name, points } of lone) keep(name, points);
  return lines;
}

/** One street's blocks, joined end to end into as few lines as come easily. */
export function joinBlocks(blocks) {
  const byCorner = new Map();
  for (const block of blocks) for (const corner of ends(block)) addTo(byCorner, corner, block);
  const left = new Set(blocks);

  function extend(line) {
    for (let next; (next = byCorner.get(line.at(-1)).find((block) => left.has(block)));) {
      left.delete(next);
      line.push(...(next[0] === line.at(-1) ? next : next.toReversed()).slice(1));
    }
    return line;
  }

  return blocks.flatMap((block) =>
    left.delete(block) ? [extend(extend([...block]).reverse())] : [],
  );
}
