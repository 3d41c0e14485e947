import { StyleSheet, View } from 'react-native';
import { answerWords } from '../../../core/history/answerWords.js';
import { NO_REPORT_LINE } from '../../../core/history/words.js';
import { useSend } from '../../context/BrowsingContext';
import { useUnits } from '../../context/useSettings';
import { Notice } from '../shared/Notice';
import { Text } from '../shared/Text';
import { AnswerHero } from './AnswerHero';
import { NearbyDates } from './NearbyDates';
import { RingSummary } from './RingSummary';
import { YearChart } from './YearChart';

/** An Answer, with whatever changes it and the ways to ask another. `refresh` is offered for a gap. */
export function HistoryOverview({ place, answer, years, refresh }) {
  const send = useSend();
  const words = answerWords(answer, { place, units: useUnits() });
  const { cautions, nearby } = words;
  const { kind, question, hail, cover } = answer;
  const ask = (asked) => send('questionAsked', { question: asked });
  const hasGap = cover.hail.gaps.length > 0;
  return (
    <View style={styles.overview}>
      <AnswerHero {...words} />
      {!hail.largest && cover.hail.extent !== 'none' && (
        <Text kind="caption" tone="muted" centered>
          {NO_REPORT_LINE}
        </Text>
      )}
      {cautions.length > 0 && (
        <Notice caution action={hasGap && refresh && { ...refresh, title: 'Refresh' }}>
          {cautions.join(' ')}
        </Notice>
      )}
      {kind !== 'latest' && hail.largest && <RingSummary answer={answer} />}
      {nearby.length > 0 && <NearbyDates dates={nearby} onAsk={ask} />}
      {kind !== 'date' && <YearChart years={years} question={question} onAsk={ask} />}
    </View>
  );
}

const styles = StyleSheet.create({ overview: { gap: 10 } });
