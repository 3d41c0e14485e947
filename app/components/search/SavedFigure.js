import { StyleSheet, View } from 'react-native';
import { staleSince } from '../../../core/search/checking.js';
import { useClock, useThisHour } from '../../context/useClock';
import { SummaryFigure } from '../history/SummaryFigure';
import { Badge } from '../shared/Badge';
import { Text } from '../shared/Text';

/** The hail at an address that the user has not seen, if any. */
export function NewHail({ address: { newHail, place } }) {
  return (
    newHail && (
      <>
        <View style={styles.line}>
          <Badge title="New hail" ground="accentText" ink="onAccent" />
          <Text kind="caption" bold>
            {newHail.question.label}
          </Text>
        </View>
        <Figure summary={newHail} place={place} />
      </>
    )
  );
}

/** The answer to an address's question, and any new hail. No storm is given twice. */
export function SavedFigure({ address }) {
  const { place, question, summary, newHail, isKept } = address;
  const isSaid = newHail && !question && newHail.rank.stormDay === summary?.rank?.stormDay;
  return (
    <>
      {question && (
        <Text kind="caption" tone="accentText" bold>
          {question.label}
        </Text>
      )}
      {summary && !isSaid && <Figure summary={summary} place={place} />}
      {!summary && (isKept || question) && (
        <Text kind="caption" tone="muted">
          Not checked
        </Text>
      )}
      <NewHail address={address} />
    </>
  );
}

function Figure({ summary, place }) {
  const asOf = useClock((now) => staleSince(summary, now));
  return <SummaryFigure summary={summary} place={place} now={useThisHour()} asOf={asOf} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
