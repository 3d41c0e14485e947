import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { answerOf } from '../../../core/history/answer.js';
import { withDetails } from '../../../core/history/dayDetails.js';
import { nightsOf } from '../../../core/history/links.js';
import { sharedText } from '../../../core/history/sharedText.js';
import { nameOf } from '../../../core/search/address.js';
import { useBrowsing } from '../../context/BrowsingContext';
import { useUnits } from '../../context/useSettings';
import { useDayDetails } from '../../hooks/history/useDayDetails';
import { useShareText } from '../../hooks/shared/useShareText';
import { Notice } from '../shared/Notice';
import { AnswerCard } from './AnswerCard';
import { DateLinks } from './DateLinks';
import { hasTotals } from './OtherDates';
import { StormPicture } from './StormPicture';
import { StormSummary } from './StormSummary';

/** The answer, with whatever changes it. `refresh` is offered for a gap. */
export function HistoryOverview({ place, history, evidence: bare, now, opener, refresh, onAsk }) {
  const units = useUnits();
  const name = useBrowsing(({ address }) => address && nameOf(address).label);
  const share = useShareText();
  // A new question's figures do not wait for its requests and its drawing.
  const settled = useDeferredValue(bare);
  const details = useDayDetails(place, history, settled, now);

  const options = { place, units, name };
  const evidence = withDetails(bare, details);
  const answer = answerOf(evidence, options);
  const nights = nightsOf(history, bare, now, options);
  const { cautions, facts, wind } = answer;
  const canRefresh = refresh && cautions.some((caution) => caution.canRefresh);
  return (
    <View style={styles.overview}>
      <AnswerCard
        answer={answer}
        isCalm={evidence.hail.state === 'none' && !evidence.rank && nights.length === 0}
        onShare={() => share(sharedText(evidence, nights, options))}
      >
        <DateLinks links={nights} onAsk={onAsk} />
        {!evidence.isFuture && (
          <StormPicture
            place={place}
            evidence={settled}
            opener={opener}
            facts={hasTotals(bare) ? facts : [...facts, ...wind]}
          />
        )}
      </AnswerCard>
      {cautions.length > 0 && (
        <Notice caution action={canRefresh && { ...refresh, title: 'Refresh' }}>
          {cautions.map(({ long }) => long).join(' ')}
        </Notice>
      )}
      {evidence.summaries.length > 0 && (
        <StormSummary key={evidence.date} summaries={evidence.summaries} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ overview: { gap: 10 } });
