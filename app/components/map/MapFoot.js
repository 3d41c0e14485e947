import { StyleSheet, View } from 'react-native';
import { useIsDoing, usePlace } from '../../context/BrowsingContext';
import { useLayout } from '../../context/useLayout';
import { useHistoryDay } from '../../hooks/history/useHistoryDay';
import { useStreetDay } from '../../hooks/history/useStreetDay';
import { LayersBar } from '../layers/LayersBar';
import { SearchDock } from '../search/SearchDock';
import { HistoryDayCard } from './cards/HistoryDayCard';
import { BackToStreets } from './streets/BackToStreets';
import { StreetsCard } from './streets/laterStreets';

/** The column above the tab bar. A wide window has search and history in its side pane. */
export function MapFoot() {
  const { isWide } = useLayout();
  const historyDay = useHistoryDay();
  const streetDay = useStreetDay();
  const [place, isSearching] = [usePlace(), useIsDoing('searching')];
  const panel =
    (streetDay && <StreetsCard {...streetDay} />) ||
    (historyDay && <HistoryDayCard {...historyDay} />) ||
    (!isWide && <SearchDock />);
  return (
    <>
      <BackToStreets />
      <LayersBar />
      {panel && (
        <View style={[styles.panel, (place || isSearching) && styles.yielding]}>{panel}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  // Short of room a card scrolls first, for as long as it stays usable, and then the layers' keys do.
  yielding: { flexShrink: 1000, minHeight: 130 },
});
