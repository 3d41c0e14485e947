import { StyleSheet, View } from 'react-native';
import { coverageLines, coverageOn } from '../../../core/coverage.js';
import { deviceClockOf, deviceDateOf, formatDate } from '../../../core/dates.js';
import { RADAR_MEANING } from '../../../core/history/radarWords.js';
import { NO_REPORT_LINE } from '../../../core/history/words.js';
import { formatPoint } from '../../../core/place.js';
import { stormDayOf } from '../../../core/stormDay.js';
import { useClock } from '../../context/useClock';
import { useIsSample } from '../../context/useIsSample';
import { Heading, Text } from '../shared/Text';

export const fetchTimeWords = ({ fetchedAt }) =>
  `${formatDate(deviceDateOf(fetchedAt), { short: true })} at ${deviceClockOf(fetchedAt)}`;

const SOURCES =
  'Final reports and radar come from NOAA, and preliminary reports from the National Weather Service. Any can contain errors.';

const Notes = ({ title, lines }) => (
  <View style={styles.notes}>
    <Heading>{title}</Heading>
    {lines.map((line) => (
      <Text key={line} kind="label" tone="muted">
        {line}
      </Text>
    ))}
  </View>
);

/** The foot of a history: what the data covers, and how to read it. */
export function CoverageNotes({ place, history }) {
  const coverage = coverageOn(history.coverage, useClock(stormDayOf));
  const sources = !useIsSample() && SOURCES;
  return (
    <>
      <Notes
        title="Coverage"
        lines={[...coverageLines(coverage), `Fetched ${fetchTimeWords(history)}.`]}
      />
      <Notes
        title="How this is measured"
        lines={[
          NO_REPORT_LINE,
          `Each row gives the largest size reported within 1, 3 and 5 miles of ${formatPoint(place)}. Most reports are located to about 0.7 mile.`,
          RADAR_MEANING,
          'A row is a storm day, which runs from early morning to the next morning. A date that you ask about goes by the clock at the pin.',
          sources,
        ].filter(Boolean)}
      />
    </>
  );
}

const styles = StyleSheet.create({ notes: { gap: 8 } });
