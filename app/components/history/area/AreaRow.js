import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { areaPhrases, inchWords } from '../../../../core/area/answer.js';
import { rowLine } from '../../../../core/history/dayWords.js';
import { useUnits } from '../../../context/useSettings';
import { Caption, UnitHeading, radarCell, ringCell } from '../cells';
import { Columns } from '../Columns';
import { DayDate, DayRow } from '../DayRow';
import { ShareMeter } from './ShareMeter';

export function AreaHeadings() {
  const titles = ['radar', `blocks,\n${inchWords(useUnits())}+`];
  return (
    <Columns
      lead={<UnitHeading />}
      first={<Caption>report</Caption>}
      rest={titles.map((title) => (
        <Caption key={title}>{title}</Caption>
      ))}
    />
  );
}

const shareCell = ({ cell, long, part }) => (
  <View role="img" aria-label={long} style={styles.share}>
    <Caption tone={part > 0 ? 'text' : 'muted'}>{cell}</Caption>
    {part > 0 && <ShareMeter part={part} height={4} />}
  </View>
);

export const AreaRow = memo(function AreaRow({ day, place, zone, isLocked, ...props }) {
  const units = useUnits();
  const { hail, radar, share } = areaPhrases(day, units);
  return (
    <DayRow stormDay={day.stormDay} line={rowLine(day, 'hail', { zone, units })} {...props}>
      <Columns
        lead={<DayDate stormDay={day.stormDay} isLocked={isLocked} />}
        first={ringCell(hail)}
        rest={[radarCell(radar), shareCell(share)]}
      />
    </DayRow>
  );
});

const styles = StyleSheet.create({ share: { paddingLeft: 3 } });
