import { LRUCache } from 'lru-cache';
import { RADAR_DAY_IN } from '../../core/radarHail.js';
import { STATE_BY_CODE } from '../../core/states.js';
import { notFound } from '../errors.js';
import { zoneAt } from '../places/zones.js';
import { boundedQueue } from '../queue.js';
import { slicesOf } from '../slices.js';
import { footprintOf, together } from './footprint.js';
import { lesserDaysOf, stormDaysOf } from './stormDays.js';
import { hardestHitFirst, streetsHit } from './streetsHit.js';

const AREA_LIMITS = {
  /** A town's list is cut here, at about 200 KB. */
  mostStreets: 2000,
  /** Each holds up to about 15 MB while it is read. */
  townsAtOnce: 2,
  townsWaiting: 50,
  /** The footprints that are kept: about 25 MB, or three cities of Houston's size. */
  rangesKept: 1_000_000,
};

/** What a footprint's cell takes in memory, beside its ranges. */
const CELL_IN_RANGES = 10;

const NO_SUCH_ZIP = 'No such zip in the lower 48 states and DC.';
const NO_SUCH_TOWN = 'No such town in the lower 48 states and DC. Give its state, like Norman, OK.';

const mapInSlices = slicesOf('towns being read');

/** `items.map(work)`: at once for one ZIP, and between other requests for a town. */
const mapFor = ({ zips }, items, work) =>
  zips.length === 1 ? items.map(work) : mapInSlices(items, work);

/** A town or ZIP as a whole: its address ranges, joined to radar's grid and to the hail reports. */
export function openArea({ archive, mesh, places, sample }, otherLimits) {
  const limits = { ...AREA_LIMITS, ...otherLimits };
  const inTurn = boundedQueue({
    name: 'towns',
    atOnce: limits.townsAtOnce,
    maxWaiting: limits.townsWaiting,
    busyMessage: 'The server is busy. Try again in a moment.',
  });

  const footprints = new LRUCache({
    maxSize: limits.rangesKept,
    sizeCalculation: ({ count, cells }) => count + CELL_IN_RANGES * (cells.size + 1),
    memoMethod: (code) => footprintOf((visit) => places.eachRangeOfZip(code, visit)),
  });
  let keptVersion;

  function footprintOfZip(code) {
    const version = places.streetsVersion();
    if (version !== keptVersion) footprints.clear();
    keptVersion = version;
    return footprints.memo(code);
  }

  /** One ZIP is a single short step, and waits for no town. Small towns go before cities. */
  const forArea =
    (answer) =>
    async (name, ...details) => {
      const area = places.areaNamed(name);
      if (!area) throw notFound(name.zip ? NO_SUCH_ZIP : NO_SUCH_TOWN);
      const { length } = area.zips;
      const task = () => answer(area, ...details);
      return length === 1 ? task() : inTurn(task, -length);
    };

  /**
   * Asks for the counties that are lacking, and calls `readZip(code, footprint)` for each ZIP.
   * @returns the ZIPs' footprints together, and what every answer says `about` its area
   */
  async function survey(area, asker, readZip) {
    const { label, zips } = area;
    const counties = await mapFor(area, zips, (zip) => places.countiesOf(zip));
    // Before the reading, so that a county which arrives partway through it is still marked.
    const marks = places.askForStreets([...new Set(counties.flat())], asker);
    const ofZips = await mapFor(area, zips, ({ code }) => {
      const ofZip = footprintOfZip(code);
      readZip?.(code, ofZip);
      return ofZip;
    });
    const footprint = together(ofZips);

    const isEmpty = footprint.count === 0;
    const about = {
      label,
      zips: zips.map(({ code }) => code).sort(),
      rangeCount: footprint.count,
      bounds: isEmpty ? null : footprint.bounds,
      // The demo's streets are all that there are.
      ...((isEmpty || !sample) && marks),
      ...(isEmpty && !marks.pending && { unchecked: true }),
    };
    return { footprint, about };
  }

  function zoneOf({ center, state }) {
    const locality = places.localityAt(center);
    return locality ? zoneAt(center, locality) : STATE_BY_CODE.get(state).zone;
  }

  async function storms(area, asker) {
    const { footprint, about } = await survey(area, asker);
    const reads = [() => archive.hailIn(footprint.region), () => mesh.historyOver(footprint.cells)];
    const [{ reports, coverage }, radar] = await mapFor(area, reads, (read) => read());
    const days = stormDaysOf(reports, radar);
    const lesserDays = lesserDaysOf(days, radar);
    return { ...about, days, lesserDays, coverage, radar, zone: zoneOf(area) };
  }

  async function streets(area, stormDay, asker) {
    const inchesAt = mesh.inchesOn(stormDay);
    const isHit = ({ middles: [lat, lon] }) => inchesAt(lat, lon) >= RADAR_DAY_IN;
    const most = area.zips.length > 1 ? limits.mostStreets : Infinity;
    let hardest = [];
    let streetCount = 0;
    const { footprint, about } = await survey(area, asker, (code, { cells }) => {
      if (![...cells.values()].some(isHit)) return;
      const eachRange = (visit) => places.eachNamedRangeOfZip(code, visit);
      const hit = streetsHit(code, eachRange, inchesAt);
      streetCount += hit.length;
      // Cut as it grows: sorting a whole city at the end would hold up other requests.
      const least = hardest[most - 1]?.inches ?? 0;
      const rivals = hit.filter(({ inches }) => inches >= least);
      hardest = hardest.concat(rivals).sort(hardestHitFirst).slice(0, most);
    });
    return {
      ...about,
      stormDay,
      streets: hardest,
      streetCount,
      truncated: streetCount > most,
      ...archive.hailIn(footprint.region, stormDay),
      radar: mesh.historyOver(footprint.cells, { from: stormDay, to: stormDay }),
    };
  }

  return { storms: forArea(storms), streets: forArea(streets) };
}
