import { memo } from 'react';
import { View } from 'react-native';
import { RINGS_MI } from '../../../core/geo.js';
import { rowLine } from '../../../core/history/dayWords.js';
import { radarPhrase, ringPhrase } from '../../../core/history/phrases.js';
import { useUnits } from '../../context/useSettings';
import { SizeBadge } from '../shared/SizeBadge';
import { Text } from '../shared/Text';
import { Columns } from './Columns';
import { DayDate, DayRow } from './DayRow';
import { EstimateBadge } from './EstimateBadge';

const Caption = (props) => <Text kind="caption" tone="muted" centered {...props} />;

/** Stays at the top while the rows scroll, so that no size is ever read without its ring. */
export function HailHeadings() {
  const unit = useUnits() === 'metric' ? 'Millimeters' : 'Inches';
  return (
    <Columns
      lead={<Caption centered={false}>{unit}</Caption>}
      radar={<Caption>radar</Caption>}
      rings={RINGS_MI.map((ringMi) => (
        <Caption key={ringMi}>{ringMi} mi</Caption>
      ))}
    />
  );
}

// A screen reader gets the unit and the ring, which the eye takes from the heading.

const ringCell = ({ cell, long, inches }) => (
  <View role="img" aria-label={long}>
    {inches === null ? (
      <Caption>{cell}</Caption>
    ) : (
      <SizeBadge inches={inches} bare>
        {cell}
      </SizeBadge>
    )}
  </View>
);

const radarCell = ({ cell, long, inches, isAtPin }) => (
  <View role="img" aria-label={long}>
    {isAtPin ? (
      <EstimateBadge inches={inches} bare>
        {cell}
      </EstimateBadge>
    ) : (
      <Caption>{cell}</Caption>
    )}
  </View>
);

export const HailRow = memo(function HailRow({ day, place, zone, isLocked, ...props }) {
  const options = { place, zone, units: useUnits() };
  return (
    <DayRow stormDay={day.stormDay} line={rowLine(day, 'hail', options)} {...props}>
      <Columns
        lead={<DayDate stormDay={day.stormDay} isLocked={isLocked} />}
        radar={radarCell(radarPhrase(day.radar, options))}
        rings={day.rings.map((ring) => ringCell(ringPhrase(ring, options)))}
      />
    </DayRow>
  );
});
