import { View } from 'react-native';
import { MapMarker } from '../../canvas/overlays';

/** A plain circle `size` pixels across, which stays that size at any zoom. */
export function Disc({ size, fill, edge, edgeWidth = 1, ...props }) {
  const circle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    borderWidth: edgeWidth,
    borderColor: edge,
    backgroundColor: fill,
  };
  return (
    <MapMarker key={`${size} ${fill}`} width={size} {...props}>
      <View style={circle} />
    </MapMarker>
  );
}
