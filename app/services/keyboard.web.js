// A browser makes room for its own keyboard. There the library does nothing, and brings Reanimated.
import { View } from 'react-native';

export const KeyboardAvoidingView = View;
export const KeyboardStickyView = View;
export const KeyboardProvider = ({ children }) => children;
export const useKeyboardState = (select) => select({ isVisible: false, height: 0 });
