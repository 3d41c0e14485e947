import { wholeLoss } from '../../losses.js';

const KINDS = [
  ({ state }) => `reports from ${state}`,
  ({ type }) => `${type} reports`,
  ({ stormDay }) => `reports of ${stormDay.slice(0, 7)}`,
];

/** The columns that `reportLoss` needs of a held report. */
export const HELD_COLUMNS = 'id, state, type, storm_day AS stormDay';

export const reportLoss = (held, offered) => wholeLoss(held, offered, KINDS);
