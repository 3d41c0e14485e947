import { MILES_PER_DEGREE, RADIANS } from '../../../core/geo.js';
import { PrefixTree } from './prefixTree.js';

/** How well a name was matched; lower is better. */
export const EXACT = 0;
export const STARTED = 1;
export const TYPO = 2;

// A place at the map's center counts as this many times its size, and half that NEAR_MI away.
const NEAR_BOOST = 300;
const NEAR_MI = 25;
const RARE_TYPO_WEIGHT = 0.02;

const stateNumber = (code) => code.charCodeAt(0) * 256 + code.charCodeAt(1);

/** The best few matches so far, by quality and then weight, each place once. */
export class Shortlist {
  /** @type {{ place: object, quality: number, weight: number }[]} */
  matches = [];

  constructor(size) {
    this.size = size;
  }

  /** The weight that a match of this quality has to beat. */
  bar(quality) {
    const last = this.matches[this.size - 1];
    if (!last || last.quality > quality) return 0;
    return last.quality === quality ? last.weight : Infinity;
  }

  add(place, quality, weight) {
    const { matches } = this;
    let at = 0;
    for (; at < matches.length; at += 1) {
      const other = matches[at];
      if (other.quality > quality || (other.quality === quality && other.weight < weight)) break;
      if (other.place === place) return;
    }
    let carried = { place, quality, weight };
    for (; carried && at < this.size; at += 1) {
      const displaced = matches[at];
      matches[at] = carried;
      carried = displaced?.place === place ? undefined : displaced;
    }
  }
}

/** Towns or ZIPs by name, ranked by size and nearness without touching more than typed arrays. */
export class NameIndex {
  /** @param {{ keys: string[], places: object[], weights: number[] }} columns in order of key */
  constructor({ keys, places, weights }) {
    this.tree = new PrefixTree(keys);
    this.places = places;
    this.weights = new Float32Array(weights);
    this.lats = new Float32Array(this.places.map(({ lat }) => lat));
    this.lons = new Float32Array(this.places.map(({ lon }) => lon));
    this.states = new Uint16Array(this.places.map(({ state }) => stateNumber(state)));
  }

  /** The first place that has this key, or one that starts with it. */
  first(key) {
    const node = this.tree.find(key);
    return node ? this.places[this.tree.start[node]] : undefined;
  }

  /** The places that have this very key; undefined if no key even starts with it. */
  named(key) {
    const node = this.tree.find(key);
    return node ? this.places.slice(this.tree.start[node], this.tree.wholeEnd[node]) : undefined;
  }

  /** @param {{ states?: string[], near?: object, started?: boolean }} lookup */
  collect(key, lookup, shortlist) {
    const node = this.tree.find(key);
    if (node) this.#collectAt(node, EXACT, 1, lookup, shortlist);
  }

  collectTypos(key, lookup, shortlist) {
    this.tree.findWithTypo(key, (node, common) =>
      this.#collectAt(node, TYPO, common ? 1 : RARE_TYPO_WEIGHT, lookup, shortlist),
    );
  }

  #collectAt(node, quality, share, lookup, shortlist) {
    const { start, wholeEnd, end } = this.tree;
    this.#scan(start[node], wholeEnd[node], quality, share, lookup, shortlist);
    if (lookup.started)
      this.#scan(wholeEnd[node], end[node], quality + 1, share, lookup, shortlist);
  }

  #scan(from, to, quality, share, { states, near }, shortlist) {
    if (from === to) return;
    const { weights, lats, lons } = this;
    const wanted = states?.map(stateNumber);
    const { lat = 0, lon = 0 } = near ?? {};
    const boost = near ? NEAR_BOOST : 0;
    const latScale = MILES_PER_DEGREE / NEAR_MI;
    const lonScale = latScale * Math.cos(lat * RADIANS);
    let bar = shortlist.bar(quality);
    for (let at = from; at < to; at += 1) {
      const north = (lats[at] - lat) * latScale;
      const east = (lons[at] - lon) * lonScale;
      const weight = weights[at] * share * (1 + boost / (1 + north * north + east * east));
      if (weight <= bar || (wanted && !wanted.includes(this.states[at]))) continue;
      shortlist.add(this.places[at], quality, weight);
      bar = shortlist.bar(quality);
    }
  }
}
