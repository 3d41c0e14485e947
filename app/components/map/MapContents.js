import { useMapView } from '../../context/MapViewContext';
import { usePlace } from '../../context/PlaceContext';
import { useTheme } from '../../context/ThemeContext';
import { useDeviceLocation } from '../../hooks/shared/useDeviceLocation';
import { WeatherOverlays } from '../layers/WeatherOverlays';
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
  const { place, isMoving } = usePlace();
  const { historyDay } = useMapView();
  const { position } = useDeviceLocation();
  return (
    <>
      <WeatherOverlays />
      {states && zoom < OUTLINE_MAX_ZOOM && <StatesOutline states={states} />}
      {historyDay && <Rings day={historyDay} />}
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
      {!isMoving && <ReportMarkers pins={pins} />}
      {place && !isMoving && <PlacePin place={place} />}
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
