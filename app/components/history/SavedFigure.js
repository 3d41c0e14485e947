import { StyleSheet, View } from 'react-native';
import { answerOf } from '../../../core/history/answer.js';
import { recentWords } from '../../../core/history/answerWords.js';
import { useQuestion } from '../../context/BrowsingContext';
import { useThisHour } from '../../context/useClock';
import { useUnits } from '../../context/useSettings';
import { useSavedHistory } from '../../hooks/history/useSavedHistory';
import { SizeBadge } from '../shared/SizeBadge';
import { Text } from '../shared/Text';

/** The answer to the question from the saved history of `place`, as one figure. */
export function SavedFigure({ place }) {
  const history = useSavedHistory(place);
  const question = useQuestion();
  const now = useThisHour();
  const units = useUnits();
  if (!history) {
    return (
      question &&
      history === null && (
        <Text kind="caption" tone="muted">
          No saved history
        </Text>
      )
    );
  }
  const { inches, isEstimate, text, detail } = recentWords(answerOf(history, question, now), units);
  return (
    <View style={styles.figure}>
      {inches !== null && !isEstimate ? (
        <SizeBadge inches={inches} />
      ) : (
        <Text kind="caption" bold>
          {text}
        </Text>
      )}
      <Text kind="caption" tone="muted" style={styles.words}>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  words: { flexShrink: 1 },
});
