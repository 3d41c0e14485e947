import { standInWords } from '../../../core/place.js';
import { claimLine, nameOf, pinNameOf } from '../../../core/search/address.js';
import { ArrowUpLeftIcon } from '../../styles/icons';
import { IconButton } from '../shared/IconButton';
import { Text } from '../shared/Text';
import { PlaceRow } from './PlaceRow';

/** A search result that is not saved, with the date and claim number that were read beside it. */
export function ResultRow({ address, onFill, ...props }) {
  const { place, question } = address;
  const { label } = nameOf(address);
  const pasted = [question && `Loss on ${question.label}`, claimLine(address)].filter(Boolean);
  // A stand-in's label would put a town where the user typed a house.
  const fill = !place.standIn && (
    <IconButton
      icon={ArrowUpLeftIcon}
      tone="muted"
      label={`Put ${label} in the field`}
      onPress={() => onFill(label)}
    />
  );
  return (
    <PlaceRow place={place} name={pinNameOf(address)} actions={fill} {...props}>
      {place.standIn && (
        <Text kind="caption" tone="caution">
          {place.address && `In place of ${label}. `}
          {place.pending ? 'Still looking for the house…' : `${standInWords(place).title}.`}
        </Text>
      )}
      {pasted.length > 0 && <Text kind="caption">{pasted.join(' · ')}</Text>}
    </PlaceRow>
  );
}
