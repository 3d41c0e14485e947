import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { deviceClockOf, formatDate, weekdayOf } from '../../../core/dates.js';
import { HAIL_RISK_RADIUS_MI, LOWEST_HAIL_CONTOUR } from '../../../core/outlook.js';
import { useHailRisk } from '../../hooks/layers/useOutlook';
import { useDeviceLocation } from '../../hooks/shared/useDeviceLocation';
import { CircleQuestionIcon, CloudHailIcon, MapPinIcon } from '../../styles/icons';
import { RADIUS } from '../../styles/metrics';
import { Button } from '../shared/Button';
import { Hero } from '../shared/Hero';
import { Notice, retryAction } from '../shared/Notice';
import { Skeleton } from '../shared/Skeleton';
import { Heading, Text } from '../shared/Text';
import { GaugeArc } from './GaugeArc';

const MEANING = `Chance of 1-inch or larger hail within ${HAIL_RISK_RADIUS_MI} miles`;

const Waiting = () => <Skeleton heights={[300]} radius={RADIUS.card} label="Loading hail risk" />;

function NoFigure({ icon, title, reason, children }) {
  return (
    <View style={styles.noFigure}>
      <GaugeArc icon={icon} />
      <Heading kind="value" centered>
        {title}
      </Heading>
      <Text kind="label" tone="muted" centered>
        {reason}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

function AreaPrompt() {
  const navigation = useNavigation();
  const { locate, isLocating } = useDeviceLocation();
  return (
    <NoFigure
      icon={MapPinIcon}
      title="Set your area"
      reason="The hail risk and the forecast need to know where you are."
    >
      <Button small title="Set an area" onPress={() => navigation.navigate('AddArea')} />
      <Button
        small
        look="secondary"
        title="Use my location"
        busy={isLocating}
        onPress={() => locate()}
      />
    </NoFigure>
  );
}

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
  noFigure: { gap: 10, paddingBottom: 8 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
  reading: { gap: 8 },
  hero: { marginTop: 8, marginBottom: -10 },
});
