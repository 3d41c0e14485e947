import { useSend } from '../../context/BrowsingContext';
import { useMapCamera } from '../../context/MapCameraContext';
import { usePlan } from '../../context/PlanContext';
import { useLayout } from '../../context/useLayout';
import { useGoToPlace } from './useGoToPlace';

/** Opens a saved address from another screen: its history for Pro, else its card, which says the cost. */
export function useOpenAddress() {
  const send = useSend();
  const { open } = useGoToPlace();
  const { openMap } = useMapCamera();
  const { isPro } = usePlan();
  const { isWide } = useLayout();
  return async (address) => {
    await open(address);
    // A stand-in's card is where its house is looked for.
    const skipsCard = isPro && !address.place.standIn;
    if (skipsCard)
      send('historyOpened', { place: address.place, openedAt: Date.now(), cost: 'free' });
    if (!skipsCard || isWide) openMap();
  };
}
