import { useEffect } from 'react';
import { merge, mesh } from 'topojson-client';
import atlas from 'us-atlas/counties-10m.json';
import { STATES } from '../../../../core/states.js';
import { useTheme } from '../../../context/ThemeContext';
import { mapColorsFor } from '../../../styles/mapColors';
import { useLayer } from './useLayer';

const COVERED = new Set(STATES.map(({ fips }) => fips));

const covered = (collection) => ({
  ...collection,
  geometries: collection.geometries.filter(({ id }) => COVERED.has(id.slice(0, 2))),
});

const states = covered(atlas.objects.states);
const LAND = merge(atlas, states.geometries);
const STATE_LINES = mesh(atlas, states, (a, b) => a !== b);
const COUNTY_LINES = mesh(atlas, covered(atlas.objects.counties), (a, b) => a !== b);

function Shape({ geometry, color, weight }) {
  const layer = useLayer((leaflet) =>
    leaflet.geoJSON(geometry, { pane: 'ground', interactive: false, fillOpacity: 1 }),
  );
  useEffect(() => void layer.setStyle({ color, weight }), [layer, color, weight]);
  return null;
}

export function Outlines() {
  const { land, county, state } = mapColorsFor(useTheme().isDark);
  return (
    <>
      <Shape geometry={LAND} color={land} weight={1} />
      <Shape geometry={COUNTY_LINES} color={county} weight={0.75} />
      <Shape geometry={STATE_LINES} color={state} weight={1} />
    </>
  );
}
