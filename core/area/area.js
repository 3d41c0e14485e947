/** Where an area's reports and estimates lie, for the phrases of a history. */
export const IN_AREA = 'in this area';

/**
 * What /area asks by for a place, or null. A ZIP or town that stands in for a house has no area.
 * @returns {{ zip: string } | { town: string } | null}
 */
export function areaNameOf({ label, precision, standIn }) {
  if (standIn) return null;
  if (precision === 'city') return { town: label };
  const [zip] = (precision === 'zip' && /\d{5}$/.exec(label)) || [];
  return zip ? { zip } : null;
}

/** Whether some of the streets behind a reply of either route may be missing. */
export const lacksStreets = ({ pending, unchecked }) => Boolean(pending || unchecked);

/** What to say of missing streets, or null. */
export function missingStreetsWords({ pending, unchecked, rangeCount }) {
  const which = rangeCount > 0 ? 'Some streets' : 'The streets';
  if (pending) return `${which} here are on their way. This fills in by itself.`;
  if (!unchecked) return null;
  return `${which} here couldn't be checked, so hail on them is unknown.`;
}

export const stateOf = ({ label }) => /, ([A-Z]{2})( \d{5})?$/.exec(label)[1];

/** @returns {Place} with no town in its label, since a town's ZIPs reach into its neighbors */
export function streetPlace(day, { name, zip, lat, lon }) {
  const state = stateOf(day);
  const { sample } = day.coverage;
  return {
    label: `${name}, ${state} ${zip}`,
    lat,
    lon,
    precision: 'street',
    state,
    ...(sample && { sample }),
  };
}
