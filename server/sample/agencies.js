import { runInWorker } from '../worker.js';
import { sampleCounties, sampleWarnings } from './alerts.js';
import { sampleBulletin, sampleForecast, samplePoint, sampleStations } from './forecast.js';
import { sampleOutlook } from './outlooks.js';
import { sampleFrameList, sampleStorms } from './radar.js';

const RADAR = new URL('./radar.js', import.meta.url);
const COUNTY_FILE = 'bp01ja15.dbx';

const timeOfStamp = (stamp) =>
  Date.parse(stamp.replace(/(....)(..)(..)(..)(..)/, '$1-$2-$3T$4:$5Z'));

/**
 * The demo's replacement for `fetch`: it makes up the file that a weather agency would send, so that
 * the real readers run and no request leaves the process.
 */
export function sampleAgencies(clock, reportsBetween) {
  const files = [
    [/day(\d)otlk_(cat|hail)/, (day, kind) => sampleOutlook(Number(day), kind, clock())],
    [/\/points\/(.+),(.+)/, (lat, lon) => samplePoint({ lat: Number(lat), lon: Number(lon) })],
    [/\/gridpoints\/(\w+)\/.+\/forecast/, (office) => sampleForecast(office, clock())],
    [/\/gridpoints\/(\w+)\/.+\/stations/, sampleStations],
    [
      /blend\.(\d+)\/(\d\d)\/text\/blend_(nb[ex])/,
      (date, hour, bulletin) => sampleBulletin(bulletin, timeOfStamp(`${date}${hour}00`)),
    ],
    [/\/json\/radar.*&start=(.+)&end=(.+)/, sampleFrameList],
    [
      /\/n0q_(\d+)\.png/,
      (stamp) => runInWorker(RADAR, 'drawStorms', sampleStorms(timeOfStamp(stamp), reportsBetween)),
    ],
    [/\/alerts\/active/, () => sampleWarnings(clock())],
    [/\/gis\/ZoneCounty/, () => COUNTY_FILE],
    [/\.dbx$/, sampleCounties],
  ];

  return async (url) => {
    const [pattern, make] = files.find(([each]) => each.test(url)) ?? [];
    if (!make) return new Response(null, { status: 404 });
    const file = await make(...pattern.exec(url).slice(1));
    const isRaw = typeof file === 'string' || file instanceof Uint8Array;
    return isRaw ? new Response(file) : Response.json(file);
  };
}
