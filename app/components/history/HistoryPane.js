import { useSend } from '../../context/BrowsingContext';
import { useLayout } from '../../context/useLayout';
import { HistoryView } from './HistoryView';

/** The history beside the map, in a wide window. */
export function HistoryPane() {
  const send = useSend();
  const { tabBarTop } = useLayout();
  return <HistoryView onBack={() => send('visitEnded')} bottomInset={tabBarTop} />;
}
