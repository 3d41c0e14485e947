import { MILES_PER_DEGREE, RADIANS } from '../../core/geo.js';
import { LEAST_VALUE } from './blocks.js';
import { columnAt, latOfRow, lonOfColumn, rowAt } from './grid.js';

/**
 * Adds a made-up hail core to `swaths`: an ellipse along `headingDeg` that falls from `inches` at
 * its middle to half an inch at `alongMi` ahead and behind, and at `acrossMi` to either side.
 */
export function paintCore(swaths, { lat, lon, inches, headingDeg, alongMi, acrossMi }) {
  const [sine, cosine] = [Math.sin(headingDeg * RADIANS), Math.cos(headingDeg * RADIANS)];
  const milesADegreeEast = MILES_PER_DEGREE * Math.cos(lat * RADIANS);
  const tall = Math.hypot(alongMi * cosine, acrossMi * sine) / MILES_PER_DEGREE;
  const wide = Math.hypot(alongMi * sine, acrossMi * cosine) / milesADegreeEast;
  const [left, right] = [columnAt(lon - wide), columnAt(lon + wide)];
  for (let row = rowAt(lat + tall); row <= rowAt(lat - tall); row += 1) {
    const north = (latOfRow(row) - lat) * MILES_PER_DEGREE;
    for (let column = left; column <= right; column += 1) {
      const east = (lonOfColumn(column) - lon) * milesADegreeEast;
      const along = (north * cosine + east * sine) / alongMi;
      const across = (east * cosine - north * sine) / acrossMi;
      const depth = 1 - along * along - across * across;
      if (depth <= 0) continue;
      const value = LEAST_VALUE + (inches * 100 - LEAST_VALUE) * depth * depth;
      swaths.raiseCell(row, column, Math.round(value));
    }
  }
}
