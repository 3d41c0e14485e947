import { addressOf, exactnessOf, isSpot, standInWords } from '../../../core/place.js';
import { useUnits } from '../../context/useSettings';
import { SubjectLine } from './SubjectLine';

/** How exact the pin is. */
export function PinLine({ place, history }) {
  const { title, detail } = exactnessOf(place, useUnits());
  const locality = !addressOf(place) && history?.locality;
  const inPlaceOf = place.address ? `In place of ${place.address}. ` : '';
  const near = locality ? `Near ${locality.town}, ${locality.county}. ` : '';
  return (
    <SubjectLine
      title={place.sample ? 'Made-up address' : title}
      isDoubtful={!isSpot(place)}
      note={place.standIn && `${inPlaceOf}${standInWords(place).title}.`}
      detail={inPlaceOf + near + detail}
    />
  );
}
