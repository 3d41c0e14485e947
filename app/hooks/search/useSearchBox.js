import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { searchRows } from '../../../core/search/searchRows.js';
import { formatNear } from '../../../core/search/searchText.js';
import { useBrowsing, useIsDoing, useSend } from '../../context/BrowsingContext';
import { useMapCamera } from '../../context/MapCameraContext';
import { useBackKey } from '../shared/useBackKey';
import { useAddresses } from './useAddresses';
import { useGoToPlace } from './useGoToPlace';
import { usePlaceSearch } from './usePlaceSearch';

const ARROW_STEPS = { ArrowDown: 1, ArrowUp: -1 };

/** What the search field and its list share. `input` is a ref to the field. */
export function useSearchBox(input) {
  const send = useSend();
  const isSearching = useIsDoing('searching');
  const { getCenter } = useMapCamera();
  const { addresses, isLoaded } = useAddresses();
  const goTo = useGoToPlace();
  const isFocused = useIsFocused();
  const { text, near } = useBrowsing((state) => state.draft);
  const [{ activeKey, mustChoose }, setChoice] = useState({});
  const search = usePlaceSearch(isSearching ? text : '', near);
  const rows = searchRows(addresses, search);
  const activeIndex = rows.findIndex(({ key }) => key === activeKey);

  // Replaced by each edit, choice and close, so that a Search key still waiting knows it is too late.
  const latestEdit = useRef({ text });
  useEffect(() => {
    if (latestEdit.current.text !== text) latestEdit.current = { text };
  }, [text]);

  function type(typed) {
    latestEdit.current = { text: typed };
    setChoice({});
    send('textTyped', { text: typed, near: formatNear(getCenter()) });
  }

  function choose({ result, address }) {
    latestEdit.current = { text: '' };
    send('textUsed');
    return result ? goTo.choose(result) : goTo.open(address);
  }

  async function submit() {
    if (activeIndex >= 0) return choose(rows[activeIndex]);
    const asked = latestEdit.current;
    const [best] = await search.answerTo(asked.text);
    if (latestEdit.current !== asked) return undefined;
    return best?.clear
      ? choose({ result: best })
      : setChoice((choice) => ({ ...choice, mustChoose: true }));
  }

  function pressKey(event) {
    const step = ARROW_STEPS[event.nativeEvent.key];
    if (!step) return;
    event.preventDefault();
    // The field itself is one stop of the round, between the last row and the first.
    const next = rows[(activeIndex + step + rows.length + 1) % (rows.length + 1)];
    setChoice((choice) => ({ ...choice, activeKey: next?.key }));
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
    isNewUser: isLoaded && addresses.length === 0,
    open: () => isSearching || type(latestEdit.current.text),
    type,
    fill,
    close,
    choose,
    submit,
    pressKey,
  };
}
