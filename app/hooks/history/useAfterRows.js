import { useDeferredValue, useEffect, useRef } from 'react';

/** Keeps `work` from delaying the frame that is being drawn. */
export const afterPaint = (work) => void requestAnimationFrame(() => setTimeout(work));

/** Does each new `work` once: when what was deferred has been drawn, or on leaving before that. */
export function useAfterRows(work) {
  const isDrawn = useDeferredValue(work) === work;
  const done = useRef(null);
  useEffect(() => {
    function run() {
      if (done.current !== work) afterPaint(work);
      done.current = work;
    }
    return isDrawn ? run() : run;
  }, [isDrawn, work]);
}
