import { useHistoryPane } from '../../context/HistoryContext';
import { useMapView } from '../../context/MapViewContext';
import { useLayout } from '../../context/useLayout';
import { LayersBar } from '../layers/LayersBar';
import { SearchDock } from '../search/SearchDock';
import { HistoryDayCard } from './cards/HistoryDayCard';

/** The column above the tab bar. A wide window has search and history in its side pane. */
export function MapFoot() {
  const { isWide } = useLayout();
  const { historyDay } = useMapView();
  const isHistoryBeside = Boolean(useHistoryPane().place) && isWide;
  return (
    <>
      <LayersBar />
      {historyDay && !isHistoryBeside && <HistoryDayCard day={historyDay} />}
      {!historyDay && !isWide && <SearchDock />}
    </>
  );
}
