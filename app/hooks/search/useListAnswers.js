import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { placeKey } from '../../../core/place.js';
import { asking } from '../../../core/search/address.js';
import { STALE_MS } from '../../../core/search/checking.js';
import { usePlan } from '../../context/PlanContext';
import { useIsSample } from '../../context/useIsSample';
import { fetchAnswers, savedAnswers } from '../../services/search/checks';
import { useAddresses } from './useAddresses';
import { useChecks } from './useChecks';

const NEEDS_PRO = 'Checking all your addresses at once needs Pro.';

/**
 * `rows` are the kept addresses as if each had been asked `question`, which changes none of them.
 * With no question they answer their own. Without Pro, or a signal, saved histories answer.
 */
export function useListAnswers(question) {
  const { kept } = useAddresses();
  const { isPro, requirePro } = usePlan();
  const isSample = useIsSample();
  const checks = useChecks();
  const pins = useMemo(
    () =>
      kept
        .map(({ place }) => placeKey(place))
        .sort()
        .join(),
    [kept],
  );
  const answersFrom = (source) => ({
    queryKey: ['answers', question, source, isSample, pins],
    // One address more or less must not blank the others.
    placeholderData: (answers, asked) =>
      asked?.queryKey[1]?.label === question?.label ? answers : undefined,
  });
  const { data: saved } = useQuery({
    ...answersFrom('saved'),
    queryFn: () => savedAnswers(kept, question, isSample),
    enabled: Boolean(question),
    staleTime: 0,
  });
  const fetching = useQuery({
    ...answersFrom('server'),
    queryFn: ({ signal }) => fetchAnswers(kept, question, signal),
    enabled: Boolean(question) && isPro,
    staleTime: STALE_MS,
  });
  const fetched = fetching.data;

  const rows = useMemo(() => {
    if (!question) return kept;
    return kept.map((address) => {
      const [asked, key] = [asking(address, question), placeKey(address.place)];
      const summary = fetched?.get(key) ?? asked.summary ?? saved?.get(key) ?? null;
      return { ...asked, summary, checkedAt: summary?.fetchedAt ?? null };
    });
  }, [kept, question, fetched, saved]);

  const { isFetching, error } = question ? fetching : checks.query;
  const checkAll = () =>
    requirePro(NEEDS_PRO, question ? () => fetching.refetch() : checks.checkAll);
  return { rows, isChecking: isFetching, error, checkAll };
}
