import { Offers } from '../components/paywall/Offers';
import { ProFeatures } from '../components/paywall/ProFeatures';
import { IconButton } from '../components/shared/IconButton';
import { Page } from '../components/shared/Page';
import { Text } from '../components/shared/Text';
import { usePlan } from '../context/PlanContext';
import { XIcon } from '../styles/icons';

export function PaywallScreen({ navigation, route }) {
  const { resumeBlockedAction } = usePlan();

  function goOn() {
    navigation.goBack();
    resumeBlockedAction();
  }

  return (
    <Page
      title="Go Pro"
      action={<IconButton icon={XIcon} label="Close" onPress={() => navigation.goBack()} />}
    >
      <Text kind="row">{route.params.reason}</Text>
      <ProFeatures />
      <Offers onPro={goOn} />
    </Page>
  );
}
