import { createContext, use, useState } from 'react';
import { placeKey } from '../../core/place.js';
import { withRecent, withoutRecent } from '../../core/recents.js';
import { recentsRecord } from '../services/recents';

const PlaceContext = createContext(null);

export function PlaceProvider({ children }) {
  const [place, setPlace] = useState(null);
  const [mode, setMode] = useState('resting');

  function showPlace(shown) {
    setPlace(shown);
    setMode('resting');
  }

  function choosePlace({ clear, ...chosen }, { replacing } = {}) {
    const replacedId = replacing && placeKey(replacing);
    showPlace(chosen);
    recentsRecord.update((recents) =>
      withRecent(withoutRecent(recents, replacedId), chosen, Date.now()),
    );
  }

  const value = {
    place,
    isSearching: mode === 'searching',
    isMoving: mode === 'moving',
    showPlace,
    choosePlace,
    startSearching: () => setMode('searching'),
    startMoving: () => setMode('moving'),
    rest: () => setMode('resting'),
  };
  return <PlaceContext value={value}>{children}</PlaceContext>;
}

/**
 * The pin. `showPlace(place | null)` only sets it; `choosePlace(place, { replacing })` also saves
 * it as the newest recent search. `rest` ends searching or moving.
 */
export const usePlace = () => use(PlaceContext);
