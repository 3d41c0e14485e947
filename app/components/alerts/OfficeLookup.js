import { OFFICE_BY_CODE, officesNear } from '../../../core/alerts/offices.js';
import { Notice } from '../shared/Notice';
import { Skeleton } from '../shared/Skeleton';
import { OfficeGroup } from './OfficeGroup';

/** What became of looking up a place's office, when that did not simply add it. */
export function OfficeLookup({ adding }) {
  const { variables: place, data: codes, error, isPending } = adding.lookup;
  if (isPending) return <Skeleton heights={[54]} label="Finding the forecast office" />;
  if (!error && codes.length === 1) return null;
  return (
    <>
      {error && (
        <Notice caution action={{ title: 'Retry', onPress: () => adding.addPlace(place) }}>
          Couldn&apos;t find the office for {place.label}. {error.message}
        </Notice>
      )}
      <OfficeGroup
        title={`Which office serves ${place.label}?`}
        footnote={`${error ? 'These are the nearest.' : 'These share its county.'} weather.gov names the office for any town.`}
        offices={error ? officesNear(place, 4) : codes.map((code) => OFFICE_BY_CODE.get(code))}
        onPick={(code) => adding.addOffice(code, place)}
      />
    </>
  );
}
