import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { streetDayWords } from '../../../../core/area/streetWords.js';
import { useTheme } from '../../../context/ThemeContext';
import { useLayout } from '../../../context/useLayout';
import { useUnits } from '../../../context/useSettings';
import { useBackToHistory } from '../../../hooks/history/useBackToHistory';
import { useOpenHistory } from '../../../hooks/history/useOpenHistory';
import { useSaveArea } from '../../../hooks/history/useSavedHistory';
import { useStreetPin } from '../../../hooks/map/useStreetPin';
import { ChevronDownIcon, ChevronLeftIcon } from '../../../styles/icons';
import { FLOATING_SHADOW, PAGE_PADDING, RADIUS } from '../../../styles/metrics';
import { IconButton } from '../../shared/IconButton';
import { Notice, retryAction } from '../../shared/Notice';
import { Skeleton } from '../../shared/Skeleton';
import { Heading, Text } from '../../shared/Text';
import { ShareStreets } from './ShareStreets';
import { StreetRows } from './StreetRows';

/** Of the window's height, which leaves the swath the larger part. */
const USUAL_SHARE = 0.36;

const Note = ({ children }) => (
  <Text kind="caption" tone="muted" style={styles.note}>
    {children}
  </Text>
);

/** Takes the search bar's place while the map shows one day of an area. It takes `useStreetDay`'s result. */
export function StreetsCard({ place, visit, query, hasFailed, day }) {
  const { colors } = useTheme();
  const { height } = useLayout();
  const units = useUnits();
  const goBack = useBackToHistory();
  const { goToStreet } = useStreetPin();
  const { open } = useOpenHistory(place);
  const [isTall, setTall] = useState(false);
  useSaveArea(place, 'day', !day?.pending && !day?.isSaved && day);

  const words = day && streetDayWords(day, units);
  const hasStreets = day?.streetCount > 0;
  const retry = visit.cost === 'savedCopy' ? { title: 'Retry', onPress: open } : retryAction(query);
  const isAwaited = !day && !hasFailed;
  const size = !isTall && { [isAwaited ? 'height' : 'maxHeight']: height * USUAL_SHARE };
  return (
    <View
      role="region"
      aria-label="Streets"
      style={[styles.card, size, { backgroundColor: colors.raised }]}
    >
      <View style={styles.top}>
        <IconButton icon={ChevronLeftIcon} label="Back to hail history" onPress={goBack} />
        <View aria-live="polite" style={styles.name}>
          <Heading kind="body" bold>
            {words?.title ?? 'Streets'}
          </Heading>
          <Text kind="caption" tone="muted" numberOfLines={1}>
            {day?.label ?? place.label}
          </Text>
        </View>
        {hasStreets && <ShareStreets day={day} />}
        {hasStreets && (
          <IconButton
            icon={ChevronDownIcon}
            label={isTall ? 'Show more map' : 'Show more streets'}
            tone="muted"
            onPress={() => setTall(!isTall)}
            style={!isTall && styles.upward}
          />
        )}
      </View>
      {isAwaited && (
        <View style={styles.notice}>
          <Skeleton heights={[40, 40, 40]} label="Loading the streets" />
        </View>
      )}
      {!day && hasFailed && (
        <Notice caution action={retry} style={styles.notice}>
          {query.error?.message ?? "Couldn't reach the server."} The streets of this day are
          unknown.
        </Notice>
      )}
      {day && (
        <StreetRows
          key={day.stormDay}
          day={day}
          lastStreet={visit.street?.stormDay === day.stormDay ? visit.street : null}
          foot={words.note && <Note>{words.note}</Note>}
          onChoose={(street) => goToStreet(day, street)}
        >
          {words.cautions.length > 0 && (
            <Notice
              caution
              action={(day.isSaved || day.unchecked) && !day.pending && retry}
              style={styles.notice}
            >
              {words.cautions.join(' ')}
            </Notice>
          )}
          <Note>
            {words.reports}.{hasStreets && " Below, radar's largest estimate on each street."}
          </Note>
        </StreetRows>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...FLOATING_SHADOW, flexShrink: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  top: { flexDirection: 'row', alignItems: 'center', padding: 4 },
  name: { flex: 1 },
  upward: { transform: [{ rotate: '180deg' }] },
  notice: { marginHorizontal: 10, marginBottom: 10 },
  note: { paddingHorizontal: PAGE_PADDING, paddingBottom: 10 },
});
