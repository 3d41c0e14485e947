// The places service against a fake of the Census server.
import { setTimeout as sleep } from 'node:timers/promises';
import { loadGazetteer } from '../server/places/gazetteer/index.js';
import { startFakeAgency } from './fakeAgency.js';
import { testPlaces } from './places.js';
import { addrfeatPath, addrfeatZip, block } from './streetFiles.js';

export const WEB_PAGE = '<html>Request rejected</html>';

/** Replies in which every county has a 400 block of Maple St at the center of each of its ZIPs. */
export function everyCounty() {
  const zips = loadGazetteer().zips.filter(({ hasArea }) => hasArea);
  const replyFor = (fips) => (request, response) => {
    const rows = zips
      .filter(({ county }) => county === fips)
      .map(({ code, lat, lon }) => block({ name: 'Maple St', zip: code, lat, lon }));
    response.end(addrfeatZip(fips, rows));
  };
  const counties = new Set(zips.map(({ county }) => county));
  return Object.fromEntries([...counties].map((fips) => [addrfeatPath(fips), replyFor(fips)]));
}

/** `asked()` lists the counties requested so far. Closed when the test ends. */
export async function online(t, replies, options) {
  const census = await startFakeAgency(replies);
  const places = testPlaces({ mirror: census.url, ...options });
  t.after(() => {
    places.close();
    census.close();
  });
  const asked = () => census.requests.map((path) => /_(\d{5})_/.exec(path)[1]);
  return { census, places, asked };
}

export async function until(isDone) {
  while (!isDone()) await sleep(10);
}

/** Asks again, as the app does, until the answer is final. */
export async function settled(places, text, asker) {
  const first = () => places.search(text, undefined, asker)[0];
  await until(() => !first().pending);
  return first();
}

/** What a result tells the user of their house. */
export function stateOf({ standIn, pending, unchecked }) {
  if (pending) return 'pending';
  if (unchecked) return 'unchecked';
  return standIn ? 'not found' : 'found';
}
