import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { OFFICES } from '../../core/alerts/offices.js';
import { distanceMi } from '../../core/geo.js';
import { polygonsContain } from '../../core/polygons.js';
import { Refusal } from '../errors.js';
import { isPlanningRegion } from '../places/gazetteer/counties.js';
import { loadGazetteer } from '../places/gazetteer/index.js';

const OUTLINE_STEP_MI = 1;

function* pointsAlong(ring) {
  const corners = ring.map(([lon, lat]) => ({ lat, lon }));
  for (const [index, to] of corners.slice(1).entries()) {
    const from = corners[index];
    const steps = Math.ceil(distanceMi(from, to) / OUTLINE_STEP_MI);
    for (let step = 0; step < steps; step += 1) {
      const share = step / steps;
      yield {
        lat: from.lat + (to.lat - from.lat) * share,
        lon: from.lon + (to.lon - from.lon) * share,
      };
    }
  }
}

/** The outlines are rough, so a ZIP or a town that comes with the point is surer of its county. */
export function countyOf({ zip, town, state, lat, lon }) {
  const { zipWithCode, townNamed, localityAt } = loadGazetteer();
  const named = zip ? zipWithCode(zip) : town && townNamed(town, state, { lat, lon });
  if (!named) return localityAt({ lat, lon })?.countyFips;
  return isPlanningRegion(named.county) ? named.postalTown.county : named.county;
}

/** Places points and regions in forecast offices, by way of their counties. */
export function createOfficeFinder(services, countyTable) {
  function officesOfCountyAt(point) {
    const county = countyOf(point);
    return county ? countyTable.officesOf(county) : [];
  }

  /**
   * One office, or none outside the table. About 20 counties are split between offices: there the
   * agency is asked, and if it does not answer, all who share the county are given.
   */
  async function officesAt(point) {
    const sharing = officesOfCountyAt(point);
    if (sharing.length < 2) return sharing;
    try {
      const office = await services.weather.officeAt(point);
      return sharing.includes(office) ? [office] : sharing;
    } catch (error) {
      if (error instanceof Refusal) return sharing;
      throw error;
    }
  }

  /** A region that reaches an office's area either holds all of it, or has its outline in it. */
  async function officesTouching(polygons) {
    const inside = OFFICES.filter(({ middle }) => polygonsContain(polygons, middle));
    const touched = new Set(inside.map(({ code }) => code));
    let walked = 0;
    for (const ring of polygons.flat()) {
      for (const point of pointsAlong(ring)) {
        for (const office of officesOfCountyAt(point)) touched.add(office);
        if (++walked % 100 === 0) await letRequestsIn();
      }
    }
    return touched;
  }

  /** @returns {Promise<Map<string, object[]>>} storm reports by office code */
  async function groupByOffice(reports) {
    const groups = new Map();
    for (const report of reports) {
      for (const office of await officesAt(report)) {
        if (!groups.has(office)) groups.set(office, []);
        groups.get(office).push(report);
      }
      await letRequestsIn();
    }
    return groups;
  }

  /** Nothing is said of an office that the county table lacks: it would always look calm. */
  function mappedOffices() {
    const known = countyTable.knownOffices();
    return OFFICES.filter(({ code }) => known.has(code));
  }

  return { officesAt, officesTouching, groupByOffice, mappedOffices };
}
