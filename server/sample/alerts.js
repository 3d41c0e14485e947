import { createRequire } from 'node:module';
import { feature } from 'topojson-client';
import { OFFICES } from '../../core/alerts/offices.js';
import { HOUR_MS } from '../../core/dates.js';
import { distanceMi } from '../../core/geo.js';
import { polygonsOf } from '../../core/polygons.js';
import { stateOfCounty } from '../../core/states.js';
import { leastBy } from '../places/gazetteer/grid.js';
import { alertMessage, alertsReply, countyFileText } from './alertFiles.js';

/** One warning in Norman's area, renewed on the hour. */
export function sampleWarnings(now) {
  const hour = Math.floor(now / HOUR_MS);
  const number = String(hour % 10_000).padStart(4, '0');
  return alertsReply([
    alertMessage(`NEW.KOUN.SV.W.${number}`, {
      at: hour * HOUR_MS,
      minutes: 75,
      areaDesc: 'Sample County, OK',
      description: 'This warning is made up for the demo. It is not about real weather.',
      instruction: '',
      tags: { maxHailSize: ['1.25'] },
    }),
  ]);
}

function middleOf(corners) {
  const mean = (side) => corners.reduce((sum, corner) => sum + corner[side], 0) / corners.length;
  return { lon: mean(0), lat: mean(1) };
}

/** Every county, given to the nearest office. The real table follows the offices' own borders. */
export function sampleCounties() {
  const atlas = createRequire(import.meta.url)('us-atlas/counties-10m.json');
  const rows = feature(atlas, atlas.objects.counties).features.flatMap((county) => {
    const state = stateOfCounty(county.id);
    const corners = polygonsOf(county.geometry).flat(2);
    if (!state || corners.length === 0) return [];
    const middle = middleOf(corners);
    const office = leastBy(OFFICES, (each) => distanceMi(each.town, middle));
    return [[state, office.code, county.properties.name, county.id]];
  });
  return countyFileText(rows);
}
