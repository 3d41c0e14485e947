import { useEffect, useEffectEvent } from 'react';
import { createPortal } from 'react-dom';
import { KM_PER_MILE } from '../../../core/geo.js';
import { MAX_ZOOM } from '../../../core/mercator.js';
import { useLayer } from './browser/useLayer';

// Leaflet stacks markers by their height on screen, in pixels, plus an offset.
const STACKING_STEP = 10_000;
/** Leaflet would ask for tiles beyond it, which the server refuses. */
const WORLD = [
  [-85, -180],
  [85, 180],
];

function useLayerEvent(layer, type, handler) {
  const handle = useEffectEvent((event) => handler?.(event));
  useEffect(() => {
    const listener = (event) => handle(event);
    layer.on(type, listener);
    return () => void layer.off(type, listener);
  }, [layer, type]);
}

function usePaint(layer, { fill, stroke, strokeWidth = 1.5 }) {
  useEffect(() => {
    const line = { stroke: Boolean(stroke), color: stroke, weight: strokeWidth };
    layer.setStyle({ ...line, fill: Boolean(fill), fillColor: fill, fillOpacity: 1 });
  }, [layer, fill, stroke, strokeWidth]);
}

export function MapMarker({
  point: { lat, lon },
  width = 44,
  height = width,
  anchorY = height / 2,
  label,
  zIndex = 0,
  onPress,
  children,
}) {
  const marker = useLayer((leaflet) =>
    leaflet.marker([lat, lon], {
      interactive: Boolean(onPress),
      keyboard: Boolean(onPress),
      autoPanOnFocus: false,
      icon: leaflet.divIcon({
        className: 'map-marker',
        html: document.createElement('div'),
        iconSize: [width, height],
        iconAnchor: [width / 2, anchorY],
      }),
    }),
  );

  useEffect(() => {
    marker.setLatLng([lat, lon]).setZIndexOffset(zIndex * STACKING_STEP);
    if (!label) return;
    marker.getElement().setAttribute('aria-label', label);
    marker.getElement().setAttribute('role', marker.options.keyboard ? 'button' : 'img');
  }, [marker, lat, lon, zIndex, label]);

  useLayerEvent(marker, 'click', () => onPress());
  // Leaflet hands the map whatever a marker does not listen for, and two quick taps would zoom it.
  useLayerEvent(marker, 'dblclick');
  useLayerEvent(marker, 'keydown', ({ originalEvent }) => {
    if (originalEvent.key === 'Enter' || originalEvent.key === ' ') onPress();
  });

  return createPortal(children, marker.options.icon.options.html);
}

export function MapCircle({ center: { lat, lon }, radiusMi, ...paint }) {
  const radius = radiusMi * KM_PER_MILE * 1000;
  const circle = useLayer((leaflet) => leaflet.circle([lat, lon], { radius, interactive: false }));
  useEffect(() => void circle.setLatLng([lat, lon]).setRadius(radius), [circle, lat, lon, radius]);
  usePaint(circle, paint);
  return null;
}

export function MapLine({ points, ...paint }) {
  const line = useLayer((leaflet) => leaflet.polyline([], { interactive: false }));
  useEffect(() => void line.setLatLngs(points.map(({ lat, lon }) => [lat, lon])), [line, points]);
  usePaint(line, paint);
  return null;
}

export function MapPolygon({ polygons, ...paint }) {
  const shape = useLayer((leaflet) => leaflet.polygon([], { pane: 'areas', interactive: false }));
  useEffect(() => {
    const swapped = (ring) => ring.map(([lon, lat]) => [lat, lon]);
    shape.setLatLngs(polygons.map((rings) => rings.map(swapped)));
  }, [shape, polygons]);
  usePaint(shape, paint);
  return null;
}

export function MapTiles({ source, visible, onLoading, onError }) {
  const tiles = useLayer((leaflet) =>
    leaflet.tileLayer(source.urlTemplate, { maxZoom: MAX_ZOOM, bounds: WORLD, opacity: 0 }),
  );
  useEffect(() => void tiles.setOpacity(visible ? 1 : 0), [tiles, visible]);
  useLayerEvent(tiles, 'tileloadstart', () => onLoading(true));
  // Leaflet's own "load" never comes if the last tile that it waits for is moved out of view.
  useLayerEvent(tiles, 'tileload tileunload tileabort', () =>
    onLoading(tiles.getContainer().querySelector('img:not(.leaflet-tile-loaded)') !== null),
  );
  useLayerEvent(tiles, 'tileerror', onError);
  return null;
}
