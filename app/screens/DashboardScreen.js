import { useQueryClient } from '@tanstack/react-query';
import { AlertsTile } from '../components/alerts/AlertsTile';
import { Forecast } from '../components/dashboard/Forecast';
import { LatestStorms } from '../components/dashboard/LatestStorms';
import { RadarPreview } from '../components/dashboard/RadarPreview';
import { RiskGauge } from '../components/dashboard/RiskGauge';
import { RoofPitchButton } from '../components/dashboard/RoofPitchButton';
import { Page } from '../components/shared/Page';
import { useWeatherSpot } from '../hooks/useWeatherSpot';

export function DashboardScreen() {
  const queryClient = useQueryClient();
  const spot = useWeatherSpot();
  return (
    <Page title="Dashboard" onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
      <RiskGauge spot={spot} />
      <AlertsTile />
      {spot && <Forecast spot={spot} />}
      <LatestStorms />
      <RadarPreview spot={spot} />
      <RoofPitchButton />
    </Page>
  );
}
