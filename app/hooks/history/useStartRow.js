import { useEffect, useRef, useState } from 'react';

// A phone scrolls only as far as the content that it has already mounted.
const MOUNT_MS = 30;

/** The ScrollView that has the ref `scroller` is brought once to the row that has `onStartLayout`. */
export function useStartRow(roomAbove) {
  const scroller = useRef(null);
  const [startY, setStartY] = useState(null);
  useEffect(() => {
    if (startY === null) return undefined;
    const reveal = () => scroller.current.scrollTo({ y: startY - roomAbove, animated: false });
    const timer = setTimeout(reveal, MOUNT_MS);
    return () => clearTimeout(timer);
  }, [startY, roomAbove]);
  return {
    scroller,
    onStartLayout: ({ nativeEvent: { layout } }) => setStartY((y) => y ?? layout.y),
  };
}
