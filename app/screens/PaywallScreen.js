import { useEffect, useEffectEvent, useState } from 'react';
import { LookupOffer } from '../components/paywall/LookupOffer';
import { Offers } from '../components/paywall/Offers';
import { ProFeatures } from '../components/paywall/ProFeatures';
import { IconButton } from '../components/shared/IconButton';
import { Page } from '../components/shared/Page';
import { Text } from '../components/shared/Text';
import { NO_LOOKUPS, usePlan } from '../context/PlanContext';
import { XIcon } from '../styles/icons';

export function PaywallScreen({ navigation, route }) {
  const { isPro, entitlement, resumeBlockedAction } = usePlan();
  const { reason } = route.params;

  function goOn() {
    navigation.goBack();
    resumeBlockedAction();
  }

  // Also when a purchase begun on an earlier Paywall lands, as these offers are then out of date.
  const [offeredOn] = useState(entitlement);
  const isGranted = isPro && entitlement.expiresAt !== offeredOn.expiresAt;
  const onGranted = useEffectEvent(goOn);
  useEffect(() => void (isGranted && onGranted()), [isGranted]);

  return (
    <Page
      title="Go Pro"
      action={<IconButton icon={XIcon} label="Close" onPress={() => navigation.goBack()} />}
    >
      {reason === NO_LOOKUPS ? <LookupOffer onUse={goOn} /> : <Text kind="row">{reason}</Text>}
      <ProFeatures />
      <Offers />
    </Page>
  );
}
