import { StyleSheet, View } from 'react-native';
import { NO_REPORT_LINE, emptyWords } from '../../../core/history/words.js';
import { usePlan } from '../../context/PlanContext';
import { useSharePdf } from '../../hooks/history/useSharePdf';
import { RadarIcon, ShareIcon } from '../../styles/icons';
import { Button } from '../shared/Button';
import { EmptyState } from '../shared/EmptyState';
import { Notice } from '../shared/Notice';
import { PlaceLinks } from '../shared/PlaceLinks';
import { LargestCard, LatestHero } from './HailSummary';
import { HistoryNotices } from './HistoryNotices';
import { PlaceHeading } from './PlaceHeading';

/** The first screenful: the address, the summary and the actions. */
export function HistoryOverview({ place, lookup, askedDate }) {
  const { isPro } = usePlan();
  const { share, isSharing } = useSharePdf();
  const { history } = lookup;
  const [latest] = history.rows;
  return (
    <>
      <View style={styles.group}>
        <PlaceHeading place={place} />
        <HistoryNotices lookup={lookup} />
        {latest ? (
          <LatestHero history={history} />
        ) : (
          <EmptyState icon={RadarIcon} title="No reports on record">
            {emptyWords(history.coverage)}
          </EmptyState>
        )}
      </View>
      <View style={styles.group}>
        {latest && <LargestCard history={history} />}
        <Notice>{NO_REPORT_LINE}</Notice>
        <Button
          title="Share PDF"
          icon={ShareIcon}
          locked={!isPro}
          busy={isSharing}
          onPress={() => share({ place, history, askedDate })}
        />
        <PlaceLinks point={place} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ group: { gap: 12 } });
