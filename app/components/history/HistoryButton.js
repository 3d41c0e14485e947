import { useState } from 'react';
import { lookupsLeftWords } from '../../../core/quota.js';
import { useStartHistory } from '../../hooks/history/useOpenHistory';
import { useQuota } from '../../hooks/history/useQuota';
import { CloudHailIcon } from '../../styles/icons';
import { Button } from '../shared/Button';

function costWords({ isLoaded, isPro, isFree, left }) {
  if (isPro || !isLoaded) return undefined;
  if (isFree) return `Free to reopen · ${lookupsLeftWords(left)}`;
  if (left === 0) return lookupsLeftWords(left);
  return left === 1 ? 'Uses your last lookup today' : `Uses 1 of ${lookupsLeftWords(left)}`;
}

/** Opens the history of `place`, and says beforehand what that will use. */
export function HistoryButton({ place, style }) {
  const startHistory = useStartHistory();
  const quota = useQuota(place);
  const [isOpening, setOpening] = useState(false);

  function open() {
    // Only with no lookups left can opening wait on the network.
    setOpening(!quota.isAllowed);
    startHistory(place).finally(() => setOpening(false));
  }

  return (
    <Button
      title="Hail History"
      note={costWords(quota)}
      icon={CloudHailIcon}
      busy={isOpening}
      locked={!quota.isAllowed}
      onPress={open}
      style={style}
    />
  );
}
