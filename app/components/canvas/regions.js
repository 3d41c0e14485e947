// react-native-maps speaks of regions, which span the part of the map inside its padding.
import { boundsAround, centerOf, worldPixels } from '../../../core/mercator.js';

export const toCoordinate = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

export const toPoint = ({ latitude, longitude }) => ({ lat: latitude, lon: longitude });

export function toRegion(view, frame) {
  const { south, north, west, east } = boundsAround(view, frame);
  return {
    latitude: (south + north) / 2,
    longitude: view.lon,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function toView({ latitude, longitude, latitudeDelta, longitudeDelta }, frame) {
  const [south, north] = [latitude - latitudeDelta / 2, latitude + latitudeDelta / 2];
  // Android's span is negative across the date line, and nil around the whole world.
  const span = (longitudeDelta + 360) % 360 || 360;
  return {
    ...centerOf({ south, north, west: longitude, east: longitude }),
    zoom: Math.log2((360 * frame.width) / (span * worldPixels(0))),
  };
}
