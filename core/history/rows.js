import { RINGS_MI, compassPoint } from '../geo.js';

export const OUTER_RING_MI = RINGS_MI.at(-1);

/** "0.8 mi". Just past a ring it rounds up, so that it never reads as inside that ring. */
export function formatDistance(miles) {
  if (miles < 0.05) return 'under 0.1 mi';
  const rounded = Math.round(miles * 10) / 10;
  const slipsInside = RINGS_MI.includes(rounded) && miles > rounded;
  return `${(slipsInside ? rounded + 0.1 : rounded).toFixed(1)} mi`;
}

/** "0.8 mi NE": where a report lies from the pin. So close that it has no direction, none is given. */
export const formatOffset = ({ distanceMi, bearingDeg }) =>
  `${formatDistance(distanceMi)} ${distanceMi < 0.05 ? 'away' : compassPoint(bearingDeg)}`;
