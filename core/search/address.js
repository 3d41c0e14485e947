import { dateQuestion } from '../history/question.js';
import { addressOf, placeKey } from '../place.js';
import { betterPin } from './sameAddress.js';
import { splitLabel } from './searchText.js';

/**
 * @typedef {object} SavedAddress
 * @property {string} id it never changes, wherever the pin goes and however the address is spelled
 * @property {Place} place
 * @property {string | null} unit
 * @property {Question | null} question
 * @property {{ claimNumber: string, insured: string }} claim
 * @property {boolean} isKept
 * @property {string | null} searchedAt null for a kept address that is not among the recents
 * @property {string[]} formerKeys where its pin has been, whose saved histories stay with it
 * @property {Summary | null} summary the answer to its question
 * @property {number | null} checkedAt
 * @property {Summary | null} newHail a storm day that the user has not seen
 * @property {Watch | null} watch what the next check is compared with
 */

export const UNCHECKED = { summary: null, checkedAt: null, newHail: null, watch: null };

/** A search result, or a pin, as an address that is not yet saved. */
export function addressFrom(result, id) {
  const { unit = null, lossDate, claimNumber = '', clear, ...place } = result;
  return {
    id,
    place,
    unit,
    question: lossDate ? dateQuestion(lossDate) : null,
    claim: { claimNumber, insured: '' },
    isKept: false,
    searchedAt: null,
    formerKeys: [],
    ...UNCHECKED,
  };
}

const withUnit = (label, unit, space = ' ') =>
  unit ? label.replace(/,|$/, (end) => ` Unit${space}${unit}${end}`) : label;

/** What an address is called: by its house and unit, also while something stands in for it. */
export function nameOf({ place, unit }) {
  const label = addressOf(place) ?? place.label;
  const { title, subtitle } = splitLabel({ ...place, label });
  return { label: withUnit(label, unit), title: withUnit(title, unit, '\u00a0'), subtitle };
}

/** What its pin is called. A house number is never shown on a center. */
export const pinNameOf = (address) =>
  address.place.standIn ? splitLabel(address.place) : nameOf(address);

export const claimLine = ({ claim: { claimNumber, insured } }) =>
  [claimNumber && `Claim ${claimNumber}`, insured].filter(Boolean).join(' · ');

export const historyKeysOf = ({ place, formerKeys }) => [placeKey(place), ...formerKeys];

const keysBeside = (place, keys) => [...new Set(keys)].filter((key) => key !== placeKey(place));

/** What was checked is about a point, and does not move with the pin. */
export function movedTo(address, place) {
  if (placeKey(place) === placeKey(address.place)) return { ...address, place };
  return { ...address, ...UNCHECKED, place, formerKeys: keysBeside(place, historyKeysOf(address)) };
}

const isSameSpan = (a, b) => a?.from === b?.from && a?.to === b?.to;

export const asking = (address, question) =>
  question === address.question
    ? address
    : {
        ...address,
        question,
        summary: isSameSpan(question, address.question) ? address.summary : null,
      };

/** `saved` with what `found`, the same address, adds to it. Where both say a thing, `found` wins. */
export function joined(saved, found) {
  const place = betterPin(saved.place, found.place);
  return {
    ...asking(movedTo(saved, place), found.question ?? saved.question),
    claim: {
      claimNumber: found.claim.claimNumber || saved.claim.claimNumber,
      insured: found.claim.insured || saved.claim.insured,
    },
    isKept: saved.isKept || found.isKept,
    formerKeys: keysBeside(place, [saved, found].flatMap(historyKeysOf)),
  };
}

const detailsOf = ({ question, claim }) => [question?.label, claim.claimNumber, claim.insured];

/** The date, claim number and name that `saved` would lose in being joined by `found`. */
export const overwritten = (saved, found) =>
  detailsOf(saved).filter((detail, at) => detail && detail !== (detailsOf(found)[at] || detail));
