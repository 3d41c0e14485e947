import { View } from 'react-native';
import { COVERAGE_CENTRE } from '../../core/geo.js';
import { HistoryPane } from '../components/history/HistoryPane';
import { LayersBar } from '../components/layers/LayersBar';
import { LayersButton } from '../components/layers/LayersButton';
import { WeatherOverlays } from '../components/layers/WeatherOverlays';
import { MapCanvas } from '../components/map/MapCanvas';
import { PlacePin } from '../components/map/PlacePin';
import { SearchDock } from '../components/search/SearchDock';
import { SearchPane } from '../components/search/SearchPane';
import { Panes } from '../components/shared/Panes';
import { useHistoryPane } from '../context/HistoryContext';
import { useMapView } from '../context/MapViewContext';
import { usePlace } from '../context/PlaceContext';
import { useLayout } from '../hooks/useLayout';

export function MapScreen() {
  const { isWide, tabBarTop } = useLayout();
  const { canvasRef, noteCenter } = useMapView();
  const { place } = usePlace();
  const pane = useHistoryPane().place ? <HistoryPane /> : <SearchPane />;
  const map = (
    <View style={{ flex: 1 }}>
      <MapCanvas
        ref={canvasRef}
        initialView={{ ...COVERAGE_CENTRE, zoom: 5 }}
        onViewChange={noteCenter}
      >
        <WeatherOverlays />
        {place && <PlacePin place={place} />}
      </MapCanvas>
      <View
        style={{
          position: 'absolute',
          inset: 12,
          bottom: tabBarTop + 8,
          gap: 8,
          pointerEvents: 'box-none',
        }}
      >
        <View style={{ flex: 1, alignItems: 'flex-end', pointerEvents: 'box-none' }}>
          <LayersButton />
        </View>
        <LayersBar />
        {!isWide && <SearchDock />}
      </View>
    </View>
  );
  return isWide ? <Panes aside={map}>{pane}</Panes> : map;
}
