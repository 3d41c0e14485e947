import { useQuery } from '@tanstack/react-query';
import { deviceDateOf } from '../../../core/dates.js';
import { signalQuery } from '../../api/health';
import { useBrowsing, useSend } from '../../context/BrowsingContext';
import { NO_LOOKUPS, usePlan } from '../../context/PlanContext';
import { quotaRecord } from '../../services/search/quota';
import { useLookups } from './useLookups';
import { useHasSavedHistory } from './useSavedHistory';

const asOffline = ({ isError }) => (isError ? { server: 'failed' } : {});

/** `open` starts a visit to the history of `place`, or opens the Paywall. `cost` tells beforehand. */
export function useOpenHistory(place) {
  const send = useSend();
  const { openPaywall } = usePlan();
  const { costOf } = useLookups();
  const hasSavedCopy = useHasSavedHistory(place);
  const isVisiting = useBrowsing((state) => state.visit !== null);
  const costWith = (known) => costOf({ place, hasSavedCopy, ...known });

  // Only a saved copy with no lookups left turns on whether the server can be reached.
  const isWatching = hasSavedCopy && costWith() === 'locked' && !isVisiting;
  const { isError, refetch } = useQuery({ ...signalQuery, enabled: isWatching });
  const cost = costWith(isWatching && asOffline({ isError }));

  async function costNow() {
    const latest = { quota: await quotaRecord.load(), today: deviceDateOf(Date.now()) };
    if (costWith(latest) !== 'locked' || !hasSavedCopy) return costWith(latest);
    return cost === 'savedCopy' ? cost : costWith({ ...latest, ...asOffline(await refetch()) });
  }

  async function open() {
    const start = (agreed) => send('historyOpened', { place, openedAt: Date.now(), cost: agreed });
    const due = await costNow();
    if (due === 'locked') openPaywall(NO_LOOKUPS, () => start('lookup'));
    else start(due);
  }

  return { cost, open };
}
