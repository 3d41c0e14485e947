import { useNavigation } from '@react-navigation/native';
import { createContext, use } from 'react';
import { useRadarLoop } from '../hooks/useRadarLoop';
import { useRecord } from '../hooks/useRecord';
import { layersRecord } from '../services/layers';

const LiveRadarContext = createContext(null);

export const changeLayers = (changes) =>
  layersRecord.update((layers) => ({ ...layers, ...changes }));

/** Holds the live loop, which the map draws and the scrubber steers. */
export function LayersProvider({ children }) {
  const loop = useRadarLoop({ enabled: useRecord(layersRecord).value.radar });
  return <LiveRadarContext value={loop}>{children}</LiveRadarContext>;
}

export const useLiveRadar = () => use(LiveRadarContext);

/** The stored `mapStyle`, `outlook` and `radar`. `showRadar` opens the Map with radar on. */
export function useLayers() {
  const navigation = useNavigation();
  function showRadar() {
    changeLayers({ radar: true });
    navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
  }
  return { ...useRecord(layersRecord).value, showRadar };
}
