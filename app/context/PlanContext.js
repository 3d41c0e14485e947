import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, use, useRef } from 'react';
import { isInForce } from '../../core/subscription.js';
import { Billing } from '../services/billing';
import { useClock } from './useClock';

const queryKey = ['entitlement'];

/** The `reason` for a history with no lookups left, which the Paywall words as the day stands. */
export const NO_LOOKUPS = 'noLookups';

const PlanContext = createContext(null);

export function PlanProvider({ children }) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const blockedAction = useRef(null);
  const { data: entitlement } = useQuery({ queryKey, queryFn: Billing.getEntitlement });
  const isPro = useClock((now) => isInForce(entitlement, now));

  async function keep(asked) {
    const granted = await asked;
    queryClient.setQueryData(queryKey, granted);
    return granted;
  }

  function openPaywall(reason, action) {
    blockedAction.current = action;
    navigation.navigate('Paywall', { reason });
  }

  const plan = {
    isPro,
    entitlement,
    purchase: (chosen) => keep(Billing.purchase(chosen)),
    restore: () => keep(Billing.restore()),
    openPaywall,
    requirePro: (reason, action) => (isPro ? action() : openPaywall(reason, action)),
    resumeBlockedAction: () => blockedAction.current?.(),
  };

  // Until the plan is known, a subscriber would be treated as free.
  return <PlanContext value={plan}>{entitlement && children}</PlanContext>;
}

/**
 * `requirePro(reason, action)` runs `action` now for Pro; otherwise it opens the Paywall with the
 * sentence `reason`, and runs `action` after a purchase. So `action` must not check `isPro` again.
 */
export const usePlan = () => use(PlanContext);
