// Radar's estimate of hail size: NOAA's MRMS MESH.

/** The first storm day in NOAA's open archive. */
export const FIRST_RADAR_DAY = '2020-10-14';

/**
 * A swath's colours, in both themes. One hue, and one that means nothing else here: reported sizes
 * and live radar run from green to red, and pins are blue.
 */
export const SWATH_SCALE = [
  { fromIn: 0.5, color: '#F9BFDF' },
  { fromIn: 0.75, color: '#F791CA' },
  { fromIn: 1, color: '#F25CB1' },
  { fromIn: 1.5, color: '#DB2491' },
  { fromIn: 2, color: '#A30D68' },
];
