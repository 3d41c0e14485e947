import { roundedTo } from '../place.js';
import { FREE_AREAS } from '../plan.js';
import { OFFICE_BY_CODE } from './offices.js';

export const MAX_AREA_NAME_LENGTH = 40;
export const MESSAGE_DAYS = 14;
export const OUTLOOK_HOUR = 7;
export const OUTLOOK_LEAST_PERCENT = 15;
export const SUMMARY_HOUR = 20;

/** What an area can opt in to: its field on the area, and the kind of message that it brings. */
export const AREA_TOGGLES = [
  { field: 'warnings', kind: 'warning', pro: false },
  { field: 'morningOutlook', kind: 'outlook', pro: false },
  { field: 'stormReports', kind: 'reportDigest', pro: true },
  { field: 'eveningSummary', kind: 'summary', pro: true },
];

export const MESSAGE_KINDS = [...AREA_TOGGLES.map(({ kind }) => kind), 'news'];

/**
 * An office is one area however it was found, so its code is the id. The point, for the risk gauge,
 * is the place that it was added by, else the office's own town.
 * @typedef {object} AlertArea
 * @property {string} id
 * @property {string} name
 * @property {string} officeCode
 * @property {number} lat
 * @property {number} lon
 * @property {boolean} warnings
 * @property {boolean} morningOutlook
 * @property {boolean} stormReports
 * @property {boolean} eveningSummary
 * @property {string} createdAt
 */

/** To within half a mile: enough for an office, a risk and a forecast, and too coarse to name a home. */
const areaPoint = (point) => roundedTo(2, point);

/** What finds a place's office. A ZIP or a town is named too, since its own county decides. */
export function officeQueryOf(place) {
  const { label, precision } = place;
  return {
    ...areaPoint(place),
    ...(precision === 'zip' && { zip: label.slice(-5) }),
    ...(precision === 'city' && { town: label.split(', ')[0], state: label.slice(-2) }),
  };
}

/** Lists of areas are oldest first; a new one is the youngest even if the clock was set back. */
export function withArea(areas, { officeCode, name, point }, now) {
  if (areas.some((area) => area.officeCode === officeCode)) return areas;
  const createdAt = Math.max(now, ...areas.map((area) => Date.parse(area.createdAt) + 1));
  const area = {
    id: officeCode,
    name: tidyAreaName(name),
    officeCode,
    ...areaPoint(point ?? OFFICE_BY_CODE.get(officeCode).town),
    ...Object.fromEntries(AREA_TOGGLES.map(({ field }) => [field, false])),
    createdAt: new Date(createdAt).toISOString(),
  };
  return [...areas, area];
}

/** An area is a whole region, so a place in a town lends it only the town's name. */
export function areaNameOf({ label, precision }) {
  const parts = label.split(', ');
  return parts.length > 2 && precision !== 'city' ? parts.slice(1).join(', ') : label;
}

export const tidyAreaName = (text) =>
  [...text.trim().replace(/\s+/g, ' ')].slice(0, MAX_AREA_NAME_LENGTH).join('');

export const isSilent = (area) => AREA_TOGGLES.every(({ field }) => !area[field]);

export const mayAddArea = (areas, isPro) => isPro || areas.length < FREE_AREAS;

/** When Pro lapses the other areas are kept, and paused. */
export const activeAreas = (areas, isPro) => (isPro ? areas : areas.slice(0, FREE_AREAS));

/** The part of an area that the server is told. Its name and point stay on the phone. */
export const subscriptionOf = (area) => ({
  officeCode: area.officeCode,
  ...Object.fromEntries(AREA_TOGGLES.map(({ field }) => [field, area[field]])),
  createdAt: area.createdAt,
});

/** What to send so that the server's subscriptions, `held`, match the phone's areas. */
export function subscriptionChanges(areas, held) {
  const asText = (area) => JSON.stringify(subscriptionOf(area));
  const heldTexts = new Set(held.map(asText));
  const wanted = new Set(areas.map((area) => area.officeCode));
  return {
    unsubscribe: held.filter((area) => !wanted.has(area.officeCode)),
    subscribe: areas.filter((area) => !heldTexts.has(asText(area))),
  };
}
