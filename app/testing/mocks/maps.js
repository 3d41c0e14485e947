import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

/** Like the real one, it gets ready by itself and reports the region that it was sent to. */
export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    animateToRegion: (region) => props.onRegionChangeComplete(region),
  }));
  const announce = useEffectEvent(() => props.onMapReady());
  useEffect(() => announce(), []);
  return <View testID="map-view" {...props} />;
}

export function Marker({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ hideCallout() {} }));
  return <View testID="map-marker" accessible role="button" {...props} />;
}

export const Circle = (props) => <View testID="map-circle" {...props} />;
export const Polygon = (props) => <View testID="map-polygon" {...props} />;
export const UrlTile = (props) => <View testID="map-tiles" {...props} />;
