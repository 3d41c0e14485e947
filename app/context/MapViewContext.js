import { useNavigation } from '@react-navigation/native';
import { createContext, use, useRef, useState } from 'react';
import { COVERAGE_CENTRE } from '../../core/geo.js';

const MapViewContext = createContext(null);

export function MapViewProvider({ children }) {
  const navigation = useNavigation();
  const canvasRef = useRef(null);
  const center = useRef(COVERAGE_CENTRE);
  const [historyDay, setHistoryDay] = useState(null);
  const openMap = () => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });

  const mapView = {
    canvasRef,
    historyDay,
    noteCenter: ({ lat, lon }) => void (center.current = { lat, lon }),
    getCenter: () => center.current,
    flyTo: (goal) => canvasRef.current?.flyTo(goal),
    showDay: openMap,
    showHistoryDay(day) {
      setHistoryDay(day);
      openMap();
    },
  };
  return <MapViewContext value={mapView}>{children}</MapViewContext>;
}

export const useMapView = () => use(MapViewContext);
