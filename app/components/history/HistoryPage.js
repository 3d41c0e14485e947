import { useDeferredValue, useMemo, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { evidenceOf } from '../../../core/history/evidence.js';
import { useQuestion, useSend } from '../../context/BrowsingContext';
import { useTheme } from '../../context/ThemeContext';
import { useThisHour } from '../../context/useClock';
import { useOpenDay } from '../../hooks/history/useOpenDay';
import { useStartRow } from '../../hooks/history/useStartRow';
import { PAGE_PADDING } from '../../styles/metrics';
import { DayRows } from './DayRows';
import { HistoryNotices, SavedMark } from './HistoryNotices';
import { LastQuestionOffer } from './LastQuestionOffer';
import { NoHistory } from './NoHistory';
import { QuestionField } from './QuestionField';

const ROOM_ABOVE_START = 260;

/**
 * A history as one scrolling page, which opens on the day that the user is back from. `parts` are
 * what differs by the visit's list, from the top: `Line`, `Overview`, `Lead`, `Headings`, a `Row`
 * for each of `daysOf(evidence)`, and `Foot`. `area` is the AreaStorms, if the history is theirs.
 */
export function HistoryPage({ parts, place, visit, history, area, status, refresh, bottomInset }) {
  const { colors } = useTheme();
  const send = useSend();
  const question = useQuestion();
  const now = useThisHour();
  const opener = useOpenDay(place, area?.bounds);
  const { scroller, onStartLayout } = useStartRow(ROOM_ABOVE_START);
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
  const { Line, Overview, Lead, Headings, Row, Foot, daysOf } = parts;
  const subject = { place, history, area };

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
        <View>
          <Line {...subject} evidence={evidence} />
          <QuestionField question={question} zone={history?.zone} onAsk={ask}>
            {history && status.isAwaited && <SavedMark history={history} />}
          </QuestionField>
          <LastQuestionOffer />
        </View>
        <HistoryNotices history={history} status={status} retry={refresh} />
        {evidence ? (
          <Overview
            {...subject}
            evidence={evidence}
            now={now}
            opener={opener}
            refresh={!status.hasFailed && !status.loading && refresh}
            onAsk={ask}
          />
        ) : (
          <NoHistory status={status} retry={refresh} />
        )}
        {isListed && <Lead {...subject} evidence={listed} list={visit.list} onAsk={ask} />}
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
            <Foot {...subject} hasRows={daysOf(listed).length > 0} />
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
