import Svg, { Circle, Path } from 'react-native-svg';
import { useIsDoing, useSend } from '../../../context/BrowsingContext';
import { useTheme } from '../../../context/ThemeContext';
import { useOpenHistory } from '../../../hooks/history/useOpenHistory';
import { MapMarker } from '../../canvas/overlays';

const SIZE = 44;
const DROP = 'M22 43C17 34 8 27 8 16a14 14 0 0 1 28 0c0 11-9 18-14 27Z';
const HEAD = 'M13 16a9 9 0 0 1 18 0a9 9 0 0 1-18 0Z';
const HEAD_Y = 16;

/**
 * The searched place. It is no blue, so that it is never taken for a report. Among a day's reports
 * it `isSmall`: only its head, on the spot and under them.
 */
export function PlacePin({ place, isSmall }) {
  const { colors, isDark } = useTheme();
  const send = useSend();
  const { open } = useOpenHistory(place);
  // Only the card says what opening costs. Without it, a tap goes back to the visit or to the card.
  const hasCard = useIsDoing('resting');
  return (
    <MapMarker
      key={`${isDark} ${isSmall}`}
      point={place}
      width={SIZE}
      anchorY={isSmall ? HEAD_Y : SIZE}
      zIndex={isSmall ? 1 : 30}
      label={`Pin at ${place.label}`}
      onPress={() => (hasCard ? open() : send('pinTapped'))}
    >
      <Svg width={SIZE} height={SIZE}>
        <Path
          d={isSmall ? HEAD : DROP}
          fill={isDark ? colors.accent : colors.text}
          stroke={colors.page}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={22} cy={HEAD_Y} r={isSmall ? 3 : 5} fill={colors.page} />
      </Svg>
    </MapMarker>
  );
}
