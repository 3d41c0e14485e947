import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { deviceClockOf, formatDate, weekdayOf } from '../../../core/dates.js';
import { KM_PER_MILE } from '../../../core/geo.js';
import { HAIL_RISK_RADIUS_MI, LOWEST_HAIL_CONTOUR } from '../../../core/outlook.js';
import { formatSize } from '../../../core/units.js';
import { useUnits } from '../../context/useSettings';
import { useHailRisk } from '../../hooks/layers/useOutlook';
import { CircleQuestionIcon, CloudHailIcon } from '../../styles/icons';
import { RADIUS } from '../../styles/metrics';
import { NewHomeNotice } from '../alerts/AlertNotices';
import { Button } from '../shared/Button';
import { Hero } from '../shared/Hero';
import { Notice, retryAction } from '../shared/Notice';
import { Skeleton } from '../shared/Skeleton';
import { Text } from '../shared/Text';
import { AreaPrompt } from './AreaPrompt';
import { GaugeArc } from './GaugeArc';
import { NoFigure } from './NoFigure';

const MEANINGS = {
  us: `Chance of 1-inch or larger hail within ${HAIL_RISK_RADIUS_MI} miles`,
  metric: `Chance of ${formatSize(1, 'metric')} or larger hail within ${Math.round(HAIL_RISK_RADIUS_MI * KM_PER_MILE)} km`,
};

const Waiting = () => <Skeleton heights={[300]} radius={RADIUS.card} label="Loading hail risk" />;

function Reading({ spot }) {
  const { query, current } = useHailRisk(spot);
  const meaning = MEANINGS[useUnits()];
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
        aria-label={`Hail risk ${spoken}, ${spot.name}, ${day}. ${meaning}.`}
      >
        <GaugeArc percent={probability} icon={CloudHailIcon} />
        <View style={styles.hero}>
          <Hero
            overline={day}
            place={spot.name}
            figure={probability || `<${LOWEST_HAIL_CONTOUR}`}
            unit="%"
            caption={meaning}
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
  const [isHomeNew, setHomeNew] = useState(false);
  if (spot === undefined) return <Waiting />;
  if (!spot) return <AreaPrompt onAdded={() => setHomeNew(true)} />;
  return (
    <>
      <Reading spot={spot} />
      {isHomeNew && <NewHomeNotice />}
    </>
  );
}

const styles = StyleSheet.create({
  reading: { gap: 8 },
  hero: { marginTop: 8, marginBottom: -10 },
});
