import { shortDate } from '../../../core/dates.js';
import { FIRST_RADAR_DAY, SWATH_SCALE } from '../../../core/radarHail.js';
import { sizeParts } from '../../../core/units.js';
import { useUnits } from '../../context/useSettings';
import { useSwath } from '../../hooks/layers/useSwath';
import { Notice, retryAction } from '../shared/Notice';
import { KeyCard } from './KeyCard';

const TITLE = 'Radar estimate';

const ABSENCES = {
  tooEarly: `Not available before ${shortDate(FIRST_RADAR_DAY)}`,
  missing: 'Not available for this day',
};

const entriesIn = (units) =>
  SWATH_SCALE.map(({ fromIn, color }, at) => {
    const { value, unit } = sizeParts(fromIn, units);
    const isLast = at === SWATH_SCALE.length - 1;
    return { label: `${Number(value)}${isLast ? `+ ${unit}` : ''}`, fill: color };
  });

function cautionOf({ preliminary, lacking }) {
  if (lacking.length > 0) return 'Some hours are missing';
  return preliminary ? 'Preliminary' : undefined;
}

/** The key to a storm day's hail swaths, or the reason why none is drawn. */
export function SwathLegend({ stormDay }) {
  const { status, query } = useSwath(stormDay);
  const units = useUnits();
  if (status === 'failed') {
    return (
      <Notice caution action={retryAction(query)}>
        Radar's swath didn't load.
      </Notice>
    );
  }
  if (ABSENCES[status]) return <KeyCard title={TITLE} caution={ABSENCES[status]} />;
  return (
    <KeyCard
      title={TITLE}
      entries={entriesIn(units)}
      caution={query.data && cautionOf(query.data)}
      cover={status === 'loading' && "Loading radar's swath…"}
    />
  );
}
