import { StyleSheet, View } from 'react-native';
import { areaNameOf } from '../../../core/area/area.js';
import { placeKey } from '../../../core/place.js';
import { useBrowsing, usePlace } from '../../context/BrowsingContext';
import { useLayout } from '../../context/useLayout';
import { useHistory } from '../../hooks/history/useHistory';
import { AreaTabs } from './area/AreaTabs';
import { AreaList } from './area/laterArea';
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
  const center = useHistory(place, visit);
  const isArea = visit.list === 'area';
  const List = isArea ? AreaList : HistoryList;
  return (
    <View style={styles.view}>
      {/* The PDF is of one point, and must not pass for the area's. */}
      <HistoryBar place={place} history={isArea ? null : center.history} onBack={onBack} />
      {areaNameOf(place) && <AreaTabs isArea={isArea} />}
      <List place={place} visit={visit} {...center} bottomInset={bottomInset ?? insets.bottom} />
    </View>
  );
}

const styles = StyleSheet.create({ view: { flex: 1 } });
