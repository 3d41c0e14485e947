import Svg, { Circle, Path } from 'react-native-svg';
import { useBrowsing, useSend } from '../../../context/BrowsingContext';
import { useTheme } from '../../../context/ThemeContext';
import { useOpenHistory } from '../../../hooks/history/useOpenHistory';
import { MapMarker } from '../../canvas/overlays';

const SIZE = 44;
const DROP = 'M22 43C17 34 8 27 8 16a14 14 0 0 1 28 0c0 11-9 18-14 27Z';

/** The searched place. It is no blue, so that it is never taken for a report. */
export function PlacePin({ place }) {
  const { colors, isDark } = useTheme();
  const send = useSend();
  const { open } = useOpenHistory(place);
  // Nothing on screen says what a lookup costs during a visit, so that visit goes on.
  const isVisiting = useBrowsing((state) => state.visit !== null);
  return (
    <MapMarker
      key={String(isDark)}
      point={place}
      width={SIZE}
      anchorY={SIZE}
      zIndex={30}
      label={`Pin at ${place.label}`}
      onPress={() => (isVisiting ? send('historyResumed') : open())}
    >
      <Svg width={SIZE} height={SIZE}>
        <Path
          d={DROP}
          fill={isDark ? colors.accent : colors.text}
          stroke={colors.page}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={22} cy={16} r={5} fill={colors.page} />
      </Svg>
    </MapMarker>
  );
}
