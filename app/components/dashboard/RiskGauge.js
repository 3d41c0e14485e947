import { StyleSheet, View } from 'react-native';
import { deviceClockOf, formatDate, weekdayOf } from '../../../core/dates.js';
import { HAIL_RISK_RADIUS_MI, LOWEST_HAIL_CONTOUR } from '../../../core/outlook.js';
import { useHailRisk } from '../../hooks/layers/useOutlook';
import { CircleQuestionIcon, CloudHailIcon } from '../../styles/icons';
import { RADIUS } from '../../styles/metrics';
import { Button } from '../shared/Button';
import { Hero } from '../shared/Hero';
import { Notice, retryAction } from '../shared/Notice';
import { Skeleton } from '../shared/Skeleton';
import { Text } from '../shared/Text';
import { AreaPrompt } from './AreaPrompt';
import { GaugeArc } from './GaugeArc';
import { NoFigure } from './NoFigure';

const MEANING = `Chance of 1-inch or larger hail within ${HAIL_RISK_RADIUS_MI} miles`;

const Waiting = () => <Skeleton heights={[300]} radius={RADIUS.card} label="Loading hail risk" />;

function Reading({ spot }) {
  const { query, current } = useHailRisk(spot);
  if (query.isPending) return <Waiting />;
  if (!current) {
    const reason = query.error?.message ?? 'The last outlook has expired.';
    return (
      <NoFigure icon={CircleQuestionIcon} title="Risk unavailable" reason={reason}>
        <Button small look="secondary" {...retryAction(query)} />
      </NoFigure>
    );
  }
  const { probability, stormDay, issuedAt } = current;
  const day = `${weekdayOf(stormDay)}, ${formatDate(stormDay, { year: false })}`;
  const spoken = `${probability || `under ${LOWEST_HAIL_CONTOUR}`}%`;
  return (
    <View style={styles.reading}>
      <View
        accessible
        role="img"
        aria-label={`Hail risk ${spoken}, ${spot.name}, ${day}. ${MEANING}.`}
      >
        <GaugeArc percent={probability} icon={CloudHailIcon} />
        <View style={styles.hero}>
          <Hero
            overline={day}
            place={spot.name}
            figure={probability || `<${LOWEST_HAIL_CONTOUR}`}
            unit="%"
            caption={MEANING}
          />
        </View>
      </View>
      <Text kind="caption" tone="muted" centered>
        {`Storm Prediction Center, issued ${deviceClockOf(issuedAt)}`}
      </Text>
      {query.isError && (
        <Notice caution action={retryAction(query)}>
          Couldn't refresh the risk. It may have changed.
        </Notice>
      )}
    </View>
  );
}

/** Today's hail risk at `spot`, which is null when there is none and undefined until that is known. */
export function RiskGauge({ spot }) {
  if (spot === undefined) return <Waiting />;
  return spot ? <Reading spot={spot} /> : <AreaPrompt />;
}

const styles = StyleSheet.create({
  reading: { gap: 8 },
  hero: { marginTop: 8, marginBottom: -10 },
});
