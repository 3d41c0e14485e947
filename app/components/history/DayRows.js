import { startTransition, useEffect, useState } from 'react';

const ROWS_A_STEP = 6;
const ROWS_A_SCREEN = 12;

/** Counts from `first` to `total` in steps that touches and scrolling can interrupt. */
function useGrowingCount(first, total) {
  const [count, setCount] = useState(first);
  useEffect(() => {
    if (count < total) startTransition(() => setCount(count + ROWS_A_STEP));
  }, [count, total]);
  return count;
}

/**
 * A `Row` for each of `days`, and then the children. Rows are added a few at a time and then stay:
 * a virtualized list would draw them again and again while scrolling, and a history has too few to
 * need one. `onStartLayout` is for the row of `startDay`, which is among the first. `opener`
 * is from useOpenDay.
 */
export function DayRows({ Row, days, place, zone, startDay, onStartLayout, opener, children }) {
  const start = days.findIndex(({ stormDay }) => stormDay === startDay);
  const count = useGrowingCount(start < 0 ? ROWS_A_STEP : start + ROWS_A_SCREEN, days.length);
  return (
    <>
      {days.slice(0, count).map((day) => (
        <Row
          key={day.stormDay}
          day={day}
          place={place}
          zone={zone}
          isLocked={opener.isLocked(day.stormDay)}
          onOpen={opener.open}
          onLayout={day.stormDay === startDay ? onStartLayout : undefined}
        />
      ))}
      {count >= days.length && children}
    </>
  );
}
