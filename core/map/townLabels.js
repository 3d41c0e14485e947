import { worldPixels, worldX, worldY } from '../mercator.js';

const CLEAR_PX = { across: 44, down: 54, perLetter: 3.4 };

/** `bounds` grown to a coarse grid, so that nearby views ask for the same towns. */
export function townsBox({ bounds: { south, north, west, east }, zoom }) {
  const step = 360 / 2 ** Math.min(12, Math.floor(zoom));
  const snap = (round, degrees, limit) =>
    Math.max(-limit, Math.min(limit, round(degrees / step) * step));
  return {
    south: snap(Math.floor, south, 90),
    north: snap(Math.ceil, north, 90),
    west: snap(Math.floor, west, 180),
    east: snap(Math.ceil, east, 180),
  };
}

/** Those of `towns`, which come largest first, whose names have room at `zoom`. */
export function townsWithRoom(towns, zoom) {
  const scale = worldPixels(zoom);
  const placed = [];
  for (const town of towns) {
    const [x, y] = [worldX(town.lon) * scale, worldY(town.lat) * scale];
    const half = town.name.length * CLEAR_PX.perLetter;
    const crowds = (other) =>
      Math.abs(other.x - x) < other.half + half + CLEAR_PX.across &&
      Math.abs(other.y - y) < CLEAR_PX.down;
    if (!placed.some(crowds)) placed.push({ town, x, y, half });
  }
  return placed.map(({ town }) => town);
}
