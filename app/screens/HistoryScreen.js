import { HistoryView } from '../components/history/HistoryView';
import { Panes } from '../components/shared/Panes';

export const HistoryScreen = ({ navigation }) => (
  <Panes>
    <HistoryView onBack={() => navigation.goBack()} />
  </Panes>
);
