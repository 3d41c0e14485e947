import { createRequire } from 'node:module';
import { STATE_BY_CODE } from '../../../core/states.js';
import { remembering } from './cells.js';

const { counties } = createRequire(import.meta.url)('us-atlas/counties-10m.json').objects;

const lettersOf = remembering((name) =>
  name
    .normalize('NFD')
    .toUpperCase()
    .replace(/[^A-Z]/g, ''),
);

const keyOf = (stateFips, name) => stateFips + lettersOf(name);

const CENSUS_NAMES = new Map(
  counties.geometries.map(({ id, properties: { name } }) => [keyOf(id.slice(0, 2), name), name]),
);

const titleCase = (name) => name.toLowerCase().replace(/(?<![a-z'])[a-z]/g, (c) => c.toUpperCase());

export const isCounty = (name, state) =>
  CENSUS_NAMES.has(keyOf(STATE_BY_CODE.get(state).fips, name));

/**
 * The Census Bureau's spelling: "DeKalb" for "DE KALB". NCEI marks independent cities "(C)", and
 * its search page adds "CO." or "PAR.".
 */
export function countyName(written, state) {
  const name = written.replace(/\(C\)|\s(CO|PAR)\.$/gi, '').trim();
  return CENSUS_NAMES.get(keyOf(STATE_BY_CODE.get(state).fips, name)) ?? titleCase(name);
}
