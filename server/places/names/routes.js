// Numbered roads: "US-90", "U.S. Highway 90" and "Hwy 90" all have the core "#90".
import { stateCodeOf } from './states.js';
import { keyOf } from './words.js';

export const ROUTE_MARK = '#';
export const ANY_HIGHWAY = 'highway';
export const ANY_ROAD = 'road';

const ROAD_WORDS = ['highway', 'route', 'road', 'rt'];
const withRoadWords = (...owners) =>
  owners.flatMap((owner) => ROAD_WORDS.map((word) => owner + word));

// Keys are words in full, as keyOf gives them: "U S", "St Hwy", "TR" and "PR" read oddly here.
const KINDS = new Map(
  Object.entries({
    [ANY_HIGHWAY]: ['highway', 'route', 'rt'],
    [ANY_ROAD]: ['road'],
    us: ['us', 'ush', ...withRoadWords('us', 'usouth', 'unitedstates'), 'usouth'],
    state: ['state', 'sr', 'sh', 'sth', 'm', 'k', ...withRoadWords('state', 'saint')],
    county: [
      'county',
      'cr',
      'cth',
      'csah',
      'countytrunk',
      ...withRoadWords('county', 'co', 'cty', 'cnty', 'parish', 'countytrunk'),
    ],
    interstate: ['i', 'ih', 'interstate', 'interstatehighway'],
    farm: [
      'fm',
      'farmtomarket',
      'rm',
      'ranchtomarket',
      'rr',
      ...withRoadWords('fm', 'farm', 'farmtomarket', 'rm', 'ranch', 'ranchtomarket'),
    ],
    township: ['township', 'trail', ...withRoadWords('township', 'town')],
    private: ['prairie', ...withRoadWords('private', 'pvt')],
  }).flatMap(([kind, keys]) => keys.map((key) => [key, kind])),
);

const MODIFIERS = new Map(
  Object.entries({
    old: 'old',
    business: 'business',
    bus: 'business',
    alt: 'alternate',
    alternate: 'alternate',
    svc: 'service',
    service: 'service',
  }),
);
const GLUED = /^(us|sr|sh|cr|fm|rm|i|ih|hwy|rt|rte)(\d+[a-z]?)$/;
const MAY_NUMBER = /\d|^([a-z])\1?$/;
const MOST_KIND_WORDS = 4;

export const isGluedRoute = (word) => GLUED.test(word);
export const isModifier = (word) => MODIFIERS.has(word);

/** The kind of numbered road that some words name: "Co Rd", "Texas", "GA Hwy". */
export function routeKind(words) {
  const kind = KINDS.get(keyOf(words));
  if (kind) return kind;
  const endsInRoad = ROAD_WORDS.includes(keyOf(words.slice(-1)));
  const owner = endsInRoad ? words.slice(0, words.at(-2) === 'state' ? -2 : -1) : words;
  return stateCodeOf(owner.join('')) && 'state';
}

/** The five digits after "CR" are the road's, unlike those after "Oak Rd" or "TX". */
export const takesLongNumbers = (words) =>
  words.length <= 3 && /^(county|private|township)$/.test(routeKind(words));

/** The kinds that half-typed words may turn out to name. */
export function startedRouteKinds(words) {
  const key = keyOf(words.slice(0, -1)) + words.at(-1);
  if (key.length < 2) return [];
  const started = [...KINDS].filter(([name]) => name.startsWith(key));
  return [...new Set([KINDS.get(keyOf(words)), ...started.map(([, kind]) => kind)])].filter(
    Boolean,
  );
}

/** @returns {{ core: string, suffix: string } | null} the road's kind takes the suffix's place */
export function readRoute(typed) {
  if (!typed.some((word) => MAY_NUMBER.test(word))) return null;
  const all = typed.flatMap((word) => GLUED.exec(word)?.slice(1) ?? word);
  const modifiers = all.flatMap((word) => MODIFIERS.get(word) ?? []).sort();
  const words = all.filter((word) => !MODIFIERS.has(word) && word !== '#' && word !== 'no');
  for (let at = Math.min(MOST_KIND_WORDS, words.length - 1); at > 0; at -= 1) {
    const [number, ...rest] = words.slice(at);
    const lettered = /^([a-z])\1?\d?$/.test(number) && rest.length === 0;
    if (!lettered && !/^\d/.test(number)) continue;
    const kind = routeKind(words.slice(0, at));
    // "Washington N" is a street and a direction, though "County Road N" is a road.
    if (!kind || (lettered && !/^(county|highway|road)$/.test(kind) && at === 1)) continue;
    const ending = rest.length === 1 && ROAD_WORDS.includes(keyOf(rest)) ? [] : rest;
    const tail = ending.map((word) => (word.length === 1 ? word : keyOf([word])));
    return { core: [ROUTE_MARK, number, ...tail, ...modifiers].join(''), suffix: kind };
  }
  return null;
}
