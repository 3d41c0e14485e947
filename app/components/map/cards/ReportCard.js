import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { monthAndDay, shortDate } from '../../../../core/dates.js';
import { capitalized, windOffsetWords } from '../../../../core/history/dayWords.js';
import { sizeWords } from '../../../../core/history/words.js';
import { commentText, magnitudeOf, sourceWords } from '../../../../core/map/reportPins.js';
import { TYPE_NAMES } from '../../../../core/reportTypes.js';
import { usePlan } from '../../../context/PlanContext';
import { useUnits } from '../../../context/useSettings';
import { CalendarIcon, RadarIcon } from '../../../styles/icons';
import { Button } from '../../shared/Button';
import { DetailCard } from '../../shared/DetailCard';
import { PlaceLinks } from '../../shared/PlaceLinks';
import { Sheet } from '../../shared/Sheet';
import { Text } from '../../shared/Text';

const NO_FIGURE = { hail: 'No size given', wind: 'No speed given' };

function detailsOf({ localDate, stormDay, localTimeLabel, county, state }) {
  const night = `Storm day ${monthAndDay(stormDay)}`;
  return [
    {
      label: 'Date',
      value: shortDate(localDate),
      note: localDate === stormDay ? localTimeLabel : `${localTimeLabel}\n${night}`,
    },
    { label: 'County', value: county || 'Not given', note: state },
  ];
}

const kindWords = ({ type, sizeIn, windBasis }) =>
  type === 'hail' ? sizeWords(sizeIn) : windBasis && `${windBasis} gust`;

function Figure({ report }) {
  const figure = magnitudeOf(report, useUnits());
  const remarks = [
    figure ? kindWords(report) : NO_FIGURE[report.type],
    report.distanceMi !== undefined && `${windOffsetWords(report)} from the pin`,
  ].filter(Boolean);
  if (!figure && remarks.length === 0) return null;
  return (
    <View style={styles.figure}>
      {figure && (
        <Text kind="figure" tone="accentText">
          {figure}
        </Text>
      )}
      {remarks.length > 0 && <Text style={styles.remarks}>{capitalized(remarks.join(', '))}</Text>}
    </View>
  );
}

function Comment({ comment }) {
  if (comment) return <Text selectable>{commentText(comment)}</Text>;
  return (
    <Text kind="label" tone="muted">
      {comment === null ? 'Any comment was left out of the saved copy.' : 'No comment was filed.'}
    </Text>
  );
}

/** `onIsolate`, where the map has other days, limits it to this report's. */
export function ReportCard({ report, onIsolate, onClose }) {
  const navigation = useNavigation();
  const { isPro, requirePro } = usePlan();
  const replay = () => navigation.navigate('Replay', { report });
  return (
    <Sheet title={`${TYPE_NAMES[report.type]} report`} onClose={onClose}>
      <Figure report={report} />
      <DetailCard details={detailsOf(report)} />
      <Comment comment={report.comment} />
      <View style={styles.actions}>
        <View style={styles.pair}>
          {onIsolate && (
            <Button
              title="Only this day"
              icon={CalendarIcon}
              look="secondary"
              small
              style={styles.button}
              onPress={onIsolate}
            />
          )}
          <Button
            title="Replay radar"
            icon={isPro ? RadarIcon : undefined}
            look="secondary"
            small
            locked={!isPro}
            style={styles.button}
            onPress={() => requirePro('Radar replay is part of Pro.', replay)}
          />
        </View>
        <PlaceLinks point={report} />
      </View>
      <Text kind="caption" tone="muted">
        {sourceWords(report)}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 12 },
  remarks: { flexShrink: 1 },
  actions: { gap: 8 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', paddingHorizontal: 8 },
});
