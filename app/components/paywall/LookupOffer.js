import { FREE_LOOKUPS_A_DAY } from '../../../core/plan.js';
import { lookupCostWords, lookupsLeftWords } from '../../../core/search/quota.js';
import { useLookups } from '../../hooks/history/useLookups';
import { Button } from '../shared/Button';
import { Text } from '../shared/Text';

/** Why a history needs Pro or, once midnight has passed, the way to open it without. */
export function LookupOffer({ onUse }) {
  const { left } = useLookups();
  if (left > 0) {
    return <Button title="Open the history" note={lookupCostWords(left)} onPress={onUse} />;
  }
  return (
    <Text kind="row">
      {lookupsLeftWords(0)}. The free {FREE_LOOKUPS_A_DAY} come back at midnight, and Pro has no
      limit.
    </Text>
  );
}
