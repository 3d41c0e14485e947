import { useHistoryPane } from '../../context/HistoryContext';
import { TopBar } from '../shared/TopBar';

/** The history beside the map, in a wide window. */
export function HistoryPane() {
  const { close } = useHistoryPane();
  return <TopBar onBack={close} />;
}
