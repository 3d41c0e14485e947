import { Platform } from 'react-native';
import { openLink } from '../openLink';

// Each address opens its maps app where that is installed, and a page where it is not.
const GOOGLE = 'https://www.google.com/maps';
const APPLE = 'https://maps.apple.com';

const coordinates = ({ lat, lon }) => `${lat.toFixed(5)}%2C${lon.toFixed(5)}`;

export const openStreetView = (point) =>
  openLink(`${GOOGLE}/@?api=1&map_action=pano&viewpoint=${coordinates(point)}`);

export const openDirections = (point) =>
  openLink(
    Platform.OS === 'ios'
      ? `${APPLE}/?daddr=${coordinates(point)}&dirflg=d`
      : `${GOOGLE}/dir/?api=1&destination=${coordinates(point)}&travelmode=driving`,
  );
