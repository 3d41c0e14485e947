import { StyleSheet, View } from 'react-native';
import { answerOf } from '../../../core/history/answer.js';
import { withDetails } from '../../../core/history/dayDetails.js';
import { linksOf } from '../../../core/history/links.js';
import { sharedText } from '../../../core/history/sharedText.js';
import { nameOf } from '../../../core/search/address.js';
import { useBrowsing } from '../../context/BrowsingContext';
import { useUnits } from '../../context/useSettings';
import { useDayDetails } from '../../hooks/history/useDayDetails';
import { useShareText } from '../../hooks/shared/useShareText';
import { DetailCard } from '../shared/DetailCard';
import { Notice } from '../shared/Notice';
import { Heading } from '../shared/Text';
import { AnswerCard } from './AnswerCard';
import { DateLinks } from './DateLinks';
import { Facts } from './Facts';
import { StormPicture } from './StormPicture';
import { StormSummary } from './StormSummary';

const PeriodTotals = ({ rings, wind }) => (
  <View role="group" aria-label="Largest in this period" style={styles.overview}>
    <Heading kind="label" tone="muted">
      Largest in this period
    </Heading>
    <DetailCard
      compact
      details={rings.map(({ label, short, note }) => ({ label, value: short, note }))}
    />
    <Facts facts={wind} />
  </View>
);

/** The answer, with whatever changes it and the ways to ask another. `refresh` is offered for a gap. */
export function HistoryOverview({ place, history, evidence: bare, now, opener, refresh, onAsk }) {
  const options = { place, units: useUnits() };
  const name = useBrowsing(({ address }) => address && nameOf(address).label);
  const share = useShareText();
  const evidence = withDetails(bare, useDayDetails(place, history, bare, now));
  const answer = answerOf(evidence, options);
  const { nights, closest, around } = linksOf(history, bare, now, options);
  const { cautions, facts, wind } = answer;
  // The totals of one day would repeat its row, unless missing data makes them "at least".
  const hasTotals =
    evidence.kind === 'period' && evidence.hailDays.length > (evidence.rings[0].isPartial ? 0 : 1);
  const canRefresh = refresh && cautions.some((caution) => caution.canRefresh);
  return (
    <View style={styles.overview}>
      <AnswerCard
        answer={answer}
        isCalm={evidence.hail.state === 'none' && !evidence.rank && nights.length === 0}
        onShare={() => share(sharedText(evidence, nights, { ...options, name }))}
      >
        <DateLinks links={nights} onAsk={onAsk} />
        {!evidence.isFuture && (
          <StormPicture
            place={place}
            evidence={bare}
            opener={opener}
            facts={hasTotals ? facts : [...facts, ...wind]}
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
      <DateLinks title="Closest storms" links={closest} onAsk={onAsk} />
      <DateLinks title="Nearest other dates" links={around} onAsk={onAsk} />
      {hasTotals && <PeriodTotals {...answer} />}
    </View>
  );
}

const styles = StyleSheet.create({ overview: { gap: 10 } });
