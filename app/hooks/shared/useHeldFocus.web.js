import { useEffect, useRef } from 'react';

/** A `ref` whose view takes the keyboard's focus while it is mounted, and then gives it back. */
export function useHeldFocus() {
  const ref = useRef(null);
  useEffect(() => {
    const before = document.activeElement;
    ref.current.setAttribute('tabindex', -1);
    ref.current.focus({ preventScroll: true });
    return () => before?.focus({ preventScroll: true });
  }, []);
  return ref;
}
