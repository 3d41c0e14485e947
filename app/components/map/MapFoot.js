import { useLayout } from '../../context/useLayout';
import { useHistoryDay } from '../../hooks/history/useHistoryDay';
import { LayersBar } from '../layers/LayersBar';
import { SearchDock } from '../search/SearchDock';
import { HistoryDayCard } from './cards/HistoryDayCard';

/** The column above the tab bar. A wide window has search and history in its side pane. */
export function MapFoot() {
  const { isWide } = useLayout();
  const historyDay = useHistoryDay();
  return (
    <>
      <LayersBar />
      {historyDay && !isWide && <HistoryDayCard {...historyDay} />}
      {!historyDay && !isWide && <SearchDock />}
    </>
  );
}
