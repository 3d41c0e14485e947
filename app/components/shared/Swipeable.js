// A file of its own, since Metro runs a default import at once, and a named one on first use.
export { default as Swipeable } from 'react-native-gesture-handler/ReanimatedSwipeable';
