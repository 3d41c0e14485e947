import { useQuery } from '@tanstack/react-query';
import { deviceDateOf } from '../../../core/dates.js';
import { signalQuery } from '../../api/health';
import { useBrowsing, useSend } from '../../context/BrowsingContext';
import { NO_LOOKUPS, usePlan } from '../../context/PlanContext';
import { quotaRecord } from '../../services/quota';
import { useLookups } from './useLookups';
import { useSavedHistory } from './useSavedHistory';

/** `open` starts a visit to the history of `place`, or opens the Paywall. `cost` tells beforehand. */
export function useOpenHistory(place) {
  const send = useSend();
  const { openPaywall } = usePlan();
  const { costOf } = useLookups();
  const hasSavedCopy = Boolean(useSavedHistory(place));
  const isVisiting = useBrowsing((state) => state.visit !== null);
  const costWith = (signal, latest) =>
    costOf({ place, hasSavedCopy, server: signal?.isError ? 'failed' : 'unasked', ...latest });

  const turnsOnSignal = hasSavedCopy && costWith() === 'locked';
  const signal = useQuery({ ...signalQuery, enabled: turnsOnSignal && !isVisiting });

  async function open() {
    const start = (cost) => send('historyOpened', { place, openedAt: Date.now(), cost });
    const latest = { quota: await quotaRecord.load(), today: deviceDateOf(Date.now()) };
    const isPromised = signal.isError && !isVisiting;
    const cost = costWith(turnsOnSignal && !isPromised ? await signal.refetch() : signal, latest);
    if (cost === 'locked') openPaywall(NO_LOOKUPS, () => start('lookup'));
    else start(cost);
  }

  return { cost: costWith(signal), open };
}
