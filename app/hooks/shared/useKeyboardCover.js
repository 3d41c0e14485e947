import { Platform } from 'react-native';
import { useKeyboardState } from '../../services/keyboard';

/**
 * How much of a scrolling page's foot the keyboard hides. iOS makes that room itself, for
 * `automaticallyAdjustKeyboardInsets`. Android ignores that, and does not shrink the window.
 */
export const useKeyboardCover = () =>
  useKeyboardState(({ isVisible, height }) =>
    isVisible && Platform.OS === 'android' ? height : 0,
  );
