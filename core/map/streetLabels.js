import { RADIANS } from '../geo.js';

const PER_LETTER_PX = 6.4;
const CLEAR_PX = 16;
const CROSSHAIR_PX = 30;
// A name may overhang a short street a little.
const LEAST_RUN_SHARE = 0.8;
const SPOTS = [0.5, 0.25, 0.75, 0.1, 0.9];

const apart = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/** Points along a name that is centered `share` of the way along a run. */
function dotsOf({ from, to, length, width }, share) {
  const count = Math.ceil(width / CLEAR_PX);
  return Array.from({ length: 2 * count + 1 }, (_, at) => {
    const along = share + ((at / (2 * count) - 0.5) * width) / length;
    return { x: from.x + (to.x - from.x) * along, y: from.y + (to.y - from.y) * along };
  });
}

/** From -90 to 90, so that no name is upside down. */
const tiltOf = ({ from, to }) => Math.atan((to.y - from.y) / (to.x - from.x)) / RADIANS;

/**
 * Names each street once, along its longest straight run with room, clear of other names and of
 * the crosshair in the middle of `frame`. All is in pixels.
 * @param {{ name: string, from: object, to: object }[]} runs those within the frame
 * @param {{ left: number, top: number, right: number, bottom: number }} frame
 * @returns {{ name: string, x: number, y: number, tiltDeg: number }[]}
 */
export function streetLabels(runs, { left, top, right, bottom }) {
  const crosshair = { x: (left + right) / 2, y: (top + bottom) / 2 };
  const labels = new Map();
  const taken = [];
  const isClear = (dot) =>
    dot.x >= left &&
    dot.x <= right &&
    dot.y >= top &&
    dot.y <= bottom &&
    apart(dot, crosshair) > CROSSHAIR_PX &&
    taken.every((other) => apart(dot, other) > CLEAR_PX);

  const longestFirst = runs
    .map((run) => ({
      ...run,
      length: apart(run.from, run.to),
      width: run.name.length * PER_LETTER_PX,
    }))
    .filter(({ length, width }) => length >= width * LEAST_RUN_SHARE)
    .sort((a, b) => b.length - a.length);
  for (const run of longestFirst) {
    if (labels.has(run.name)) continue;
    const dots = SPOTS.filter(
      (share) => Math.min(share, 1 - share) * 2 * run.length >= run.width * LEAST_RUN_SHARE,
    )
      .map((share) => dotsOf(run, share))
      .find((each) => each.every(isClear));
    if (!dots) continue;
    taken.push(...dots);
    labels.set(run.name, { name: run.name, ...dots[dots.length >> 1], tiltDeg: tiltOf(run) });
  }
  return [...labels.values()];
}
