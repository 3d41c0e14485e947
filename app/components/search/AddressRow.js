import { useWindowDimensions } from 'react-native';
import { standInWords } from '../../../core/place.js';
import { claimLine, nameOf } from '../../../core/search/address.js';
import { ClockIcon, XIcon } from '../../styles/icons';
import { KeepButton } from '../history/KeepButton';
import { IconButton } from '../shared/IconButton';
import { Text } from '../shared/Text';
import { PlaceRow } from './PlaceRow';
import { SavedFigure } from './SavedFigure';

/** Any narrower, and the words need the icon's room. */
const LEAST_WIDTH_FOR_ICON = 360;

/** A saved address, among the recents or in the kept list. Both callbacks are given the address. */
export function AddressRow({ address, onPress, onRemove, ...props }) {
  const { place, isKept } = address;
  const { width } = useWindowDimensions();
  const name = nameOf(address);
  const icon = isKept ? undefined : ClockIcon;
  const actions = (
    <>
      {!(isKept && onRemove) && <KeepButton address={address} name={name.label} />}
      {onRemove && (
        <IconButton
          icon={XIcon}
          tone="muted"
          label={`Remove ${name.label}`}
          onPress={() => onRemove(address)}
        />
      )}
    </>
  );
  return (
    <PlaceRow
      place={place}
      name={name}
      icon={width < LEAST_WIDTH_FOR_ICON ? null : icon}
      actions={actions}
      onPress={() => onPress(address)}
      {...props}
    >
      {place.standIn && (
        <Text kind="caption" tone="caution">
          {standInWords(place).title}
        </Text>
      )}
      {claimLine(address) !== '' && (
        <Text kind="caption" tone="muted" numberOfLines={1}>
          {claimLine(address)}
        </Text>
      )}
      <SavedFigure address={address} />
    </PlaceRow>
  );
}
