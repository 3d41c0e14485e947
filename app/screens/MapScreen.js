import { HistoryPane } from '../components/history/HistoryPane';
import { ReportMap } from '../components/map/ReportMap';
import { SearchPane } from '../components/search/SearchPane';
import { Panes } from '../components/shared/Panes';
import { useBrowsing } from '../context/BrowsingContext';
import { useHistoryRoute } from '../hooks/history/useHistoryRoute';
import { useFirstView } from '../hooks/map/useFirstView';

export function MapScreen() {
  const hasHistory = useBrowsing((state) => state.visit !== null);
  useFirstView();
  useHistoryRoute();

  return <Panes aside={<ReportMap />}>{hasHistory ? <HistoryPane /> : <SearchPane />}</Panes>;
}
