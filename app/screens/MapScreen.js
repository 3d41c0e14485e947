import { useState } from 'react';
import { COVERAGE_BOX, COVERAGE_CENTRE } from '../../core/geo.js';
import { HistoryPane } from '../components/history/HistoryPane';
import { ReportMap } from '../components/map/ReportMap';
import { SearchPane } from '../components/search/SearchPane';
import { Panes } from '../components/shared/Panes';
import { useBrowsing } from '../context/BrowsingContext';
import { useLayout } from '../context/useLayout';
import { useHistoryRoute } from '../hooks/history/useHistoryRoute';
import { useFirstView } from '../hooks/map/useFirstView';

const WHOLE_COUNTRY = { ...COVERAGE_CENTRE, zoom: 3, bounds: COVERAGE_BOX };

export function MapScreen() {
  const { isWide } = useLayout();
  const hasHistory = useBrowsing((state) => state.visit !== null);
  const [view, setView] = useState(WHOLE_COUNTRY);
  useFirstView();
  useHistoryRoute();

  const map = <ReportMap view={view} onViewChange={setView} />;
  if (!isWide) return map;
  return <Panes aside={map}>{hasHistory ? <HistoryPane /> : <SearchPane />}</Panes>;
}
