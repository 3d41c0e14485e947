// All that needs Gesture Handler and Reanimated in a browser, where it is a later script. Nothing
// in it runs until it is drawn.
export { ShownSheet } from './ShownSheet';
export { Swipeable } from './Swipeable';
