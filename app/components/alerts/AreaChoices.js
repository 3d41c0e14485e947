import { useNavigation } from '@react-navigation/native';
import { findOffices } from '../../../core/alerts/offices.js';
import { useAddArea } from '../../hooks/alerts/useAddArea';
import { usePlaceSearch } from '../../hooks/search/usePlaceSearch';
import { MapPinIcon } from '../../styles/icons';
import { Group } from '../shared/Group';
import { Notice, retryAction } from '../shared/Notice';
import { Row } from '../shared/Row';
import { Skeleton } from '../shared/Skeleton';
import { OfficeGroup } from './OfficeGroup';
import { OfficeLookup } from './OfficeLookup';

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

/** The places and offices that match `text`. With no matching office, all of them are listed. */
export function AreaChoices({ text }) {
  const navigation = useNavigation();
  const adding = useAddArea(() => navigation.popTo('AlertAreas'));
  const search = usePlaceSearch(text);
  const offices = findOffices(text);
  const hasNoMatch =
    !['loading', 'failed'].includes(search.status) && search.places.length + offices.length === 0;
  const isLookupShown = search.places.includes(adding.lookup.variables);
  return (
    <>
      {isLookupShown && <OfficeLookup adding={adding} />}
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
