import { useRef, useState } from 'react';
import { PixelRatio, Platform, View, requireNativeComponent } from 'react-native';
import { Circle, Marker, Polygon, Polyline, UrlTile } from 'react-native-maps';
import { KM_PER_MILE } from '../../../core/geo.js';
import { isExpoGo } from './isExpoGo';
import { toCoordinate } from './regions';
import { useTileProbe } from './useTileProbe';

const CLEAR = '#00000000';
/** Android holds areas at 0, and iOS may hold tiles there. Apple's map goes by what came last. */
const Z_INDEX = { areas: -1, tiles: 1, lines: 2 };

// The library asks iOS for a newer polygon than Expo Go has.
const ExpoGoPolygon = Platform.OS === 'ios' ? requireNativeComponent('AIRMapPolygon') : Polygon;

/**
 * `children`, or on Android a ready-made `image`, in a box that has `point` in its middle, or
 * `anchorY` from its top. A phone draws the children once: change the `key` to draw them again.
 */
export function MapMarker({
  point,
  width = 44,
  height = width,
  anchorY = height / 2,
  label,
  zIndex,
  image,
  onPress,
  children,
}) {
  const marker = useRef(null);
  const [isLaidOut, setLaidOut] = useState(false);

  function press() {
    // Screen readers hear only `title`, which also opens a callout that we do not want.
    marker.current.hideCallout();
    onPress?.();
  }

  return (
    <Marker
      ref={marker}
      coordinate={toCoordinate(point)}
      anchor={{ x: 0.5, y: anchorY / height }}
      centerOffset={{ x: 0, y: height / 2 - anchorY }}
      title={label}
      accessibilityLabel={label}
      zIndex={zIndex}
      image={image}
      tappable={Boolean(onPress)}
      tracksViewChanges={!image && !isLaidOut}
      stopPropagation
      onPress={press}
    >
      {image ? null : (
        <View
          collapsable={false}
          onLayout={() => setLaidOut(true)}
          style={{ width, height, alignItems: 'center', justifyContent: 'center' }}
        >
          {children}
        </View>
      )}
    </Marker>
  );
}

export const MapCircle = ({ center, radiusMi, stroke, strokeWidth = 1.5 }) => (
  <Circle
    center={toCoordinate(center)}
    radius={radiusMi * KM_PER_MILE * 1000}
    fillColor={CLEAR}
    strokeColor={stroke}
    // Android takes this one width in physical pixels.
    strokeWidth={Platform.OS === 'android' ? strokeWidth * PixelRatio.get() : strokeWidth}
    zIndex={Z_INDEX.lines}
  />
);

export const MapLine = ({ points, stroke, strokeWidth = 1.5 }) => (
  <Polyline
    coordinates={points.map(toCoordinate)}
    strokeColor={stroke}
    strokeWidth={strokeWidth}
    zIndex={Z_INDEX.lines}
  />
);

const toRing = (ring) => ring.map(([lon, lat]) => toCoordinate({ lat, lon }));

/** `polygons` are as in core/polygons.js. `fill` carries its own transparency. */
export function MapPolygon({ polygons, fill = CLEAR, stroke, strokeWidth = 1.5 }) {
  const Area = isExpoGo() ? ExpoGoPolygon : Polygon;
  return polygons.map(([outer, ...holes], index) => (
    <Area
      key={index}
      coordinates={toRing(outer)}
      holes={holes.map(toRing)}
      fillColor={fill}
      strokeColor={stroke}
      strokeWidth={strokeWidth}
      tappable={false}
      zIndex={Z_INDEX.areas}
    />
  ));
}

/**
 * Draws one TileSource for as long as it is mounted. While not `visible` it loads ahead where it
 * can. `onLoading` is told whether tiles are on their way, and `onError` that one has failed.
 */
export function MapTiles({ source, visible, ...events }) {
  useTileProbe(source, events);
  // Google's map on iOS ignores `opacity`, and any change of address.
  if (!visible && Platform.OS === 'ios') return null;
  return (
    <UrlTile urlTemplate={source.urlTemplate} opacity={visible ? 1 : 0} zIndex={Z_INDEX.tiles} />
  );
}
