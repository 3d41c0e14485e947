import { useEffect } from 'react';
import { HistoryView } from '../components/history/HistoryView';
import { Panes } from '../components/shared/Panes';
import { useSend } from '../context/BrowsingContext';
import { useLayout } from '../context/useLayout';

export function HistoryScreen({ navigation }) {
  const send = useSend();
  const { isWide } = useLayout();
  // A swipe or the system's Back leaves too. In a window that has grown wide, the history goes on.
  useEffect(
    () => navigation.addListener('beforeRemove', () => isWide || send('historyLeft')),
    [navigation, isWide, send],
  );
  return (
    <Panes>
      <HistoryView onBack={() => navigation.goBack()} />
    </Panes>
  );
}
