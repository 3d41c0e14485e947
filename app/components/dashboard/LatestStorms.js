import { useQuery } from '@tanstack/react-query';
import { coverageOn, gapWarning, gapsWithin } from '../../../core/coverage.js';
import { LATEST_STORM_DAYS, isDayFree } from '../../../core/plan.js';
import { FIRST_STORM_DAY, stormDayOf } from '../../../core/stormDay.js';
import { stormDaysQuery } from '../../api/weather';
import { usePlan } from '../../context/PlanContext';
import { useClock, useToday } from '../../context/useClock';
import { useOpenStorm } from '../../hooks/dashboard/useOpenStorm';
import { Appear } from '../shared/Appear';
import { Notice, retryAction } from '../shared/Notice';
import { Skeleton } from '../shared/Skeleton';
import { Text } from '../shared/Text';
import { Section } from './Section';
import { StormDayCard } from './StormDayCard';

function StormDays({ days, coverage }) {
  const { isPro } = usePlan();
  const open = useOpenStorm();
  const today = useToday();
  const stormDay = useClock(stormDayOf);

  // A day that no source has answered for would otherwise pass for a day without storms.
  const span = { from: days.at(-1)?.date ?? FIRST_STORM_DAY, to: stormDay };
  const warning = gapWarning(gapsWithin(coverageOn(coverage, stormDay), span));

  return (
    <>
      {warning && <Notice caution>{warning}</Notice>}
      {days.map((day, order) => (
        <Appear key={day.date} order={order}>
          <StormDayCard
            day={day}
            locked={!isPro && !isDayFree(day.date, today)}
            onPress={() => open(day)}
          />
        </Appear>
      ))}
      <Text kind="caption" tone="muted">
        {days.length > 0
          ? 'Reports nationwide, and the largest hail among them.'
          : 'No storm reports are loaded.'}
      </Text>
    </>
  );
}

export function LatestStorms() {
  const { isPro } = usePlan();
  const query = useQuery(stormDaysQuery(LATEST_STORM_DAYS.pro));
  const count = isPro ? LATEST_STORM_DAYS.pro : LATEST_STORM_DAYS.free;
  return (
    <Section title="Latest storms">
      {query.isPending && <Skeleton heights={[72, 72, 72]} label="Loading latest storms" />}
      {query.isError && (
        <Notice caution action={retryAction(query)}>
          {query.data
            ? "Couldn't refresh. There may be newer storms."
            : "Couldn't load the latest storms."}
        </Notice>
      )}
      {query.data && (
        <StormDays days={query.data.days.slice(0, count)} coverage={query.data.coverage} />
      )}
    </Section>
  );
}
