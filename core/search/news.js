import { momentLabel } from '../alerts/inbox.js';
import { joined } from '../history/dayWords.js';
import { keptOf } from './addresses.js';

const counted = (count) => `${count} address${count === 1 ? '' : 'es'}`;

/**
 * The Dashboard's line about the saved addresses. Only a whole, successful check says that nothing is new.
 * @param {{ isPro: boolean, hasFailed: boolean, today: string }} state
 * @returns {{ mood: 'news' | 'doubt' | 'calm', title: string, detail: string } | null}
 */
export function newsOf(addresses, { isPro, hasFailed, today }) {
  const kept = keptOf(addresses);
  const hit = addresses.filter(({ newHail }) => newHail);
  if (kept.length + hit.length === 0) return null;

  const checked = [...new Set([...kept, ...hit])].filter(({ watch }) => watch);
  const unchecked = kept.filter(({ watch }) => !watch).length;
  const oldest = Math.min(...checked.map(({ checkedAt }) => checkedAt));
  const time = checked.length > 0 && momentLabel(new Date(oldest).toISOString(), today);
  const when = time
    ? joined(
        `${hasFailed ? 'Last checked' : 'Checked'} ${time}`,
        unchecked > 0 && `${unchecked} not checked`,
      )
    : 'Not checked yet';

  if (hit.length > 0) {
    const recent = hit.length - keptOf(hit).length;
    return {
      mood: 'news',
      title: `New hail at ${counted(hit.length)}`,
      detail: joined(
        recent > 0 && `${recent} in recent searches`,
        hasFailed && "Couldn't check again",
        when,
      ),
    };
  }
  const title = kept.length === 1 ? '1 kept address' : `${kept.length} kept addresses`;
  if (!isPro) return { mood: 'calm', title, detail: 'Pro checks for new hail' };
  if (hasFailed) return { mood: 'doubt', title: "Couldn't check your addresses", detail: when };
  if (!time) return { mood: 'calm', title, detail: when };
  if (checked.some(({ watch }) => watch.hasGap)) {
    return { mood: 'doubt', title, detail: joined('Recent reports are missing', when) };
  }
  return { mood: 'calm', title: `Nothing new at ${counted(checked.length)}`, detail: when };
}
