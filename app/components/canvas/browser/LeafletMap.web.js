import leaflet from 'leaflet';
import 'leaflet/dist/leaflet.css';
import './map.css';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { MAX_ZOOM, MIN_ZOOM, shifted } from '../../../../core/mercator.js';
import { useTheme } from '../../../context/ThemeContext';
import { useReducedMotion } from '../../../hooks/shared/useReducedMotion';
import { mapColorsFor } from '../../../styles/mapColors';
import { useFollow } from '../useFollow';
import { watchLongPress } from './longPress';
import './mendLeaflet';
import { Outlines } from './Outlines';
import { ScaleBar } from './ScaleBar';
import { Streets } from './Streets';
import { TownNames } from './TownNames';
import { LeafletContext } from './useLayer';

const GESTURES = ['pointerdown', 'wheel', 'keydown'];

const toPoint = ({ lat, lng }) => ({ lat, lon: lng });

function createMap(element, { view, interactive, isStill }) {
  const map = leaflet.map(element, {
    center: [view.lat, view.lon],
    zoom: view.zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    zoomSnap: 0.25,
    preferCanvas: true,
    trackResize: false,
    zoomControl: false,
    attributionControl: false,
    // A radar frame must replace the last one at once.
    fadeAnimation: false,
    zoomAnimation: !isStill,
    inertia: !isStill,
    keyboard: interactive,
  });
  // Among Leaflet's own panes: tiles are at 200, shapes at 400 and markers at 600.
  map.createPane('ground').style.zIndex = 100;
  map.createPane('areas').style.zIndex = 150;
  map.createPane('names').style.zIndex = 500;
  return map;
}

export function LeafletMap(props) {
  const { view, frame, interactive, onGesture, onMove, onViewChange, onPress, onLongPress } = props;
  const { isDark } = useTheme();
  const isStill = useReducedMotion();
  const element = useRef(null);
  const [context, setContext] = useState(null);
  const map = context?.map;
  const sunkBy = (frame.bottom - frame.top) / 2;

  function viewOf(moved) {
    const zoom = moved.getZoom();
    return { ...shifted(toPoint(moved.getCenter()), 0, -sunkBy, zoom), zoom };
  }

  const move = useEffectEvent((moved) => onMove(viewOf(moved)));
  const report = useEffectEvent((moved) => onViewChange(viewOf(moved)));
  const gesture = useEffectEvent(() => onGesture());
  const press = useEffectEvent((latLng) => onPress?.(toPoint(latLng)));
  const longPress = useEffectEvent((latLng) => onLongPress?.(toPoint(latLng)));
  const create = useEffectEvent(() => createMap(element.current, { view, interactive, isStill }));

  useEffect(() => {
    const created = create();
    const listening = new AbortController();
    const { signal } = listening;
    created.on({
      move: () => move(created),
      moveend: () => report(created),
      click: ({ latlng }) => press(latlng),
    });
    for (const type of GESTURES) {
      element.current.addEventListener(type, () => gesture(), { signal, passive: true });
    }
    watchLongPress(element.current, signal, (event) =>
      longPress(created.mouseEventToLatLng(event)),
    );
    created.whenReady(() => setContext({ leaflet, map: created }));
    return () => {
      listening.abort();
      created.off('moveend');
      created.remove();
    };
  }, []);

  useEffect(() => {
    if (!map) return;
    if (element.current.clientWidth > 0) map.invalidateSize();
    report(map);
  }, [map, frame.width, frame.height, frame.top]);

  useFollow(props, Boolean(map), () => {
    const { lat, lon } = shifted(view, 0, sunkBy, view.zoom);
    // Leaflet drops a move that is asked for in the middle of an animated zoom, so only pans glide.
    const glides = !isStill && map.getZoom() === view.zoom;
    map.setView([lat, lon], view.zoom, glides ? {} : { animate: false });
  });

  const style = {
    position: 'absolute',
    inset: 0,
    zIndex: 0,
    background: mapColorsFor(isDark).water,
    pointerEvents: interactive ? 'auto' : 'none',
  };
  return (
    <div ref={element} role="group" aria-label="Map" style={style}>
      {context && (
        <LeafletContext value={context}>
          <Outlines />
          {props.showsStreets ? <Streets frame={frame} /> : <TownNames />}
          {interactive && <ScaleBar bottom={frame.bottom} />}
          {props.children}
        </LeafletContext>
      )}
    </div>
  );
}
