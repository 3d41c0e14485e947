import { useEffect, useEffectEvent } from 'react';
import { isList } from '../../../core/lists/pastedText.js';

/** A browser's field turns pasted line breaks into spaces, so a list is caught on its way in. */
export function useListPaste(input, { onList, onChangeText }) {
  const onPaste = useEffectEvent((event) => {
    const text = event.clipboardData.getData('text/plain');
    if (!isList(text)) return;
    event.preventDefault();
    onList(text);
  });
  useEffect(() => {
    const field = input.current;
    field.addEventListener('paste', onPaste);
    return () => field.removeEventListener('paste', onPaste);
  }, [input]);
  return { onChangeText };
}
