import { useNavigation } from '@react-navigation/native';
import { createContext, use, useRef } from 'react';

const MapCameraContext = createContext(null);

export function MapCameraProvider({ children }) {
  const navigation = useNavigation();
  const canvasRef = useRef(null);
  const camera = {
    canvasRef,
    getCenter: () => canvasRef.current.getCenter(),
    flyTo: (goal) => canvasRef.current?.flyTo(goal),
    openMap: () => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true }),
  };
  return <MapCameraContext value={camera}>{children}</MapCameraContext>;
}

/** The Map tab's canvas: `flyTo` and `getCenter` are MapCanvas's, and `openMap` brings it in view. */
export const useMapCamera = () => use(MapCameraContext);
