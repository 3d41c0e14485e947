import { useRef, useState } from 'react';
import { RefreshControl, SectionList, StyleSheet, View } from 'react-native';
import { findDate } from '../../../core/history/findDate.js';
import { yearsOf } from '../../../core/history/summary.js';
import { readTypedDate } from '../../../core/history/typedDate.js';
import { DASH_LINE } from '../../../core/history/words.js';
import { isDayFree } from '../../../core/plan.js';
import { countOf } from '../../../core/units.js';
import { useVisit } from '../../context/HistoryContext';
import { usePlan } from '../../context/PlanContext';
import { useTheme } from '../../context/ThemeContext';
import { useNow, useToday } from '../../hooks/useClock';
import { useHistoryDay } from '../../hooks/useHistoryDay';
import { useUnits } from '../../hooks/useSettings';
import { PAGE_PADDING } from '../../styles/metrics';
import { Button } from '../shared/Button';
import { Text } from '../shared/Text';
import { Tip } from '../shared/Tip';
import { CoverageNotes } from './CoverageNotes';
import { DateFinder } from './DateFinder';
import { HistoryOverview } from './HistoryOverview';
import { HistoryRow } from './HistoryRow';
import { YearHeader } from './YearHeader';

const ADDRESS_HEIGHT = 44;

const sectionsOf = (years, shownRows) =>
  years
    .map(({ year, hasGap, rows }) => ({
      key: String(year),
      hasGap,
      data: rows.filter((row) => shownRows.includes(row)),
    }))
    .filter(({ data }) => data.length > 0)
    .reverse();

/** A history as one scrolling list. A date that has rows narrows the table to them. */
export function HistoryList({ lookup, dateField, bottomInset, onPastAddress }) {
  const { history, stormDay, refresh } = lookup;
  const { visit, changeVisit } = useVisit();
  const { colors } = useTheme();
  const { isPro } = usePlan();
  const today = useToday();
  const now = useNow();
  const units = useUnits();
  const list = useRef(null);
  const finderY = useRef(0);
  const [isPulled, setPulled] = useState(false);

  const { date, fault } = readTypedDate(visit.dateText);
  const found = date && findDate(history, date, now);
  const rows = found?.rows.length > 0 ? found.rows : history.rows;
  const years = yearsOf(history, stormDay);
  const sections = sectionsOf(years, rows);

  const scrollTo = (y, animated) => list.current.getScrollResponder().scrollTo({ y, animated });
  const { openDay, noteScroll, rowsAtFirst, restoreScroll } = useHistoryDay(
    history,
    rows,
    scrollTo,
  );
  const setDateText = (dateText) => changeVisit({ dateText });

  function scrolled({ nativeEvent: { contentOffset } }) {
    noteScroll(contentOffset.y);
    onPastAddress(contentOffset.y > ADDRESS_HEIGHT);
  }

  function pull() {
    setPulled(true);
    refresh().finally(() => setPulled(false));
  }

  const header = (
    <View style={styles.around}>
      <HistoryOverview place={visit.place} lookup={lookup} years={years} askedDate={date} />
      <View
        style={styles.finder}
        onLayout={(event) => (finderY.current = event.nativeEvent.layout.y)}
      >
        <DateFinder
          ref={dateField}
          text={visit.dateText}
          found={found}
          fault={fault}
          onChange={setDateText}
          onFocus={() => scrollTo(finderY.current - 8, true)}
        />
        {rows.length > 0 && (
          <>
            <Tip name="historyDay" />
            <Text kind="caption" tone="muted">
              Largest size each day, in {units === 'metric' ? 'millimeters' : 'inches'}. {DASH_LINE}
            </Text>
          </>
        )}
      </View>
    </View>
  );

  const footer = (
    <View style={[styles.around, { paddingBottom: bottomInset + 32 }]}>
      {rows.length < history.rows.length && (
        <Button
          title={`Show all ${countOf(history.rows.length, 'storm day')}`}
          look="secondary"
          onPress={() => setDateText('')}
        />
      )}
      <CoverageNotes place={visit.place} history={history} />
    </View>
  );

  return (
    <SectionList
      ref={list}
      sections={sections}
      keyExtractor={(row) => row.stormDay}
      renderSectionHeader={({ section }) => (
        <YearHeader year={section.key} hasGap={section.hasGap} />
      )}
      renderItem={({ item }) => (
        <HistoryRow
          row={item}
          locked={!isPro && !isDayFree(item.stormDay, today)}
          onOpen={openDay}
        />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      // The list counts each year's header and footer as items.
      initialNumToRender={
        rowsAtFirst + 2 * sections.filter(({ data }) => rows.indexOf(data[0]) < rowsAtFirst).length
      }
      stickySectionHeadersEnabled
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      scrollEventThrottle={32}
      onScroll={scrolled}
      onContentSizeChange={restoreScroll}
      refreshControl={
        <RefreshControl refreshing={isPulled} onRefresh={pull} tintColor={colors.accent} />
      }
    />
  );
}

const styles = StyleSheet.create({
  around: { gap: 24, paddingHorizontal: PAGE_PADDING, paddingVertical: 12 },
  finder: { gap: 8 },
});
