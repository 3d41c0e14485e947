import { addDays } from '../../../core/dates.js';
import { OUTLOOK_DAYS } from '../../../core/outlook.js';
import { stormDayOf } from '../../../core/stormDay.js';
import { unavailable } from '../../errors.js';
import { readOutlook } from './readOutlook.js';

const MAX_FILE_BYTES = 2 * 1024 * 1024;
const FILE_KINDS = { severe: 'cat', hail: 'hail' };

const FILES = Object.entries(OUTLOOK_DAYS).flatMap(([kind, days]) =>
  Array.from({ length: days }, (_, index) => ({
    kind,
    day: index + 1,
    name: `day${index + 1}otlk_${FILE_KINDS[kind]}.lyr.geojson`,
  })),
);

/** The last good copy of each of the Storm Prediction Center's five outlook files. */
export function openOutlooks({ upstream, clock }) {
  const held = new Map();
  let firstRefresh;

  async function load(file) {
    const url = `https://www.spc.noaa.gov/products/outlook/${file.name}`;
    try {
      const json = await upstream.json(url, { maxBytes: MAX_FILE_BYTES, timeoutMs: 10_000 });
      const outlook = readOutlook(file.kind, json);
      const [standing] = unexpired((each) => each === file);
      // A cache on the way can give back an earlier issue.
      if (!(outlook.issuedAt < standing?.issuedAt)) held.set(file, outlook);
    } catch (error) {
      return new Error(`${file.name}: ${error.message}`, { cause: error });
    }
  }

  /** Rejects if any file failed; the others are taken all the same. */
  async function refresh() {
    const loading = Promise.all(FILES.map(load));
    firstRefresh ??= loading;
    const failures = (await loading).filter(Boolean);
    if (failures.length === 0) return;
    throw new AggregateError(failures, failures.map(({ message }) => message).join('; '));
  }

  const unexpired = (wanted) =>
    FILES.filter(wanted)
      .map((file) => held.get(file))
      .filter((outlook) => outlook?.expiresAt > clock());

  /** FILES has the nearest day first, so the freshest word on a storm day wins. */
  const covering = (kind, stormDay) =>
    unexpired((file) => file.kind === kind).find((each) => each.stormDay === stormDay) ?? null;

  // The files roll over at different hours of the night, so later days are found by their date.
  function find(kind, day) {
    const [dayOne] = unexpired((file) => file.kind === kind && file.day === 1);
    if (day === 1) return dayOne;
    return covering(kind, addDays(dayOne?.stormDay ?? stormDayOf(clock()), day - 1));
  }

  async function current(kind, day) {
    if (!find(kind, day)) await firstRefresh;
    const outlook = find(kind, day);
    if (!outlook) throw unavailable("The outlook isn't available right now.");
    return outlook;
  }

  return { refresh, covering, current };
}
