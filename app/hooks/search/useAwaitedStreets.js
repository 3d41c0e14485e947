import { useQuery } from '@tanstack/react-query';
import { MAX_LIST_ROWS } from '../../../core/lists/limits.js';
import { pinAfter, searchFor } from '../../../core/search/pins.js';
import { fetchListRows } from '../../api/lists';
import { useAddress, useReadBrowsing } from '../../context/BrowsingContext';
import { useIsSample } from '../../context/useIsSample';
import { movePins } from '../../services/search/addresses';
import { useAddresses } from './useAddresses';
import { useGoToPlace } from './useGoToPlace';

const ASK_AGAIN_MS = 15_000;

const lacksStreets = ({ place }) =>
  place.address && (place.pending || place.unchecked) && !searchFor(place).near;

/**
 * Moves saved stand-ins onto their houses as the streets arrive, in one request for all. An open
 * recent is left to its card, and a pin whose history is being read stays until the next round.
 */
export function useAwaitedStreets() {
  const { addresses } = useAddresses();
  const open = useAddress();
  const readBrowsing = useReadBrowsing();
  const isSample = useIsSample();
  const { lookAt } = useGoToPlace();
  const waiting = addresses
    .filter((address) => lacksStreets(address) && (address.isKept || address.id !== open?.id))
    .slice(0, MAX_LIST_ROWS);

  async function askAgain({ signal }) {
    const text = waiting.map(({ place }) => place.address).join('\n');
    const rows = await fetchListRows(text, undefined, signal);
    const { address: shown, visit, activity } = readBrowsing();
    const heldId = visit || activity === 'moving' ? shown.id : null;
    const moves = rows.flatMap(({ line, place }) => {
      const address = waiting[line - 1];
      return place && address.id !== heldId
        ? { address, place: pinAfter(address.place, [place]) }
        : [];
    });
    await movePins(moves.filter(({ address, place }) => place !== address.place));
    const { id, place } = readBrowsing().address ?? {};
    if (shown && id === shown.id && place.precision !== shown.place.precision) lookAt(place);
    return moves.length;
  }

  useQuery({
    queryKey: ['awaited streets'],
    queryFn: askAgain,
    enabled: waiting.length > 0 && !isSample,
    staleTime: 0,
    refetchInterval: waiting.some(({ place }) => place.pending) && ASK_AGAIN_MS,
  });
}
