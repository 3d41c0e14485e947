import { View } from 'react-native';

export default View;
export { View as Marker, View as UrlTile };
export const PROVIDER_GOOGLE = 'google';
