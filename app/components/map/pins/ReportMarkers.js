import { pinLabel } from '../../../../core/map/reportPins.js';
import { fanRadius } from '../../../../core/map/taps.js';
import { useTheme } from '../../../context/ThemeContext';
import { useUnits } from '../../../context/useSettings';
import { ClusterMarker } from './ClusterMarker';
import { Disc } from './Disc';
import { PinMarker } from './PinMarker';

/** Draws what `useReportPins` gives. */
export function ReportMarkers({ pins: { drawn, fan, ageOf, press } }) {
  const { colors } = useTheme();
  const units = useUnits();
  return (
    <>
      {fan && (
        <>
          <Disc
            point={fan.center}
            size={2 * fanRadius(fan.stack.length)}
            fill={`${colors.raised}E6`}
            edge={colors.divider}
            zIndex={10}
          />
          <Disc point={fan.center} size={8} fill={colors.muted} edge={colors.muted} zIndex={11} />
        </>
      )}
      {drawn.map((pin) =>
        pin.count > 1 ? (
          <ClusterMarker
            key={pin.key}
            cluster={pin}
            age={ageOf(pin.report)}
            onPress={() => press(pin)}
          />
        ) : (
          <PinMarker
            key={pin.key}
            point={pin}
            report={pin.report}
            age={ageOf(pin.report)}
            label={pinLabel(pin.report, units)}
            zIndex={pin.isFanned ? 12 : 2}
            onPress={() => press(pin)}
          />
        ),
      )}
    </>
  );
}
