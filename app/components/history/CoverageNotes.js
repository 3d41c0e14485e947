import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { coverageLines, coverageOn } from '../../../core/coverage.js';
import { deviceClockOf, deviceDateOf, shortDate } from '../../../core/dates.js';
import { RADAR_MEANING } from '../../../core/history/radarWords.js';
import { NO_REPORT_LINE } from '../../../core/history/words.js';
import { stormDayOf } from '../../../core/stormDay.js';
import { useClock } from '../../context/useClock';
import { useIsSample } from '../../context/useIsSample';
import { Heading, Text } from '../shared/Text';
import { OpeningLine } from './OpeningLine';

export const fetchTimeWords = ({ fetchedAt }) =>
  `${shortDate(deviceDateOf(fetchedAt))} at ${deviceClockOf(fetchedAt)}`;

const SOURCES =
  'Final reports and radar come from NOAA, and preliminary reports from the National Weather Service. Any can contain errors.';

const Lines = ({ lines }) =>
  lines.filter(Boolean).map((line) => (
    <Text key={line} kind="label" tone="muted">
      {line}
    </Text>
  ));

/** The foot of a history: what the data covers, and how to read it. `reach` says which reports count. */
export function CoverageNotes({ history, reach }) {
  const coverage = coverageOn(history.coverage, useClock(stormDayOf));
  const isSample = useIsSample();
  const [isOpen, setOpen] = useState(false);
  const method = [
    NO_REPORT_LINE,
    `Each row gives the largest size reported ${reach}. Most reports are located to about 0.7 mile.`,
    RADAR_MEANING,
    'A row is a storm day, which runs from early morning to the next morning. A date that you ask about goes by the clock at the pin.',
    !isSample && SOURCES,
  ];
  return (
    <View style={styles.notes}>
      <Heading>Coverage of reports</Heading>
      <Lines lines={[...coverageLines(coverage), `Fetched ${fetchTimeWords(history)}.`]} />
      <OpeningLine isOpen={isOpen} onToggle={setOpen} kind="label" tone="accentText">
        How this is measured
      </OpeningLine>
      {isOpen && <Lines lines={method} />}
    </View>
  );
}

const styles = StyleSheet.create({ notes: { gap: 8 } });
