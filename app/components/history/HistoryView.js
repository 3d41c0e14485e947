import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useVisit } from '../../context/HistoryContext';
import { useLayout } from '../../context/useLayout';
import { useHistory } from '../../hooks/history/useHistory';
import { CircleAlertIcon, WifiOffIcon } from '../../styles/icons';
import { PAGE_PADDING } from '../../styles/metrics';
import { EmptyState } from '../shared/EmptyState';
import { Skeleton } from '../shared/Skeleton';
import { HistoryBar } from './HistoryBar';
import { HistoryList } from './HistoryList';
import { PlaceHeading } from './PlaceHeading';

const SKELETON_HEIGHTS = [190, 130, 50, 150];

/** The current visit's history, for the screen and for the wide pane. */
export function HistoryView({ onBack, bottomInset }) {
  const { visit } = useVisit();
  const { insets } = useLayout();
  const lookup = useHistory();
  const dateField = useRef(null);
  const [isPastAddress, setPastAddress] = useState(false);

  return (
    <View style={styles.view}>
      <HistoryBar
        place={visit.place}
        showsAddress={isPastAddress}
        onBack={onBack}
        onFindDate={lookup.history && (() => dateField.current?.focus())}
      />
      {lookup.history ? (
        <HistoryList
          lookup={lookup}
          dateField={dateField}
          bottomInset={bottomInset ?? insets.bottom}
          onPastAddress={setPastAddress}
        />
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={styles.waiting}>
          <PlaceHeading place={visit.place} />
          {lookup.hasFailed ? (
            <Failure lookup={lookup} />
          ) : (
            <Skeleton heights={SKELETON_HEIGHTS} label="Loading the hail history" />
          )}
        </ScrollView>
      )}
    </View>
  );
}

const Failure = ({ lookup: { refusal, retry } }) => (
  <View role="alert">
    <EmptyState
      icon={refusal ? CircleAlertIcon : WifiOffIcon}
      title="Couldn't get this history"
      action={retry}
    >
      {refusal ?? "Couldn't reach the server. Check your connection."} No lookup was used.
    </EmptyState>
  </View>
);

const styles = StyleSheet.create({
  view: { flex: 1 },
  waiting: { gap: 20, paddingHorizontal: PAGE_PADDING, paddingTop: 12 },
});
