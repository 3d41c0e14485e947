const DEGREES = String.raw`([-+]?\d{1,3}(?:\.\d+)?)\s*°?\s*(?:(\d{1,2}(?:\.\d+)?)\s*['′’]\s*)?(?:(\d{1,2}(?:\.\d+)?)\s*["″”]\s*)?`;
const POINT = new RegExp(
  String.raw`^[(@]?\s?${DEGREES}([ns])?[\s,;/]+${DEGREES}([ew])?\s?\)?$`,
  'i',
);

function toDegrees([degrees, minutes = 0, seconds = 0, side = '']) {
  const size = Math.abs(degrees) + minutes / 60 + seconds / 3600;
  return degrees.startsWith('-') || /[sw]/i.test(side) ? -size : size;
}

/** "35.22, -97.44", or the same with degrees, minutes and compass letters; else null. */
export function readPoint(text) {
  if (!/^[\s(@+−-]*\d+(\.\d|\s*°|[\s,]+[−-]\d)/.test(text)) return null;
  const found = POINT.exec(text.trim().replace(/\s+/g, ' ').replace(/[−–]/g, '-'));
  if (!found) return null;
  const [first, second] = [found.slice(1, 5), found.slice(5, 9)].map(toDegrees);
  // GIS programs put the longitude first. Here it is always the negative one.
  return first < 0 && second > 0 ? { lat: second, lon: first } : { lat: first, lon: second };
}
