// Whether the streets behind a result were read, are on their way, or could not be checked.

/** The ZIP or town whose streets would hold the house, if the query names one. */
function areaOf(result, { zip, towns }) {
  const isResult = ({ lat, lon }) => lat === result.lat && lon === result.lon;
  return (result.precision === 'city' && towns.find(isResult)) || zip || towns[0];
}

/**
 * @returns {(results: object[], where: { zip?: object, towns: object[], whole: boolean }) =>
 *   object[]} takes the results for a house that was not found for certain, asks for the streets
 *   that may hold it, and adds `pending` or `unchecked`. `whole` is false while the town may be
 *   half typed
 */
export function createMarker({ store, countyLists, request }) {
  return (results, where) => {
    const asked = where.zip ?? where.towns[0];
    return results.map((result) => {
      const area = areaOf(result, where);
      const counties = area ? countyLists.around(area) : [];
      if (where.whole && (where.zip || area === asked) && request(counties)) {
        const { clear, ...rest } = result;
        return { ...rest, pending: true };
      }
      return result.standIn && !counties.every(store.county)
        ? { ...result, unchecked: true }
        : result;
    });
  };
}
