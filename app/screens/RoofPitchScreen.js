import { PitchFigure } from '../components/pitch/PitchFigure';
import { Button } from '../components/shared/Button';
import { EmptyState } from '../components/shared/EmptyState';
import { Page } from '../components/shared/Page';
import { Skeleton } from '../components/shared/Skeleton';
import { Text } from '../components/shared/Text';
import { usePitch } from '../hooks/pitch/usePitch';
import { CircleAlertIcon, RotateCcwIcon } from '../styles/icons';

export function RoofPitchScreen({ navigation }) {
  const { reading, isHeld, hasNoSensor, reset } = usePitch();
  return (
    <Page title="Roof Pitch" onBack={navigation.goBack}>
      <Text tone="muted">
        Lay the phone flat on the roof or along a rafter. A camera bump or a thick case tilts it, so
        let that hang over an edge.
      </Text>
      {hasNoSensor && (
        <EmptyState
          icon={CircleAlertIcon}
          title="No motion sensor"
          action={{ title: 'Try again', onPress: reset }}
        >
          This device has no motion sensor, or has not allowed its use.
        </EmptyState>
      )}
      {!reading && !hasNoSensor && <Skeleton heights={[130, 130]} label="Waiting for the sensor" />}
      {reading && <PitchFigure reading={reading} />}
      {reading && <Button title="Reset" icon={RotateCcwIcon} disabled={!isHeld} onPress={reset} />}
    </Page>
  );
}
