// Each part shows only what the native side would draw, going by react-native-maps' source.
import { useIsFocused } from '@react-navigation/native';
import { act } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { PixelRatio, Platform, View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

const isAndroid = Platform.OS === 'android';

/**
 * `camera` is the region that it shows. On Android a covered map is detached: it loses any move
 * until it is back and has said again that it is ready (MapView.java, onAttachedToWindow).
 */
export default function MapView({ ref, ...props }) {
  const isCovered = !useIsFocused() && isAndroid;
  const isReady = useRef(false);
  const [camera, setCamera] = useState(props.initialRegion);
  useImperativeHandle(ref, () => ({
    animateToRegion(region) {
      if (!isReady.current) return;
      setCamera(region);
      props.onRegionChangeComplete(region);
    },
  }));
  const announce = useEffectEvent(() => {
    isReady.current = true;
    props.onMapReady();
  });
  useEffect(() => {
    if (isCovered) return undefined;
    const timer = setTimeout(() => act(() => announce()));
    return () => {
      clearTimeout(timer);
      isReady.current = false;
    };
  }, [isCovered]);
  return <View testID="map-view" camera={camera} {...props} />;
}

/** On iOS an `image` never loads (setImageSrc in AIRGoogleMapMarker.m and AIRMapMarker.m). */
export function Marker({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ hideCallout() {} }));
  if (props.image && !isAndroid) return null;
  return <View testID="map-marker" accessible role="button" {...props} />;
}

/** `strokeWidth` comes out in points. Android scales it for all but a circle (CircleManager.java). */
export function Circle({ strokeWidth, ...props }) {
  const points = isAndroid ? strokeWidth / PixelRatio.get() : strokeWidth;
  return <View testID="map-circle" strokeWidth={points} {...props} />;
}

/** Expo Go on iOS lacks its native view, and Android ignores its `zIndex` (PolygonManager.java). */
export function Polygon({ zIndex = 0, ...props }) {
  if (!isAndroid && Constants.executionEnvironment === 'storeClient') return null;
  return <View testID="map-polygon" zIndex={isAndroid ? 0 : zIndex} {...props} />;
}

export const Polyline = (props) => <View testID="map-line" {...props} />;

/**
 * Google's on iOS keeps its first address and has no opacity. It also loses a `zIndex` that is set
 * before the address (AIRGoogleMapUrlTile.m).
 */
export function UrlTile(props) {
  const [{ urlTemplate }] = useState(props);
  const asDrawn = isAndroid ? props : { urlTemplate, opacity: 1, zIndex: 0 };
  return <View testID="map-tiles" zIndex={0} {...asDrawn} />;
}
