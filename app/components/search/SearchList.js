import { StyleSheet, View } from 'react-native';
import { placeKey } from '../../../core/place.js';
import { usePlace } from '../../context/PlaceContext';
import { useTheme } from '../../context/ThemeContext';
import { useRecents } from '../../hooks/search/useRecents';
import { ArrowUpLeftIcon, ClockIcon, XIcon } from '../../styles/icons';
import { LatestHail } from '../history/LatestHail';
import { Appear } from '../shared/Appear';
import { Text } from '../shared/Text';
import { PlaceRow } from './PlaceRow';
import { SearchStarters } from './SearchStarters';
import { SearchStatus } from './SearchStatus';

/** What goes with the field: ways to start, then recents, then suggestions. */
export function SearchList({ box }) {
  const { colors } = useTheme();
  const { place } = usePlace();
  const { typed } = box.search;
  return (
    <>
      {/* Keyed, so that a slow location fix cannot replace a place chosen meanwhile. */}
      {!typed && <SearchStarters key={place && placeKey(place)} box={box} />}
      <SearchStatus box={box} />
      {box.rows.map((row, index) => {
        const Row = row.isRecent ? RecentRow : ResultRow;
        return (
          <Appear key={row.key} order={index}>
            {index > 0 && <View style={[styles.divider, { backgroundColor: colors.divider }]} />}
            <Row
              place={row.place}
              typed={typed}
              isActive={row === box.activeRow}
              onPress={() => box.choose(row.place)}
              onFill={box.fill}
            />
          </Appear>
        );
      })}
    </>
  );
}

const Caution = (props) => <Text kind="caption" tone="caution" {...props} />;

function RecentRow({ place, ...props }) {
  const { remove } = useRecents();
  const action = { icon: XIcon, label: `Remove ${place.label}`, onPress: () => remove(place) };
  return (
    <PlaceRow place={place} icon={ClockIcon} action={action} {...props}>
      {place.typed && <Caution>In place of “{place.typed}”</Caution>}
      <LatestHail place={place} />
    </PlaceRow>
  );
}

function ResultRow({ place, onFill, ...props }) {
  // A stand-in's label would put a town where the user typed a house.
  const action = !place.standIn && {
    icon: ArrowUpLeftIcon,
    label: `Put ${place.label} in the field`,
    onPress: () => onFill(place.label),
  };
  return (
    <PlaceRow place={place} action={action} {...props}>
      {place.standIn && (
        <Caution>{place.pending ? 'Still looking for the house…' : 'House not found'}</Caution>
      )}
    </PlaceRow>
  );
}

const styles = StyleSheet.create({
  divider: { height: StyleSheet.hairlineWidth, marginLeft: 56, marginRight: 8 },
});
