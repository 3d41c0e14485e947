import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { detailDaysOf, mergeDetails } from '../../../core/history/dayDetails.js';
import { evidenceOf } from '../../../core/history/evidence.js';
import { historyDocument } from '../../../core/history/pdf/document.js';
import { subjectOf } from '../../../core/map/sketch.js';
import { detailsQuery } from '../../api/dayDetails';
import { queryClient } from '../../api/queryClient';
import { swathQuery } from '../../api/swath';
import { PAGE_MARGIN_POINTS, sharePdf } from '../../services/pdf/pdf';
import { SIZE_COLORS } from '../../styles/colors';

const PAGE_STYLE = {
  sizeColors: SIZE_COLORS.map(({ ground }) => ground),
  marginPoints: PAGE_MARGIN_POINTS,
};

async function makeAndShare(content, signal) {
  const { place, history, question } = content;
  const now = Date.now();
  const evidence = evidenceOf(history, question, now);
  const queries = [
    swathQuery(place, subjectOf(evidence).swathDay),
    detailsQuery(place, detailDaysOf(evidence, now)),
  ];
  const [swath, fetched] = await Promise.all(
    queries.map((query) => (query.enabled ? queryClient.fetchQuery(query) : undefined)),
  );
  const details = mergeDetails(history.details, fetched);
  await sharePdf(historyDocument({ ...content, ...PAGE_STYLE, swath, details, now }), signal);
}

/**
 * A mutation that takes `{ place, history, question, isShort, claim, name }`. After `cancel`, or once its
 * component has gone, the work ends without opening a dialog.
 */
export function useSharePdf() {
  const work = useRef(null);
  useEffect(() => () => work.current?.abort(), []);
  const sharing = useMutation({
    mutationFn(content) {
      work.current = new AbortController();
      return makeAndShare(content, work.current.signal);
    },
  });
  function cancel() {
    work.current?.abort();
    sharing.reset();
  }
  return { ...sharing, cancel };
}
