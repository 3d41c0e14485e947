import { StyleSheet, View } from 'react-native';
import { answerWords } from '../../../core/history/answerWords.js';
import { NO_REPORT_LINE } from '../../../core/history/words.js';
import { useUnits } from '../../context/useSettings';
import { Notice } from '../shared/Notice';
import { Text } from '../shared/Text';
import { AnswerHero } from './AnswerHero';
import { NearbyDates } from './NearbyDates';
import { RingSummary } from './RingSummary';

/** An Answer, with whatever changes it and the ways to ask another. `refresh` is offered for a gap. */
export function HistoryOverview({ place, answer, refresh, onAsk }) {
  const words = answerWords(answer, { place, units: useUnits() });
  const { cautions, nearby } = words;
  const { kind, hail, cover } = answer;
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
      {nearby.length > 0 && <NearbyDates dates={nearby} onAsk={onAsk} />}
    </View>
  );
}

const styles = StyleSheet.create({ overview: { gap: 10 } });
