export { KeptScreen } from '../screens/KeptScreen';
export { ListLineScreen } from '../screens/ListLineScreen';
export { ListReviewScreen } from '../screens/ListReviewScreen';
