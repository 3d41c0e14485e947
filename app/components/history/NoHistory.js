import { ScrollView, StyleSheet, View } from 'react-native';
import { COVERAGE_NOTE } from '../../../core/notices.js';
import { CircleAlertIcon, MapPinIcon, WifiOffIcon } from '../../styles/icons';
import { PAGE_PADDING } from '../../styles/metrics';
import { EmptyState } from '../shared/EmptyState';
import { Skeleton } from '../shared/Skeleton';
import { LoadingNotice } from './HistoryNotices';
import { PinLine } from './PinLine';

const SKELETON_HEIGHTS = [44, 170, 70, 150];

/** What stands in for a history that is on its way, or is not to be had. */
export function NoHistory({ place, status, refresh }) {
  const { loading, hasFailed } = status;
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
      <PinLine place={place} />
      {loading && <LoadingNotice loading={loading} />}
      {hasFailed ? (
        <Failure {...status} retry={refresh} />
      ) : (
        <Skeleton heights={SKELETON_HEIGHTS} label="Loading the hail history" />
      )}
    </ScrollView>
  );
}

const Failure = ({ isOutside, refusal, retry }) => (
  <View role="alert">
    {isOutside ? (
      <EmptyState icon={MapPinIcon} title="Outside our coverage">
        {COVERAGE_NOTE} No lookup was used.
      </EmptyState>
    ) : (
      <EmptyState
        icon={refusal ? CircleAlertIcon : WifiOffIcon}
        title="Couldn't get this history"
        action={retry}
      >
        {refusal ?? "Couldn't reach the server. Check your connection."} No lookup was used.
      </EmptyState>
    )}
  </View>
);

const styles = StyleSheet.create({ page: { gap: 8, paddingHorizontal: PAGE_PADDING } });
