import { useDeferredValue, useRef, useState } from 'react';
import { Keyboard, RefreshControl, StyleSheet, View } from 'react-native';
import { findDate } from '../../../core/history/findDate.js';
import { yearsOf } from '../../../core/history/summary.js';
import { readTypedDate } from '../../../core/history/typedDate.js';
import { countOf } from '../../../core/units.js';
import { useVisit } from '../../context/HistoryContext';
import { useTheme } from '../../context/ThemeContext';
import { useNow } from '../../context/useClock';
import { useHistoryDay } from '../../hooks/history/useHistoryDay';
import { PAGE_PADDING } from '../../styles/metrics';
import { Button } from '../shared/Button';
import { CoverageNotes } from './CoverageNotes';
import { DateFinder } from './DateFinder';
import { HistoryOverview } from './HistoryOverview';
import { HistoryTable } from './HistoryTable';
import { TableKey } from './TableHeadings';
import { YearChart } from './YearChart';

const ADDRESS_HEIGHT = 44;

/** A history as one scrolling list. A date that has rows narrows the table to them. */
export function HistoryList({ lookup, dateField, bottomInset, onPastAddress }) {
  const { history, stormDay, refresh } = lookup;
  const { visit, changeVisit } = useVisit();
  const { colors } = useTheme();
  const now = useNow();
  const list = useRef(null);
  const overview = useRef(null);
  const [isPulled, setPulled] = useState(false);

  const { date, fault } = readTypedDate(visit.dateText);
  const found = date && findDate(history, date, now);
  const rows = found?.rows.length > 0 ? found.rows : history.rows;
  const years = yearsOf(history, stormDay);
  const day = useHistoryDay(history);
  // The first screenful is drawn alone, and what lies under it a moment later.
  const isWhole = useDeferredValue(true, Boolean(day.returnedFrom));

  const scrollTo = (y) => list.current.scrollTo({ y, animated: false });
  const setDateText = (dateText) => changeVisit({ dateText });

  function pull() {
    setPulled(true);
    refresh().finally(() => setPulled(false));
  }

  const header = (
    <>
      <View ref={overview} collapsable={false} style={styles.part}>
        <HistoryOverview place={visit.place} lookup={lookup} askedDate={date} />
        {isWhole && <YearChart years={years} />}
      </View>
      {isWhole && (
        <View style={[styles.part, styles.finder]}>
          <DateFinder
            ref={dateField}
            text={visit.dateText}
            found={found}
            fault={fault}
            onChange={setDateText}
            // At the top, the answer and its rows have room above the keyboard.
            onFocus={() => overview.current.measure((x, y, width, height) => scrollTo(height))}
          />
          {rows.length > 0 && <TableKey rows={rows} />}
        </View>
      )}
    </>
  );

  const footer = (
    <View style={[styles.part, { paddingBottom: bottomInset + 32 }]}>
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
    <HistoryTable
      ref={list}
      rows={rows}
      years={years}
      day={day}
      header={header}
      footer={footer}
      isWaiting={!isWhole}
      // Android keeps a field focused under a closed keyboard, and "Go to a date" would do nothing.
      onScrollBeginDrag={() => Keyboard.dismiss()}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      scrollEventThrottle={32}
      onScroll={(event) => onPastAddress(event.nativeEvent.contentOffset.y > ADDRESS_HEIGHT)}
      refreshControl={
        <RefreshControl refreshing={isPulled} onRefresh={pull} tintColor={colors.accent} />
      }
    />
  );
}

const styles = StyleSheet.create({
  part: { gap: 24, paddingHorizontal: PAGE_PADDING, paddingVertical: 12 },
  finder: { gap: 8 },
});
