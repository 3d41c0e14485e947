import { ActiveWarnings } from '../components/alerts/ActiveWarnings';
import { Button } from '../components/shared/Button';
import { Page } from '../components/shared/Page';
import { useFreshAlerts } from '../hooks/alerts/useFreshAlerts';

export function WarningsScreen({ navigation }) {
  const refresh = useFreshAlerts();
  return (
    <Page title="Active Warnings" onBack={navigation.goBack} onRefresh={refresh}>
      <ActiveWarnings />
      <Button
        title="Alert Areas"
        look="secondary"
        onPress={() => navigation.navigate('AlertAreas')}
      />
    </Page>
  );
}
