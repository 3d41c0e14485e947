import { StyleSheet, View } from 'react-native';
import { placeKey, standInWords } from '../../../core/place.js';
import { usePlace } from '../../context/BrowsingContext';
import { useTheme } from '../../context/ThemeContext';
import { useRecents } from '../../hooks/search/useRecents';
import { ArrowUpLeftIcon, ClockIcon, XIcon } from '../../styles/icons';
import { QuestionChip } from '../history/QuestionChip';
import { SavedFigure } from '../history/SavedFigure';
import { Appear } from '../shared/Appear';
import { Text } from '../shared/Text';
import { PlaceRow } from './PlaceRow';
import { SearchStarters } from './SearchStarters';
import { SearchStatus } from './SearchStatus';

/** What goes with the field: ways to start, then recents, then suggestions. */
export function SearchList({ box }) {
  const { colors } = useTheme();
  const place = usePlace();
  const { remove } = useRecents();
  const { typed } = box.search;

  return (
    <View>
      {/* Keyed, so that a slow location fix cannot replace a place chosen meanwhile. */}
      {!typed && <SearchStarters key={place && placeKey(place)} box={box} />}
      <QuestionChip style={styles.question} />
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
              box={box}
              onRemove={remove}
            />
          </Appear>
        );
      })}
    </View>
  );
}

const StandInLine = ({ place, children }) =>
  place.standIn && (
    <Text kind="caption" tone="caution">
      {place.address && `In place of ${place.address}. `}
      {children ?? `${standInWords(place).title}.`}
    </Text>
  );

function RecentRow({ place, onRemove, ...props }) {
  const label = `Remove ${place.address ?? place.label}`;
  const action = { icon: XIcon, label, onPress: () => onRemove(place) };
  return (
    <PlaceRow place={place} icon={ClockIcon} action={action} {...props}>
      <StandInLine place={place} />
      <SavedFigure place={place} />
    </PlaceRow>
  );
}

function ResultRow({ place, box, ...props }) {
  // A stand-in's label would put a town where the user typed a house.
  const action = !place.standIn && {
    icon: ArrowUpLeftIcon,
    label: `Put ${place.label} in the field`,
    onPress: () => box.fill(place.label),
  };
  return (
    <PlaceRow place={place} action={action} {...props}>
      <StandInLine place={place}>
        {place.pending ? 'Still looking for the house…' : null}
      </StandInLine>
    </PlaceRow>
  );
}

const styles = StyleSheet.create({
  question: { margin: 4 },
  divider: { height: StyleSheet.hairlineWidth, marginLeft: 56, marginRight: 8 },
});
