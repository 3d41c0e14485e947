import { joined } from '../history/dayWords.js';
import { isClose } from '../history/ranking.js';
import { formatSize } from '../units.js';

export const addressCount = (count) => `${count} ${count === 1 ? 'address' : 'addresses'}`;

/**
 * What a list of SavedAddresses comes to. It never counts the calm ones, since some may be unknown.
 * @param {boolean} isAsked whether all of them answer one question
 */
export function tallyOf(addresses, isAsked, units) {
  const count = (fits) => addresses.filter(fits).length;
  const hit = isAsked ? count(({ summary }) => summary && isClose(summary)) : 0;
  const unseen = count(({ newHail }) => newHail);
  const unchecked = count(({ summary }) => !summary);
  const all = addressCount(addresses.length);
  return {
    title: hit > 0 ? `${hit} of ${all}` : all,
    detail: joined(
      hit > 0 && `Hail of ${formatSize(1, units)} or more reported or estimated nearby`,
      unseen > 0 && `${unseen} with new hail`,
      unchecked > 0 && `${unchecked} not checked`,
    ),
  };
}
