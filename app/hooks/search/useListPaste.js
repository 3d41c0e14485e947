import { Platform } from 'react-native';
import { isList } from '../../../core/lists/pastedText.js';

/** A one-line field on iOS turns pasted line breaks into spaces. Android's keeps them. */
const KEEPS_LINES = Platform.OS === 'ios' && { multiline: true, numberOfLines: 2 };

/** The props of a field that hands a pasted list to `onList`, and any other text to `onChangeText`. */
export const useListPaste = (input, { onList, onChangeText }) => ({
  ...KEEPS_LINES,
  onChangeText: (text) => (isList(text) ? onList(text) : onChangeText(text)),
});
