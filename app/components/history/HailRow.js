import { memo } from 'react';
import { View } from 'react-native';
import { RINGS_MI } from '../../../core/geo.js';
import { hasRadarOn } from '../../../core/history/answer.js';
import { hailRowLine } from '../../../core/history/dayWords.js';
import { radarCell } from '../../../core/history/radarWords.js';
import { ringsOf } from '../../../core/history/rows.js';
import { withinWords } from '../../../core/history/words.js';
import { spokenSize } from '../../../core/units.js';
import { useUnits } from '../../context/useSettings';
import { SizeBadge } from '../shared/SizeBadge';
import { Text } from '../shared/Text';
import { Columns } from './Columns';
import { DayDate, DayRow } from './DayRow';

const NO_REPORTS = RINGS_MI.map((ringMi) => ({ ringMi, inches: null, hasReport: false }));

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

/** A screen reader gets the unit and the ring, which the eye takes from the heading. */
function ringCell({ ringMi, inches, hasReport }, units) {
  const none = hasReport ? 'a report with no size' : 'no report';
  const spoken = `${inches === null ? none : spokenSize(inches, units)} ${withinWords(ringMi)}`;
  return (
    <View key={ringMi} role="img" aria-label={spoken}>
      {inches === null ? <Caption>—</Caption> : <SizeBadge inches={inches} bare />}
      {inches === null && hasReport && <Caption kind="tiny">no size</Caption>}
    </View>
  );
}

export const HailRow = memo(function HailRow({ day, history, isLocked, ...props }) {
  const units = useUnits();
  const radar = radarCell(day, hasRadarOn(history, day.stormDay), units);
  return (
    <DayRow stormDay={day.stormDay} line={hailRowLine(day, history.zone, units)} {...props}>
      <Columns
        lead={<DayDate stormDay={day.stormDay} isLocked={isLocked} />}
        radar={
          <Caption role="img" aria-label={radar.spoken} tone={radar.inches ? 'text' : 'muted'}>
            {radar.text}
          </Caption>
        }
        rings={(day.hail ? ringsOf(day.hail) : NO_REPORTS).map((ring) => ringCell(ring, units))}
      />
    </DayRow>
  );
});
