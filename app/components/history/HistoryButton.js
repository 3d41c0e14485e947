import { useMutation } from '@tanstack/react-query';
import { lookupCostWords, lookupsLeftWords } from '../../../core/search/quota.js';
import { useLookups } from '../../hooks/history/useLookups';
import { useOpenHistory } from '../../hooks/history/useOpenHistory';
import { CloudHailIcon } from '../../styles/icons';
import { Button } from '../shared/Button';
import { shieldTap } from '../shared/TapShield';

const COST_WORDS = {
  free: (left) => `Free to reopen · ${lookupsLeftWords(left)}`,
  lookup: lookupCostWords,
  savedCopy: () => 'Offline: opens your saved copy',
  locked: lookupsLeftWords,
};

/** Opens the history of `place`, and says beforehand what that will use. */
export function HistoryButton({ place }) {
  const { left } = useLookups();
  const { cost, open } = useOpenHistory(place);
  const opening = useMutation({ mutationFn: open });
  return (
    <Button
      title="Hail History"
      note={left === null ? undefined : COST_WORDS[cost](left)}
      icon={CloudHailIcon}
      // Only with no lookups left can opening wait on the network.
      busy={cost === 'locked' && opening.isPending}
      locked={cost === 'locked'}
      onPress={(event) => {
        shieldTap(event);
        opening.mutate();
      }}
    />
  );
}
