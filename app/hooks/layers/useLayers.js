import { useNavigation } from '@react-navigation/native';
import { useRecord } from '../../context/useRecord';
import { layersRecord } from '../../services/map/layers';

export const changeLayers = (changes) =>
  layersRecord.update((layers) => ({ ...layers, ...changes }));

/** The stored `mapStyle`, `outlook`, `radar` and `swath`. `showRadar` opens the Map with radar on. */
export function useLayers() {
  const navigation = useNavigation();
  function showRadar() {
    changeLayers({ radar: true });
    navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
  }
  return { ...useRecord(layersRecord).value, showRadar };
}
