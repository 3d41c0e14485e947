import { useState } from 'react';
import { COVERAGE_BOX, COVERAGE_CENTRE } from '../../core/geo.js';
import { HistoryPane } from '../components/history/HistoryPane';
import { ReportMap } from '../components/map/ReportMap';
import { SearchPane } from '../components/search/SearchPane';
import { Panes } from '../components/shared/Panes';
import { useHistoryPane } from '../context/HistoryContext';
import { useLayout } from '../context/useLayout';
import { useFirstView } from '../hooks/map/useFirstView';

const WHOLE_COUNTRY = { ...COVERAGE_CENTRE, zoom: 3, bounds: COVERAGE_BOX };

export function MapScreen() {
  const { isWide } = useLayout();
  const hasHistory = Boolean(useHistoryPane().place);
  const [view, setView] = useState(WHOLE_COUNTRY);
  useFirstView();

  const map = <ReportMap view={view} onViewChange={setView} />;
  if (!isWide) return map;
  return <Panes aside={map}>{hasHistory ? <HistoryPane /> : <SearchPane />}</Panes>;
}
