import { StyleSheet, View } from 'react-native';
import { placeKey } from '../../../core/place.js';
import { useBrowsing, usePlace } from '../../context/BrowsingContext';
import { useLayout } from '../../context/useLayout';
import { useHistory } from '../../hooks/history/useHistory';
import { HistoryBar } from './HistoryBar';
import { HistoryList } from './HistoryList';

/** The history of the place that is being visited, for the screen and for the wide pane. */
export function HistoryView(props) {
  const place = usePlace();
  const visit = useBrowsing((state) => state.visit);
  return visit && <Visit key={placeKey(place)} place={place} visit={visit} {...props} />;
}

function Visit({ place, visit, onBack, bottomInset }) {
  const { insets } = useLayout();
  const { history, status, refresh } = useHistory(place, visit);
  return (
    <View style={styles.view}>
      <HistoryBar place={place} history={history} onBack={onBack} />
      <HistoryList
        place={place}
        visit={visit}
        history={history}
        status={status}
        refresh={refresh}
        bottomInset={bottomInset ?? insets.bottom}
      />
    </View>
  );
}

const styles = StyleSheet.create({ view: { flex: 1 } });
