// A script: prints the town and ZIP tables as columns, with places referred to by their row.
import { buildTables } from './tables.js';

const { counties, towns, zips, names } = buildTables();
const rowOf = new Map([towns, zips].flatMap((list) => list.map((place, row) => [place, row])));
const flat = (value) => (Array.isArray(value) ? value.map(flat) : (rowOf.get(value) ?? value));
const columns = (list) =>
  Object.fromEntries(
    Object.keys(list[0]).map((name) => [name, list.map((place) => flat(place[name]))]),
  );

process.stdout.write(
  JSON.stringify({
    version: process.argv[2],
    counties,
    towns: columns(towns),
    zips: columns(zips),
    names: { ...names, places: flat(names.places) },
  }),
);
