// Which county is fetched next. It holds each county once, so it needs no limit and drops none.
import { LRUCache } from 'lru-cache';
import { MINUTE_MS } from '../../../core/dates.js';
import { leastBy } from '../gazetteer/grid.js';

// About one house in ten lies outside the likeliest county of its ZIP or town.
const NEIGHBOR_SHARE = 0.1;
const SHARE_AFTER_FAILURE = 0.25;
const REMEMBERED_CLIENTS = { max: 20_000, ttl: 10 * MINUTE_MS };

/**
 * @typedef {object} Waiting
 * @property {string} fips
 * @property {boolean} ahead nobody is waiting for it yet
 * @property {Map<unknown, number>} votes how much each client wants it
 * @property {number} total of the votes
 * @property {number} failures
 * @property {number} askedAt
 * @property {boolean} [isRunning]
 */

const worth = ({ total, failures }) => total * SHARE_AFTER_FAILURE ** failures;

/**
 * The county that most people wait for goes first. A client's nth request counts for 1/n of a
 * person, so one that asks for hundreds gets them all, but after everyone else.
 */
export function createWaitingList(clock) {
  /** @type {Map<string, Waiting>} */
  const counties = new Map();
  const requestCounts = new LRUCache(REMEMBERED_CLIENTS);

  function vote(fips, share, { client, ahead = false, retry }) {
    const unvoted = { ahead, votes: new Map(), total: 0, askedAt: clock() };
    if (!counties.has(fips)) counties.set(fips, { fips, failures: 0, ...unvoted });
    const county = counties.get(fips);
    if (ahead && !county.ahead) return;
    if (county.ahead && !ahead) Object.assign(county, unvoted);
    const before = county.votes.get(client) ?? 0;
    if (retry || before === 0) county.askedAt = clock();
    if (retry) county.failures = 0;
    county.votes.set(client, Math.max(before, share));
    county.total += Math.max(0, share - before);
  }

  return {
    counties,

    /**
     * Asking again, as the app does while it waits, counts only once.
     * @param {string[]} wanted the likeliest first
     * @param {{ client?: string, ahead?: boolean, retry?: boolean }} asker
     */
    add(wanted, asker) {
      const key = `${Boolean(asker.ahead)} ${asker.client}`;
      const isNew = !counties.get(wanted[0])?.votes.has(key);
      const count = Math.max(1, (requestCounts.get(key) ?? 0) + Number(isNew));
      if (isNew) requestCounts.set(key, count);
      wanted.forEach((fips, rank) => {
        const share = rank === 0 ? 1 : NEIGHBOR_SHARE / rank;
        vote(fips, share / count, { ...asker, client: key });
      });
    },

    /** @returns {Waiting | undefined} */
    next() {
      const idle = [...counties.values()].filter(({ isRunning }) => !isRunning);
      const awaited = idle.filter(({ ahead }) => !ahead);
      return leastBy(awaited.length > 0 ? awaited : idle, (county) => -worth(county));
    },
  };
}
