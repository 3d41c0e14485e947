import { memo } from 'react';
import { RINGS_MI } from '../../../core/geo.js';
import { rowLine } from '../../../core/history/dayWords.js';
import { radarPhrase, ringPhrase } from '../../../core/history/phrases.js';
import { useUnits } from '../../context/useSettings';
import { Caption, UnitHeading, radarCell, ringCell } from './cells';
import { Columns } from './Columns';
import { DayDate, DayRow } from './DayRow';

/** Stays at the top while the rows scroll, so that no size is ever read without its ring. */
export function HailHeadings() {
  return (
    <Columns
      lead={<UnitHeading />}
      first={<Caption>radar</Caption>}
      rest={RINGS_MI.map((ringMi) => (
        <Caption key={ringMi}>{ringMi} mi</Caption>
      ))}
    />
  );
}

export const HailRow = memo(function HailRow({ day, place, zone, isLocked, ...props }) {
  const options = { place, zone, units: useUnits() };
  return (
    <DayRow stormDay={day.stormDay} line={rowLine(day, 'hail', options)} {...props}>
      <Columns
        lead={<DayDate stormDay={day.stormDay} isLocked={isLocked} />}
        first={radarCell(radarPhrase(day.radar, options))}
        rest={day.rings.map((ring) => ringCell(ringPhrase(ring, options)))}
      />
    </DayRow>
  );
});
