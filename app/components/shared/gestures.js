export { BottomSheetTextInput as SheetInput } from '@gorhom/bottom-sheet';
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
export { ShownSheet, Swipeable } from './gestureParts';
