import { useEffect, useEffectEvent, useState } from 'react';

// The table starts below the first screenful, so few rows are needed at once.
const FIRST_ITEMS = 4;
const ITEMS_A_SCREEN = 8;
const RETRY_MS = 30;

/** Props that make a SectionList open on the row of `stormDay`, or at its top if there is none. */
export function useStartingRow(list, sections, stormDay) {
  const [attempt, setAttempt] = useState(0);
  const rowIndexIn = ({ data }) => data.findIndex((row) => row.stormDay === stormDay);
  const sectionIndex = sections.findIndex((section) => rowIndexIn(section) >= 0);

  const reveal = useEffectEvent(() => {
    if (sectionIndex < 0) return;
    // A section's header is its item 0.
    const itemIndex = rowIndexIn(sections[sectionIndex]) + 1;
    list.current.scrollToLocation({ sectionIndex, itemIndex, viewPosition: 0.5, animated: false });
  });
  useEffect(() => {
    const timer = setTimeout(() => reveal(), RETRY_MS);
    return () => clearTimeout(timer);
  }, [attempt]);

  // The list can only scroll to a row that it has drawn and measured. Headers and footers count.
  const drawn = sections.slice(0, sectionIndex + 1);
  const [initialNumToRender] = useState(
    drawn.reduce(
      (count, { data }) => count + data.length + 2,
      sectionIndex < 0 ? FIRST_ITEMS : ITEMS_A_SCREEN,
    ),
  );
  return { initialNumToRender, onScrollToIndexFailed: () => setAttempt(attempt + 1) };
}
