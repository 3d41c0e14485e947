import { useEffect } from 'react';

/** Gives the Escape key to `onBack`, unless that is null. */
export function useBackKey(onBack) {
  useEffect(() => {
    if (!onBack) return undefined;
    const onKey = (event) => event.key === 'Escape' && onBack();
    // Caught on its way down, since a text field stops keys on their way up.
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, [onBack]);
}
