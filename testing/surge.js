import { seededRandom } from '../core/random.js';
import { loadGazetteer } from '../server/places/gazetteer/index.js';

/**
 * People who each look for a house that `everyCounty` holds: more of them in large towns, and half
 * of them with no ZIP.
 * @returns {{ client: string, text: string }[]}
 */
export function surgeUsers(count, states) {
  const random = seededRandom(11);
  const tickets = loadGazetteer()
    .zips.filter(({ hasArea, state }) => hasArea && states.includes(state))
    .flatMap((zip) => Array(zip.postalTown.population > 20_000 ? 8 : 1).fill(zip));
  return Array.from({ length: count }, (_, at) => {
    const { postalTown, state, code } = tickets[Math.floor(random() * tickets.length)];
    const text = `412 Maple St, ${postalTown.name}, ${state} ${at % 2 ? code : ''}`;
    return { client: `user ${at}`, text };
  });
}
