import { useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { evidenceOf } from '../../../core/history/evidence.js';
import { useQuestion, useSend } from '../../context/BrowsingContext';
import { useTheme } from '../../context/ThemeContext';
import { useThisHour } from '../../context/useClock';
import { useOpenDay } from '../../hooks/history/useOpenDay';
import { PAGE_PADDING } from '../../styles/metrics';
import { PlaceLinks } from '../shared/PlaceLinks';
import { Tip } from '../shared/Tip';
import { CoverageNotes } from './CoverageNotes';
import { DayRows } from './DayRows';
import { HailHeadings, HailRow } from './HailRow';
import { HistoryNotices, SavedMark } from './HistoryNotices';
import { HistoryOverview } from './HistoryOverview';
import { LastQuestionOffer } from './LastQuestionOffer';
import { ListChoice } from './ListChoice';
import { NoHistory } from './NoHistory';
import { PinLine } from './PinLine';
import { QuestionField } from './QuestionField';
import { WindHeadings, WindRow } from './WindRow';
import { YearChart } from './YearChart';

const LISTS = {
  hail: { Headings: HailHeadings, Row: HailRow, daysOf: (evidence) => evidence.hailDays },
  wind: { Headings: WindHeadings, Row: WindRow, daysOf: (evidence) => evidence.windDays },
};
const ROOM_ABOVE_START = 260;
// A phone scrolls only as far as the content that it has already mounted.
const MOUNT_MS = 30;

/** Returns an `onLayout` for the row to which `scroller` is brought once. */
function useStartRow(scroller) {
  const [startY, setStartY] = useState(null);
  useEffect(() => {
    if (startY === null) return undefined;
    const reveal = () =>
      scroller.current.scrollTo({ y: startY - ROOM_ABOVE_START, animated: false });
    const timer = setTimeout(reveal, MOUNT_MS);
    return () => clearTimeout(timer);
  }, [startY, scroller]);
  return ({ nativeEvent: { layout } }) => setStartY((y) => y ?? layout.y);
}

/** A history as one scrolling page, which opens on the day that the user is back from. */
export function HistoryList({ place, visit, history, status, refresh, tabs, bottomInset }) {
  const { colors } = useTheme();
  const send = useSend();
  const question = useQuestion();
  const now = useThisHour();
  const opener = useOpenDay(place);
  const scroller = useRef(null);
  const onStartLayout = useStartRow(scroller);
  const [startDay] = useState(visit.stormDay);
  const [isPulled, setPulled] = useState(false);

  const ask = (asked) => send('questionAsked', { question: asked });
  const evidence = useMemo(
    () => history && evidenceOf(history, question, now),
    [history, question, now],
  );
  // The answer is drawn alone, and the years and rows under it a moment later.
  const listed = useDeferredValue(evidence, startDay ? evidence : null);
  const isListed = Boolean(history && listed);
  const { Headings, Row, daysOf } = LISTS[visit.list];

  function pull() {
    setPulled(true);
    refresh.onPress().finally(() => setPulled(false));
  }

  return (
    <ScrollView
      ref={scroller}
      stickyHeaderIndices={[1]}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      refreshControl={
        <RefreshControl refreshing={isPulled} onRefresh={pull} tintColor={colors.accent} />
      }
    >
      <View style={styles.top}>
        {tabs}
        <View>
          <PinLine place={place} locality={history?.locality} />
          <QuestionField question={question} zone={history?.zone} onAsk={ask}>
            {history && status.isAwaited && <SavedMark history={history} />}
          </QuestionField>
          <LastQuestionOffer />
        </View>
        <HistoryNotices history={history} status={status} retry={refresh} />
        {evidence ? (
          <HistoryOverview
            place={place}
            history={history}
            evidence={evidence}
            now={now}
            opener={opener}
            refresh={!status.hasFailed && !status.loading && refresh}
            onAsk={ask}
          />
        ) : (
          <NoHistory status={status} retry={refresh} />
        )}
        {isListed && <ListChoice evidence={listed} list={visit.list} />}
        {isListed && listed.kind !== 'date' && visit.list === 'hail' && (
          <YearChart history={history} question={listed.question} onAsk={ask} />
        )}
      </View>
      <View>
        {isListed && daysOf(listed).length > 0 && (
          <View style={[styles.headings, { backgroundColor: colors.card }]}>
            <Headings />
          </View>
        )}
      </View>
      {isListed && (
        <DayRows
          key={`${visit.list} ${listed.question?.label}`}
          Row={Row}
          days={daysOf(listed)}
          place={place}
          zone={listed.zone}
          startDay={startDay}
          onStartLayout={onStartLayout}
          opener={opener}
        >
          <View style={[styles.foot, { paddingBottom: bottomInset + 32 }]}>
            {daysOf(listed).length > 0 && <Tip name="historyDay" />}
            <PlaceLinks point={place} />
            <CoverageNotes place={place} history={history} />
          </View>
        </DayRows>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  top: { gap: 10, paddingHorizontal: PAGE_PADDING, paddingBottom: 8 },
  headings: { paddingHorizontal: PAGE_PADDING, paddingVertical: 6 },
  foot: { gap: 20, padding: PAGE_PADDING },
});
