import { mapColorsFor } from '../../styles/mapColors';

const paint = (featureType, elementType, color) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});
const hide = (featureType) => ({ featureType, stylers: [{ visibility: 'off' }] });

/** Our colors for Google's standard map, without the shops and stations that compete with pins. */
export function googleStyle(isDark) {
  const { land, water, road, county, state, label } = mapColorsFor(isDark);
  return [
    paint('all', 'labels.text.fill', label),
    paint('all', 'labels.text.stroke', land),
    paint('landscape', 'geometry.fill', land),
    paint('landscape', 'geometry.stroke', state),
    paint('administrative', 'geometry.stroke', state),
    paint('road', 'geometry.fill', road),
    paint('road', 'geometry.stroke', county),
    paint('water', 'geometry', water),
    hide('poi'),
    hide('transit'),
  ];
}
