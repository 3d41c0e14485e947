import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { placeKey } from '../../../core/place.js';
import { useBrowsing } from '../../context/BrowsingContext';
import { useIsSample } from '../../context/useIsSample';
import { answerFromSaved, keepFiguresOf } from '../../services/search/checks';
import { useAddresses } from './useAddresses';
import { useChecks } from './useChecks';

const askOf = ({ id, place, question, isKept }) => [id, placeKey(place), question?.label, isKept];

/** Finds a figure for each address that comes to lack one: in its saved history, then by a check. */
export function useAnswering() {
  const { addresses } = useAddresses();
  const isSample = useIsSample();
  const { isEnabled, isFetching, refetch } = useChecks().query;
  // An open history answers each question as it is typed.
  const isVisiting = useBrowsing((state) => state.visit !== null);
  const unanswered = addresses.filter(({ summary }) => !summary).map(askOf);
  const asked = `${isSample} ${unanswered}`;
  const tried = useRef(null);

  useEffect(() => void keepFiguresOf(isSample), [isSample]);
  useEffect(() => {
    if (isVisiting || isFetching || tried.current === asked) return;
    tried.current = asked;
    // A hidden tab would repeat the requests of the one in use.
    const mayCheck = isEnabled && focusManager.isFocused();
    answerFromSaved(isSample).then(() => mayCheck && refetch({ cancelRefetch: false }));
  }, [asked, isSample, isVisiting, isFetching, isEnabled, refetch]);
}
