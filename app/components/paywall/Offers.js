import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlan } from '../../context/PlanContext';
import { useTheme } from '../../context/ThemeContext';
import { useRestore } from '../../hooks/paywall/useRestore';
import { Billing } from '../../services/billing';
import { RADIUS } from '../../styles/metrics';
import { Button } from '../shared/Button';
import { Notice, retryAction } from '../shared/Notice';
import { Press } from '../shared/Press';
import { Skeleton } from '../shared/Skeleton';
import { Text } from '../shared/Text';

/** The plans, with purchase and restore. */
export function Offers() {
  const offers = useQuery({ queryKey: ['offers'], queryFn: Billing.getOffers, staleTime: 0 });
  const purchase = useMutation({ mutationFn: usePlan().purchase });
  const restore = useRestore();
  const [chosenPlan, setChosenPlan] = useState(null);
  // A second tap can come before the button is drawn busy, and after the trial has been granted.
  const isTaken = useRef(false);

  function buy(plan) {
    if (isTaken.current) return;
    isTaken.current = true;
    purchase.mutate(plan, { onError: () => (isTaken.current = false) });
  }

  if (offers.isError) {
    return (
      <Notice caution action={retryAction(offers)}>
        {offers.error.message}
      </Notice>
    );
  }
  if (!offers.isFetchedAfterMount) return <Skeleton heights={[90, 50]} label="Loading plans" />;

  const chosen = offers.data.find(({ plan }) => plan === chosenPlan) ?? offers.data[0];
  return (
    <View style={styles.offers}>
      <View role="radiogroup" aria-label="Plan" style={styles.plans}>
        {offers.data.map((offer) => (
          <Plan
            key={offer.plan}
            offer={offer}
            isChosen={offer === chosen}
            onPress={() => setChosenPlan(offer.plan)}
          />
        ))}
      </View>
      {purchase.isError && <Notice caution>{purchase.error.message}</Notice>}
      <Button
        title={
          chosen.trialDays
            ? `Start ${chosen.trialDays}-day free trial`
            : `Subscribe for ${chosen.price} a ${chosen.period}`
        }
        busy={purchase.isPending}
        disabled={restore.isPending}
        onPress={() => buy(chosen.plan)}
      />
      <Text kind="caption" tone="muted" centered>
        Nothing is charged in this release, and nothing renews: when the time is up you are back on
        the free plan.
      </Text>
      <Button
        title="Restore purchase"
        look="plain"
        small
        busy={restore.isPending}
        disabled={purchase.isPending}
        onPress={() => restore.mutate()}
      />
    </View>
  );
}

function Plan({ offer, isChosen, onPress }) {
  const { colors } = useTheme();
  const look = isChosen
    ? { backgroundColor: colors.tint, borderColor: colors.accent }
    : { backgroundColor: colors.card, borderColor: colors.card };
  return (
    <Press
      role="radio"
      aria-checked={isChosen}
      haptic
      onPress={onPress}
      style={[styles.plan, look]}
    >
      <Text kind="label">{offer.title}</Text>
      <Text kind="value" bold>
        {offer.price}
      </Text>
      <Text kind="caption" tone="muted">
        a {offer.period}
      </Text>
    </Press>
  );
}

const styles = StyleSheet.create({
  offers: { gap: 10 },
  plans: { flexDirection: 'row', gap: 10 },
  plan: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 12,
    borderWidth: 2,
    borderRadius: RADIUS.group,
  },
});
