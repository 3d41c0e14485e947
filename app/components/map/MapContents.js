import { useIsDoing, usePlace } from '../../context/BrowsingContext';
import { useTheme } from '../../context/ThemeContext';
import { useHistoryDay } from '../../hooks/history/useHistoryDay';
import { useDeviceLocation } from '../../hooks/shared/useDeviceLocation';
import { WeatherOverlays } from '../layers/WeatherOverlays';
import { DayMarkers } from './pins/DayMarkers';
import { Disc } from './pins/Disc';
import { PlacePin } from './pins/PlacePin';
import { ReportMarkers } from './pins/ReportMarkers';
import { Rings } from './pins/Rings';
import { StatesOutline } from './pins/StatesOutline';

/** Closer in, the outlines are too coarse to lie on the borders. */
const OUTLINE_MAX_ZOOM = 9;

/** Everything that is drawn on the Map tab's canvas. */
export function MapContents({ pins, states, zoom }) {
  const { colors } = useTheme();
  const place = usePlace();
  const isMoving = useIsDoing('moving');
  const historyDay = useHistoryDay();
  const { position } = useDeviceLocation();
  return (
    <>
      <WeatherOverlays />
      {states && zoom < OUTLINE_MAX_ZOOM && <StatesOutline states={states} />}
      {historyDay && <Rings {...historyDay} />}
      {position && (
        <Disc
          point={position}
          label="Your location"
          size={16}
          fill={colors.text}
          edge={colors.page}
          edgeWidth={3}
        />
      )}
      {historyDay ? <DayMarkers pins={pins} /> : !isMoving && <ReportMarkers pins={pins} />}
      {place && !isMoving && <PlacePin place={place} isSmall={Boolean(historyDay)} />}
      {isMoving && (
        <Disc
          point={place}
          label="Where the pin is now"
          size={12}
          fill={colors.muted}
          edge={colors.page}
          edgeWidth={2}
        />
      )}
    </>
  );
}
