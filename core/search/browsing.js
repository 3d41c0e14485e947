import { questionOn } from '../history/question.js';
import { placeKey } from '../place.js';
import { isRecentOf } from './recents.js';

/**
 * The place, and what is being done with it. It lasts for the run.
 * @typedef {object} Browsing
 * @property {Place | null} place
 * @property {'resting' | 'searching' | 'moving' | 'history' | 'day'} activity
 * @property {Visit | null} visit set while the activity is the history or one day of it
 * @property {Question | null} question it outlasts a change of place
 * @property {StormView | null} stormView a day that the map shows in place of the user's filter
 *
 * @typedef {object} Visit one opening of the place's history
 * @property {number} openedAt
 * @property {'free' | 'lookup' | 'savedCopy'} cost as `costOfOpening` last gave it
 * @property {'hail' | 'wind'} list which days the history lists
 * @property {string | null} stormDay the day that is on the map, or was last
 */

/** @type {Browsing} */
export const AT_LAUNCH = {
  place: null,
  activity: 'resting',
  visit: null,
  question: null,
  stormView: null,
};

const outsideVisit = (state, activity) => ({ ...state, activity, visit: null });
const withPlace = (state, place) => ({ ...outsideVisit(state, 'resting'), place });
const inVisit = (state, activity, changes) =>
  state.visit ? { ...state, activity, visit: { ...state.visit, ...changes } } : state;

const EVENTS = {
  placeChosen: (state, { place }) => withPlace(state, place),
  placeClosed: (state) => withPlace(state, null),
  // A pin that stayed would bring its recent back, or use a lookup on a history that is not saved.
  recentRemoved: (state, { entry }) =>
    state.place && isRecentOf(entry, state.place) ? { ...state, place: null } : state,
  pinTapped: (state) => (state.visit ? inVisit(state, 'history') : outsideVisit(state, 'resting')),

  // An Undo or a late answer must not bring back a place that the user has left.
  pinReplaced(state, { from, to }) {
    if (state.place !== from) return state;
    return placeKey(from) === placeKey(to) ? { ...state, place: to } : withPlace(state, to);
  },

  searchOpened: (state) =>
    state.activity === 'searching' ? state : outsideVisit(state, 'searching'),
  moveStarted: (state) => (state.place ? outsideVisit(state, 'moving') : state),
  cancelled: (state) => (state.visit ? state : outsideVisit(state, 'resting')),

  historyOpened: (state, { place, openedAt, cost }) =>
    state.place === place
      ? { ...state, activity: 'history', visit: { openedAt, cost, list: 'hail', stormDay: null } }
      : state,
  lookupUsed: (state) => inVisit(state, state.activity, { cost: 'free' }),
  listChosen: (state, { list }) => inVisit(state, state.activity, { list }),
  dayOpened: (state, { stormDay }) => inVisit(state, 'day', { stormDay }),
  historyResumed: (state) => inVisit(state, 'history'),
  historyLeft: (state) => (state.activity === 'history' ? outsideVisit(state, 'resting') : state),
  visitEnded: (state) => (state.visit ? outsideVisit(state, 'resting') : state),

  questionAsked: (state, { question }) => ({ ...state, question }),
  dateChanged: (state, { today }) => ({ ...state, question: questionOn(state.question, today) }),

  stormOpened: (state, { stormDay, states, hitStates }) => ({
    ...withPlace(state, null),
    stormView: { stormDay, states, ...(hitStates && { hitStates }) },
  }),
  stormStatesChanged: (state, { states }) =>
    state.stormView ? { ...state, stormView: { ...state.stormView, states } } : state,
  stormClosed: (state) => ({ ...state, stormView: null }),
};

/** @param {{ type: keyof typeof EVENTS }} event */
export const afterEvent = (state, event) => EVENTS[event.type](state, event);
