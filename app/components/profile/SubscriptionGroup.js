import { ActivityIndicator } from 'react-native';
import { deviceDateOf, formatDate } from '../../../core/dates.js';
import { FREE_DAYS, FREE_LOOKUPS_A_DAY } from '../../../core/plan.js';
import { PLANS } from '../../../core/subscription.js';
import { usePlan } from '../../context/PlanContext';
import { useRestore } from '../../hooks/paywall/useRestore';
import { RotateCcwIcon, SparklesIcon } from '../../styles/icons';
import { Group } from '../shared/Group';
import { Row } from '../shared/Row';

function describePlan(isPro, { plan, trialEndsAt, expiresAt }) {
  if (!isPro) {
    return {
      title: 'Free plan',
      detail: `${FREE_LOOKUPS_A_DAY} lookups a day, and ${FREE_DAYS} days on the map. See Pro.`,
    };
  }
  const lastDay = formatDate(deviceDateOf(Date.parse(expiresAt)));
  return trialEndsAt
    ? { title: 'Pro trial', detail: `Ends ${lastDay}. Choose a plan.` }
    : { title: `Pro, ${PLANS[plan].title.toLowerCase()}`, detail: `Ends ${lastDay}` };
}

export function SubscriptionGroup() {
  const { isPro, entitlement, openPaywall } = usePlan();
  const restore = useRestore();
  const canBuy = !isPro || entitlement.trialEndsAt;
  return (
    <Group title="Subscription">
      <Row
        icon={SparklesIcon}
        {...describePlan(isPro, entitlement)}
        onPress={canBuy ? () => openPaywall('Everything in the free plan, and:') : undefined}
      />
      <Row
        icon={RotateCcwIcon}
        title="Restore purchase"
        disabled={restore.isPending}
        trailing={restore.isPending ? <ActivityIndicator aria-hidden /> : null}
        onPress={() => restore.mutate()}
      />
    </Group>
  );
}
