const DEGREES = String.raw`([-+]?\d{1,3}(?:\.\d+)?)\s*°?\s*(?:(\d{1,2}(?:\.\d+)?)\s*['′’]\s*)?(?:(\d{1,2}(?:\.\d+)?)\s*["″”]\s*)?`;
const POINT = new RegExp(String.raw`^${DEGREES}([ns])?[\s,;/]+${DEGREES}([ew])?$`, 'i');

const LABELS_AND_BRACKETS = /\b(lat(itude)?|lo?ng|lon(gitude)?)\b[:=]?|[()[\]@]|\.\s*$/gi;
const LETTERS_FIRST = /^([ns]) ?(\d.*?)[ ,]+([ew]) ?(\d.*)$/i;

function toDegrees([degrees, minutes = 0, seconds = 0, side = '']) {
  const size = Math.abs(degrees) + minutes / 60 + seconds / 3600;
  return degrees.startsWith('-') || /[sw]/i.test(side) ? -size : size;
}

/** "35.22, -97.44", or the same with degrees, minutes and compass letters; else null. */
export function readPoint(text) {
  if (!/\d(\.\d|\s*°|[\s,]+[−-]\d)/.test(text)) return null;
  const plain = text
    .replace(LABELS_AND_BRACKETS, ' ')
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/[−–]/g, '-')
    .replace(LETTERS_FIRST, '$2$1 $4$3');
  const found = POINT.exec(plain);
  if (!found) return null;
  const [first, second] = [found.slice(1, 5), found.slice(5, 9)].map(toDegrees);
  // GIS programs put the longitude first. Here it is always the negative one.
  return first < 0 && second > 0 ? { lat: second, lon: first } : { lat: first, lon: second };
}
