import { OFFICE_BY_CODE, findOffices, officesNear } from '../../../core/offices.js';
import { useAddArea } from '../../hooks/alerts/useAddArea';
import { usePlaceSearch } from '../../hooks/search/usePlaceSearch';
import { MapPinIcon } from '../../styles/icons';
import { Group } from '../shared/Group';
import { Notice, retryAction } from '../shared/Notice';
import { Row } from '../shared/Row';
import { Skeleton } from '../shared/Skeleton';
import { OfficeGroup } from './OfficeGroup';

function Places({ search: { status, places, query }, onPick }) {
  if (status === 'failed') {
    return (
      <Notice caution action={retryAction(query)}>
        Couldn&apos;t search towns and ZIP codes. The list of offices still works.
      </Notice>
    );
  }
  if (places.length === 0)
    return status === 'loading' && <Skeleton heights={[54]} label="Searching" />;
  return (
    <Group title="Places">
      {places.map((place, index) => (
        <Row key={index} icon={MapPinIcon} title={place.label} onPress={() => onPick(place)} />
      ))}
    </Group>
  );
}

/** What became of looking up a place's office, when that did not simply add it. */
function Lookup({ adding }) {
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

/** The places and offices that match `text`. With no matching office, all of them are listed. */
export function AreaChoices({ text }) {
  const adding = useAddArea();
  const search = usePlaceSearch(text);
  const offices = findOffices(text);
  const hasNoMatch =
    !['loading', 'failed'].includes(search.status) && search.places.length + offices.length === 0;
  const isLookupShown = search.places.includes(adding.lookup.variables);
  return (
    <>
      {isLookupShown && <Lookup adding={adding} />}
      <Places search={search} onPick={adding.addPlace} />
      {hasNoMatch && <Notice>Nothing matches. Try a town and its state, or a ZIP code.</Notice>}
      <OfficeGroup
        title={offices.length > 0 ? 'Forecast offices' : 'All forecast offices'}
        offices={offices.length > 0 ? offices : findOffices('')}
        onPick={adding.addOffice}
      />
    </>
  );
}
