import Constants from 'expo-constants';
import { useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { MAX_ZOOM } from '../../../core/mercator.js';
import { useTheme } from '../../context/ThemeContext';
import { useReducedMotion } from '../../hooks/shared/useReducedMotion';
import { googleStyle } from './googleStyle';
import { isExpoGo } from './isExpoGo';
import { NoMap } from './NoMap';
import { toPoint, toRegion, toView } from './regions';
import { useFollow } from './useFollow';
import { RestingViewContext } from './useTileProbe';

const FLIGHT_MS = 450;

/** Without Google's key, iOS has Apple's map to show, and Android's would crash the app. */
export function MapSurface(props) {
  const hasKey = Boolean(Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS]);
  const isGoogle = hasKey && !isExpoGo();
  if (!isGoogle && Platform.OS === 'android') {
    return (
      <NoMap {...props}>
        This build has no Google Maps key. Search, hail history and the list of reports still work.
      </NoMap>
    );
  }
  return <PhoneMap isGoogle={isGoogle} {...props} />;
}

function PhoneMap(props) {
  const { view, frame, isGoogle, mapStyle = 'standard', interactive, children } = props;
  const { onGesture, onMove, onViewChange, onPress, onLongPress } = props;
  const { isDark } = useTheme();
  const isStill = useReducedMotion();
  const map = useRef(null);
  const [initialRegion] = useState(() => toRegion(view, frame));
  // Android's map loses a move while another screen covers it, and gets ready anew on return.
  const [timesReady, setTimesReady] = useState(0);
  const [restingView, setRestingView] = useState(view);

  useFollow(props, timesReady, () => {
    map.current.animateToRegion(toRegion(view, frame), isStill ? 0 : FLIGHT_MS);
    // A map that is already there reports no change.
    onViewChange(view);
  });

  function rest(region) {
    const rested = toView(region, frame);
    setRestingView(rested);
    onViewChange(rested);
  }

  function press({ nativeEvent }) {
    if (nativeEvent.action !== 'marker-press') onPress?.(toPoint(nativeEvent.coordinate));
  }

  return (
    <View onTouchStart={onGesture} style={[styles.fill, !interactive && styles.still]}>
      <MapView
        ref={map}
        style={styles.fill}
        provider={isGoogle ? PROVIDER_GOOGLE : undefined}
        initialRegion={initialRegion}
        mapType={mapStyle}
        mapPadding={{ top: frame.top, bottom: frame.bottom, left: 0, right: 0 }}
        // Android reads this one only once, so Google's map is darkened by its style.
        userInterfaceStyle={isDark && !isGoogle ? 'dark' : 'light'}
        customMapStyle={googleStyle(isDark)}
        maxZoomLevel={isGoogle ? MAX_ZOOM : undefined}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsIndoors={false}
        showsPointsOfInterests={false}
        onMapReady={() => setTimesReady((times) => times + 1)}
        onRegionChange={(region) => onMove(toView(region, frame))}
        onRegionChangeComplete={rest}
        onPress={press}
        onLongPress={({ nativeEvent }) => onLongPress?.(toPoint(nativeEvent.coordinate))}
      >
        <RestingViewContext value={restingView}>{children}</RestingViewContext>
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  still: { pointerEvents: 'none' },
});
