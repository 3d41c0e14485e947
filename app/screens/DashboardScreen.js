import { useQueryClient } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { AlertsTile } from '../components/alerts/AlertsTile';
import { AddressNews } from '../components/dashboard/AddressNews';
import { Forecast } from '../components/dashboard/Forecast';
import { LatestStorms } from '../components/dashboard/LatestStorms';
import { RadarPreview } from '../components/dashboard/RadarPreview';
import { RiskGauge } from '../components/dashboard/RiskGauge';
import { RoofPitchButton } from '../components/dashboard/RoofPitchButton';
import { Page } from '../components/shared/Page';
import { Tip } from '../components/shared/Tip';
import { useWeatherSpot } from '../hooks/dashboard/useWeatherSpot';

export function DashboardScreen() {
  const queryClient = useQueryClient();
  const spot = useWeatherSpot();
  return (
    <Page title="Dashboard" onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
      {/* A browser has no pull to refresh. */}
      {Platform.OS !== 'web' && <Tip name="pullToRefresh" />}
      <RiskGauge spot={spot} />
      <AddressNews />
      <AlertsTile />
      {spot && <Forecast spot={spot} />}
      <LatestStorms />
      <RadarPreview spot={spot} />
      <RoofPitchButton />
    </Page>
  );
}
