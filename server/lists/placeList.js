import { addressOf, isSpot } from '../../core/place.js';
import { addTo } from '../places/gazetteer/grid.js';
import { zoneAt } from '../places/zones.js';
import { detailsOf } from './details.js';
import { addressLine, headedLayout, learnedLayout } from './layout.js';
import { rowsOf } from './rows.js';
import { mapInSlices } from './slices.js';

const SAMPLE_ROWS = 12;

/** A name or a note can spell a town, so only a house, its stand-in or a point is an address. */
const isAddress = (place) => isSpot(place) || place.standIn;

const houseOf = ({ address, label }) => (address ?? label).split(' ')[0];

/** A stand-in is never `clear`, so one that may be for another house or state is `unsure`. */
function bestOf(results) {
  const [best, ...others] = results.filter(isAddress);
  const isRival = (other) =>
    addressOf(other) && (other.state !== best.state || houseOf(other) !== houseOf(best));
  return best?.standIn && others.some(isRival) ? { ...best, unsure: true } : best;
}

/** @returns {Promise<Map<Row, Layout>>} for the rows that belong to a table */
async function layoutsOf(rows, find, signal) {
  const tables = new Map();
  for (const row of rows) if (row.table) addTo(tables, row.table, row);
  const layouts = new Map();
  for (const table of tables.values()) {
    const headed = headedLayout(table[0].columns);
    const isKnown = 'street' in headed && ('zip' in headed || 'town' in headed);
    const samples = await mapInSlices(
      isKnown || table.length === 1 ? [] : table.slice(0, SAMPLE_ROWS),
      ({ cells, query }) => ({ cells, place: find(query) }),
      signal,
    );
    const layout = { ...headed, ...learnedLayout(samples) };
    for (const row of table) layouts.set(row, layout);
  }
  return layouts;
}

function placeOf({ cells, query }, layout, find) {
  const line = layout && addressLine(cells, layout);
  const place = line && find(line);
  if (place?.clear || place?.standIn) return place;
  const whole = find(query);
  return (whole?.clear ? whole : (place ?? whole)) ?? null;
}

/** A row with no address has its date and claim number beside it, for when it is corrected. */
function withClaim(places, found, row) {
  if (!found) return { place: null, ...detailsOf(row) };
  const { lossDate, claimNumber, unsure, ...place } = found;
  function zoneOf() {
    const locality = places.localityAt(place);
    return locality ? zoneAt(place, locality) : undefined;
  }
  const { unreadDate, ...claim } = detailsOf(row, place.address ?? place.label, zoneOf);
  return { place: { ...place, ...claim }, unsure, unreadDate };
}

/**
 * @returns {Promise<{ line: number, lastLine?: number, place: object | null }[]>} `lastLine` is on a
 *   row that takes several lines
 */
export async function placeList(places, text, { near, client, signal }) {
  // Its counties wait behind those of everyone's single searches.
  const asker = { client, ahead: true };
  const find = (query) => bestOf(places.search(query, near, asker));
  const rows = rowsOf(text);
  const layouts = await layoutsOf(rows, find, signal);
  function placed(row) {
    const { line, lastLine, isAboveHeader } = row;
    const place = placeOf(row, layouts.get(row), find);
    const isTitle = isAboveHeader && !place;
    return isTitle
      ? []
      : { line, ...(lastLine > line && { lastLine }), ...withClaim(places, place, row) };
  }
  return (await mapInSlices(rows, placed, signal)).flat();
}
