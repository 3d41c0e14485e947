import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { searchRows } from '../../../core/search/recents.js';
import { formatNear } from '../../../core/search/searchText.js';
import { useIsDoing, useSend } from '../../context/BrowsingContext';
import { useMapCamera } from '../../context/MapCameraContext';
import { useBackKey } from '../shared/useBackKey';
import { useGoToPlace } from './useGoToPlace';
import { usePlaceSearch } from './usePlaceSearch';
import { useRecents } from './useRecents';

const ARROW_STEPS = { ArrowDown: 1, ArrowUp: -1 };

/** What the search field and its list share. `input` is a ref to the field. */
export function useSearchBox(input) {
  const send = useSend();
  const isSearching = useIsDoing('searching');
  const { getCenter } = useMapCamera();
  const { recents, isLoaded } = useRecents();
  const { choose: goToPlace } = useGoToPlace();
  const isFocused = useIsFocused();
  const [{ text, near, activeKey, mustChoose }, setDraft] = useState({ text: '' });
  const search = usePlaceSearch(isSearching ? text : '', near);
  const rows = searchRows(recents, search.typed, search.places);
  const activeIndex = rows.findIndex(({ key }) => key === activeKey);

  // Replaced by each edit, choice and close, so that a Search key still waiting knows it is too late.
  const latestEdit = useRef({ text: '' });

  function type(typed) {
    latestEdit.current = { text: typed };
    setDraft({ text: typed, near: formatNear(getCenter()) });
    send('searchOpened');
  }

  function choose(place) {
    latestEdit.current = { text: '' };
    setDraft({ text: '' });
    goToPlace(place);
  }

  async function submit() {
    if (activeIndex >= 0) return choose(rows[activeIndex].place);
    const asked = latestEdit.current;
    const [best] = await search.answerTo(asked.text);
    if (latestEdit.current !== asked) return undefined;
    return best?.clear ? choose(best) : setDraft((draft) => ({ ...draft, mustChoose: true }));
  }

  function pressKey(event) {
    const step = ARROW_STEPS[event.nativeEvent.key];
    if (!step) return;
    event.preventDefault();
    // The field itself is one stop of the round, between the last row and the first.
    const next = rows[(activeIndex + step + rows.length + 1) % (rows.length + 1)];
    setDraft((draft) => ({ ...draft, activeKey: next?.key }));
  }

  function fill(typed) {
    input.current.focus();
    type(typed);
  }

  const close = () => send('cancelled');
  const isOpen = isSearching && isFocused;
  useBackKey(isOpen ? close : null);
  useEffect(() => {
    if (isOpen) return;
    latestEdit.current = { ...latestEdit.current };
    input.current?.blur();
  }, [isOpen, input]);

  return {
    text,
    search,
    rows,
    activeRow: isOpen && rows[activeIndex],
    mustChoose,
    isNewUser: isLoaded && recents.length === 0,
    open: () => type(latestEdit.current.text),
    type,
    fill,
    close,
    choose,
    submit,
    pressKey,
  };
}
