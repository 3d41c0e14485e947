import { StyleSheet, View } from 'react-native';
import { areaAnswerOf, areaLinksOf } from '../../../../core/area/answer.js';
import { lacksStreets, missingStreetsWords } from '../../../../core/area/area.js';
import { capitalized } from '../../../../core/history/dayWords.js';
import { isStormEstimate } from '../../../../core/history/ranking.js';
import { useUnits } from '../../../context/useSettings';
import { CircleAlertIcon, ClockIcon, MapIcon } from '../../../styles/icons';
import { Button } from '../../shared/Button';
import { EmptyState } from '../../shared/EmptyState';
import { Notice } from '../../shared/Notice';
import { Text } from '../../shared/Text';
import { AnswerCard } from '../AnswerCard';
import { DateLinks } from '../DateLinks';
import { ShareMeter } from './ShareMeter';

const Share = ({ label, short, part }) => (
  <View accessible>
    <Text kind="caption" tone="muted">
      {label}
    </Text>
    <Text kind="value" bold>
      {capitalized(short)}
    </Text>
    <ShareMeter part={part} height={8} />
  </View>
);

/** An area's leading storm, the way to its streets, and other dates to ask about. */
export function AreaOverview({ area, evidence, now, opener, refresh, onAsk }) {
  const units = useUnits();
  const answer = areaAnswerOf(area, evidence, units);
  const { nights, widest, around } = areaLinksOf(area, evidence, now, units);
  const { share, cautions } = answer;
  const { rank, hail, radar } = evidence;
  const hasStreets = isStormEstimate(radar.estimate);
  const stormDay = hasStreets ? radar.estimate.stormDay : rank?.stormDay;
  const canRefresh = refresh && cautions.some((caution) => caution.canRefresh);
  const missing = {
    icon: area.pending ? ClockIcon : CircleAlertIcon,
    action: !area.pending && refresh,
    children: missingStreetsWords(area),
  };
  if (area.rangeCount === 0) {
    return (
      <View role="alert">
        <EmptyState
          title={area.pending ? 'Getting the streets' : 'No answer for the whole area'}
          {...missing}
        />
      </View>
    );
  }
  return (
    <View style={styles.overview}>
      {lacksStreets(area) && <Notice caution {...missing} />}
      <AnswerCard answer={answer} isCalm={hail.state === 'none' && !rank && nights.length === 0}>
        {share.part > 0 && <Share {...share} />}
        <DateLinks links={nights} onAsk={onAsk} />
        {stormDay && (
          <Button
            title={hasStreets ? 'See the streets' : 'See it on the map'}
            icon={MapIcon}
            locked={opener.isLocked(stormDay)}
            onPress={() => opener.open(stormDay)}
          />
        )}
      </AnswerCard>
      {cautions.length > 0 && (
        <Notice caution action={canRefresh && { ...refresh, title: 'Refresh' }}>
          {cautions.map(({ long }) => long).join(' ')}
        </Notice>
      )}
      <DateLinks title="Widest storms" links={widest} onAsk={onAsk} />
      <DateLinks title="Nearest other dates" links={around} onAsk={onAsk} />
    </View>
  );
}

const styles = StyleSheet.create({ overview: { gap: 10 } });
