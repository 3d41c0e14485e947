import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { savedWords } from '../../../core/history/dayWords.js';
import { useTheme } from '../../context/ThemeContext';
import { ClockIcon, WifiOffIcon } from '../../styles/icons';
import { Notice } from '../shared/Notice';
import { Text } from '../shared/Text';
import { fetchTimeWords } from './CoverageNotes';

const LoadingNotice = ({ loading: { yearsLoaded, yearsTotal } }) => (
  <Notice caution icon={ClockIcon}>
    Still loading reports{yearsTotal > 0 && `: ${yearsLoaded} of ${yearsTotal} years`}. This fills
    in by itself.
  </Notice>
);

/** Marks the saved copy while the server's answer is awaited. */
export function SavedMark({ history }) {
  const { colors } = useTheme();
  return (
    <View role="status" style={styles.mark}>
      <ActivityIndicator aria-label="Refreshing" color={colors.caution} />
      <Text kind="tiny" tone="caution" style={styles.words}>
        {savedWords(history.fetchedAt)}
      </Text>
    </View>
  );
}

/** What must be known before reading the answer: that it is old, or not all there yet. */
export function HistoryNotices({ history, status: { loading, hasFailed, refusal }, retry }) {
  if (loading) return <LoadingNotice loading={loading} />;
  return (
    history &&
    hasFailed && (
      <Notice caution icon={refusal ? undefined : WifiOffIcon} action={retry}>
        {refusal ? `${refusal} Showing` : 'Offline – showing'} saved data from{' '}
        {fetchTimeWords(history)}.
      </Notice>
    )
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '40%' },
  words: { flexShrink: 1 },
});
