import { RECENT_DAYS, periodLabel, seasonYears, shownRange } from '../../../../core/map/filter.js';
import { FREE_DAYS } from '../../../../core/plan.js';
import { usePlan } from '../../../context/PlanContext';
import { useToday } from '../../../context/useClock';
import { changeFilter } from '../../../context/useMapFilter';
import { Chip, Chips } from '../../shared/Chip';
import { Choice } from './Choice';
import { CustomRange } from './CustomRange';

const choose = (period) => changeFilter({ period, singleDay: null });

export function PeriodChoice({ filter }) {
  const { isPro, requirePro } = usePlan();
  const today = useToday();
  const years = seasonYears(today);
  const period = filter.singleDay ? {} : filter.period;
  const proPeriods = [
    { title: 'Season', first: { preset: 'season', year: years[0] } },
    { title: 'Custom', first: { preset: 'custom', ...shownRange(filter, today) } },
  ];
  const reason = `Seasons, custom dates and storms over ${FREE_DAYS} days old need Pro.`;

  return (
    <Choice title="Dates">
      <Chips label="Dates">
        {RECENT_DAYS.map((days) => (
          <Chip
            key={days}
            title={periodLabel({ preset: 'recent', days })}
            selected={period.days === days}
            onPress={() => choose({ preset: 'recent', days })}
          />
        ))}
        {proPeriods.map(({ title, first }) => (
          <Chip
            key={title}
            title={title}
            locked={!isPro}
            selected={period.preset === first.preset}
            onPress={() =>
              period.preset !== first.preset && requirePro(reason, () => choose(first))
            }
          />
        ))}
      </Chips>
      {period.preset === 'season' && (
        <Choice title="March to September of">
          <Chips label="Season">
            {years.map((year) => (
              <Chip
                key={year}
                title={String(year)}
                selected={period.year === year}
                onPress={() => choose({ preset: 'season', year })}
              />
            ))}
          </Chips>
        </Choice>
      )}
      {period.preset === 'custom' && (
        <CustomRange range={period} onChange={(range) => choose({ preset: 'custom', ...range })} />
      )}
    </Choice>
  );
}
