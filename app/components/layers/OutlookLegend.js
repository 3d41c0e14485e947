import { monthAndDay } from '../../../core/dates.js';
import { LOWEST_HAIL_CONTOUR } from '../../../core/outlook.js';
import { useOutlook } from '../../hooks/layers/useOutlook';
import { Notice, retryAction } from '../shared/Notice';
import { KeyCard } from './KeyCard';

const OUTLOOK_NAMES = { severe: 'Severe outlook', hail: 'Hail probability' };

const QUIET_WORDS = {
  severe: 'No thunderstorms forecast',
  hail: `Under ${LOWEST_HAIL_CONTOUR}% everywhere`,
};

/** The key to the outlook on the map, or the reason why none is drawn. */
export function OutlookLegend({ choice, isOneLine }) {
  const { query, current } = useOutlook(choice);
  const name = OUTLOOK_NAMES[choice.kind];
  if (!current && !query.isPending) {
    return (
      <Notice caution action={retryAction(query)}>
        {`${name} for day ${choice.day} is unavailable.`}
      </Notice>
    );
  }
  const day = current ? monthAndDay(current.stormDay) : 'loading…';
  return (
    <KeyCard
      title={`${name}, ${day}`}
      entries={current?.areas}
      note={current?.areas.length === 0 && QUIET_WORDS[choice.kind]}
      caution={query.isError && "Couldn't refresh"}
      isOneLine={isOneLine}
    />
  );
}
