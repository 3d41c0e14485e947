import { areaNameOf } from '../area/area.js';
import { placeKey } from '../place.js';

/**
 * The open address, and what is being done with it. It lasts for the run.
 * @typedef {object} Browsing
 * @property {SavedAddress | null} address the one that has the pin, as its record now stands
 * @property {'resting' | 'searching' | 'moving' | 'history' | 'day'} activity
 * @property {Visit | null} visit set while the activity is the history or one day of it
 * @property {Question | null} lastQuestion to offer at the next address
 * @property {{ text: string, near?: string }} draft what is in the search field
 * @property {StormView | null} stormView a day that the map shows in place of the user's filter
 * @property {{ place: Place, visit: Visit, bounds: object } | null} streetsLeft the way back from
 *   that day, if a street of an area led to it
 *
 * @typedef {object} Visit one opening of the place's history
 * @property {number} openedAt
 * @property {'free' | 'lookup' | 'savedCopy'} cost as `costOfOpening` last gave it
 * @property {'area' | 'hail' | 'wind'} list the days of a whole town or ZIP, or which of the pin's
 * @property {string | null} stormDay the day that is on the map, or was last
 * @property {object} [street] of that day's streets, the one that was last gone to
 */

/** @type {Browsing} */
export const AT_LAUNCH = {
  address: null,
  activity: 'resting',
  visit: null,
  lastQuestion: null,
  draft: { text: '' },
  stormView: null,
  streetsLeft: null,
};

/** @returns {'area' | 'point' | null} whose storm day the map shows */
export const dayShown = ({ activity, visit }) =>
  activity !== 'day' ? null : visit.list === 'area' ? 'area' : 'point';

const outsideVisit = (state, activity) => ({ ...state, activity, visit: null });
const withAddress = (state, address) => ({
  ...outsideVisit(state, 'resting'),
  address,
  lastQuestion: state.address?.question ?? state.lastQuestion,
});
const inVisit = (state, activity, changes) =>
  state.visit ? { ...state, activity, visit: { ...state.visit, ...changes } } : state;

const EVENTS = {
  addressOpened: (state, { address }) => withAddress(state, address),
  questionOffered: (state, { question }) => ({ ...state, lastQuestion: question }),
  placeClosed: (state) => withAddress(state, null),
  pinTapped: (state) => (state.visit ? inVisit(state, 'history') : outsideVisit(state, 'resting')),

  addressesChanged(state, { addresses }) {
    const address = addresses.find(({ id }) => id === state.address?.id) ?? null;
    if (address === state.address) return state;
    const hasSamePin = address && placeKey(address.place) === placeKey(state.address.place);
    const goesOn = hasSamePin || state.activity === 'searching';
    return { ...(goesOn ? state : outsideVisit(state, 'resting')), address };
  },

  textTyped: (state, { text, near }) => ({
    ...outsideVisit(state, 'searching'),
    draft: { text, near },
  }),
  textUsed: (state) => ({ ...state, draft: AT_LAUNCH.draft }),
  moveStarted: (state) => (state.address ? outsideVisit(state, 'moving') : state),
  cancelled: (state) => (state.visit ? state : outsideVisit(state, 'resting')),

  historyOpened: (state, { place, openedAt, cost }) =>
    state.address?.place === place
      ? {
          ...state,
          activity: 'history',
          visit: { openedAt, cost, list: areaNameOf(place) ? 'area' : 'hail', stormDay: null },
        }
      : state,
  lookupUsed: (state) => inVisit(state, state.activity, { cost: 'free' }),
  listChosen: (state, { list }) => inVisit(state, state.activity, { list }),
  dayOpened: (state, { stormDay }) => inVisit(state, 'day', { stormDay }),
  historyResumed: (state) => inVisit(state, 'history'),
  historyLeft: (state) => (state.activity === 'history' ? outsideVisit(state, 'resting') : state),
  visitEnded: (state) => (state.visit ? outsideVisit(state, 'resting') : state),

  stormOpened: (state, { stormDay, states, hitStates }) => ({
    ...withAddress(state, null),
    stormView: { stormDay, states, ...(hitStates && { hitStates }) },
    streetsLeft: null,
  }),
  stormStatesChanged: (state, { states }) =>
    state.stormView ? { ...state, stormView: { ...state.stormView, states } } : state,
  stormClosed: (state) => ({ ...state, stormView: null, streetsLeft: null }),

  streetChosen: (state, { street, states, bounds }) =>
    dayShown(state) === 'area'
      ? {
          ...state,
          stormView: { stormDay: state.visit.stormDay, states },
          streetsLeft: { place: state.address.place, visit: { ...state.visit, street }, bounds },
        }
      : state,
  streetsResumed: (state) =>
    state.streetsLeft
      ? { ...EVENTS.stormClosed(state), activity: 'day', visit: state.streetsLeft.visit }
      : state,
};

/** @param {{ type: keyof typeof EVENTS }} event */
export const afterEvent = (state, event) => EVENTS[event.type](state, event);
