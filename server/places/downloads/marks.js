// Whether the streets behind a result were read, are on their way, or could not be checked.

/** The ZIP or town whose streets would hold the house, if the query names one. */
function areaOf(result, { zip, towns }) {
  const isResult = ({ lat, lon }) => lat === result.lat && lon === result.lon;
  return (result.precision === 'city' && towns.find(isResult)) || zip || towns[0];
}

/**
 * @param {{ client?: string, retry?: boolean }} asker
 * @returns {(results: object[], where: { zip?: object, towns: object[], whole: boolean }) =>
 *   object[]} takes the results for a house that was not found for certain, asks for the streets
 *   that may hold it, and adds `pending` or `unchecked`. `whole` is false while the town may be
 *   half typed
 */
export function createMarker({ queue, countyLists }, asker) {
  return (results, where) =>
    results.map((result) => {
      const area = areaOf(result, where);
      const counties = area ? countyLists.around(area) : countyLists.at(result);
      // Of several towns with one name, only the likeliest is fetched before one is chosen.
      const isMeant = where.whole && Boolean(where.zip || area === where.towns[0]);
      if (isMeant || asker.retry) queue.ask(counties, asker);
      const marks = queue.marksOf(counties);
      return result.standIn || (isMeant && marks.pending) ? { ...result, ...marks } : result;
    });
}
