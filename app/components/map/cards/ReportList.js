import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shortDate } from '../../../../core/dates.js';
import { windOffsetWords } from '../../../../core/history/dayWords.js';
import { reportTitle } from '../../../../core/map/reportPins.js';
import { withCommas } from '../../../../core/units.js';
import { useUnits } from '../../../context/useSettings';
import { Button } from '../../shared/Button';
import { Group } from '../../shared/Group';
import { Row } from '../../shared/Row';
import { Sheet } from '../../shared/Sheet';
import { Text } from '../../shared/Text';
import { AgeScale } from '../controls/AgeScale';
import { PinShape } from '../pins/PinShape';

const PAGE = 30;

const EXAMPLES = [
  { type: 'hail', sizeIn: 1 },
  { type: 'hail', sizeIn: 2.75 },
  { type: 'wind' },
  { type: 'tornado' },
];

function Key({ range }) {
  const units = useUnits();
  return (
    <View role="group" aria-label="Legend" style={styles.key}>
      <View style={styles.examples}>
        {EXAMPLES.map((report, at) => (
          <View key={at} style={styles.example}>
            <PinShape report={report} box={40} />
            <Text kind="caption" tone="muted">
              {reportTitle(report, units)}
            </Text>
          </View>
        ))}
      </View>
      {range.from !== range.to && <AgeScale range={range} kind="caption" />}
    </View>
  );
}

function ReportRow({ report, age, onPress }) {
  const units = useUnits();
  const { localDate, localTimeLabel, county, state, distanceMi } = report;
  const where =
    distanceMi === undefined ? [county, state].filter(Boolean).join(', ') : windOffsetWords(report);
  return (
    <Row
      title={reportTitle(report, units)}
      detail={`${shortDate(localDate)}, ${localTimeLabel}\n${where}`}
      trailing={<PinShape report={report} age={age} />}
      onPress={onPress}
    />
  );
}

/** The legend, and a row for each report: the way to them for anyone who cannot use the pins. */
export function ReportList({ reports, range, ageOf, onReport, ...sheet }) {
  const [count, setCount] = useState(PAGE);
  const left = reports.length - count;
  return (
    <Sheet {...sheet}>
      <Key range={range} />
      {reports.length === 0 ? (
        <Text tone="muted">None of the reports is in view. Zoom out to see them.</Text>
      ) : (
        <Group>
          {reports.slice(0, count).map((report) => (
            <ReportRow
              key={report.id}
              report={report}
              age={ageOf(report)}
              onPress={() => onReport(report)}
            />
          ))}
        </Group>
      )}
      {left > 0 && (
        <Button
          title={`Show more (${withCommas(left)} left)`}
          look="secondary"
          onPress={() => setCount(count + PAGE)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  key: { alignItems: 'center', gap: 10 },
  examples: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    alignSelf: 'stretch',
    gap: 8,
  },
  example: { alignItems: 'center' },
});
