import { placeKey } from '../../../core/place.js';
import { useHistoryPane } from '../../context/HistoryContext';
import { useLayout } from '../../context/useLayout';
import { HistoryView } from './HistoryView';

/** The history beside the map, in a wide window. */
export function HistoryPane() {
  const { place, close } = useHistoryPane();
  const { tabBarTop } = useLayout();
  return <HistoryView key={placeKey(place)} onBack={close} bottomInset={tabBarTop} />;
}
