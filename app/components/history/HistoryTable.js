import { startTransition, useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { HistoryRow } from './HistoryRow';
import { YearHeader } from './TableHeadings';

const ROWS_A_STEP = 4;
const ROWS_A_SCREEN = 8;
const ROOM_ABOVE_START = 160;
// A phone scrolls only as far as the content that it has already mounted.
const MOUNT_MS = 30;

/** Counts from `first` to `total` in steps that touches and scrolling can interrupt. */
function useGrowingCount(first, total) {
  const [count, setCount] = useState(first);
  useEffect(() => {
    if (count !== total) startTransition(() => setCount(Math.min(count + ROWS_A_STEP, total)));
  }, [count, total]);
  return count;
}

/**
 * `rows` under their sticky years, between `header` and `footer`, opening on the day that the user
 * is back from. Rows are added a few at a time and then stay: a virtualized list would draw them
 * again and again while scrolling, and a history has too few to need one.
 */
export function HistoryTable({ ref, rows, years, day, header, footer, isWaiting, ...props }) {
  const start = rows.findIndex((row) => row.stormDay === day.returnedFrom);
  const first = start < 0 ? ROWS_A_STEP : start + ROWS_A_SCREEN;
  const count = useGrowingCount(first, isWaiting ? first : rows.length);
  const drawn = new Set(isWaiting ? [] : rows.slice(0, count));

  const [startY, setStartY] = useState(null);
  const noteStart = ({ nativeEvent: { layout } }) => setStartY((y) => y ?? layout.y);
  useEffect(() => {
    if (startY === null) return undefined;
    const reveal = () => ref.current.scrollTo({ y: startY - ROOM_ABOVE_START, animated: false });
    const timer = setTimeout(reveal, MOUNT_MS);
    return () => clearTimeout(timer);
  }, [startY, ref]);

  function lineOf(row) {
    const key = row.stormDay;
    const line = <HistoryRow key={key} row={row} locked={day.isLocked(row)} onOpen={day.open} />;
    if (key !== day.returnedFrom) return line;
    return (
      <View key={key} onLayout={noteStart}>
        {line}
      </View>
    );
  }

  const lines = [...years].reverse().flatMap(({ year, hasGap, rows: ofYear }) => {
    const shown = ofYear.filter((row) => drawn.has(row)).map(lineOf);
    return shown.length > 0
      ? [<YearHeader key={year} year={year} hasGap={hasGap} />, ...shown]
      : [];
  });
  // The header is child 0.
  const sticky = lines.flatMap(({ type }, index) => (type === YearHeader ? [index + 1] : []));

  return (
    <ScrollView ref={ref} stickyHeaderIndices={sticky} {...props}>
      <View>{header}</View>
      {lines}
      {!isWaiting && count >= rows.length && footer}
    </ScrollView>
  );
}
