import { StyleSheet, View } from 'react-native';
import { coverageLines } from '../../../core/coverage.js';
import { deviceClockOf, deviceDateOf, formatDate } from '../../../core/dates.js';
import { formatPoint } from '../../../core/place.js';
import { Heading, Text } from '../shared/Text';

export const fetchTimeWords = ({ fetchedAt }) =>
  `${formatDate(deviceDateOf(fetchedAt), { short: true })} at ${deviceClockOf(fetchedAt)}`;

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
export const CoverageNotes = ({ place, history }) => (
  <>
    <Notes
      title="Coverage"
      lines={[...coverageLines(history.coverage), `Fetched ${fetchTimeWords(history)}.`]}
    />
    <Notes
      title="How this is measured"
      lines={[
        `Distances are straight lines from ${formatPoint(place)}. Most reports are located to about 0.7 mile.`,
        'A storm day runs from 12:00 UTC, early morning in the US, to the next morning. Times are in the main zone of the state.',
        ...(history.coverage.sample
          ? []
          : [
              'Final reports come from the NOAA Storm Events Database, and preliminary ones from the National Weather Service. Either can contain errors.',
            ]),
      ]}
    />
  </>
);

const styles = StyleSheet.create({ notes: { gap: 8 } });
