// Radar's estimate of hail size: NOAA's MRMS MESH.

/** The first storm day in NOAA's open archive. */
export const FIRST_RADAR_DAY = '2020-10-14';

/** From this estimate up, radar alone makes a storm day, and lists a street. */
export const RADAR_DAY_IN = 0.75;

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
