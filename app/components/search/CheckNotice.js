import { StyleSheet } from 'react-native';
import { useChecks } from '../../hooks/search/useChecks';
import { Notice, retryAction } from '../shared/Notice';

/** Above the recents: it starts their check, and says if that failed. */
export function CheckNotice() {
  const { query } = useChecks();
  if (!query.isError || !query.isEnabled) return null;
  return (
    <Notice caution action={retryAction(query)} style={styles.notice}>
      {"Couldn't check for new hail."}
    </Notice>
  );
}

const styles = StyleSheet.create({ notice: { marginVertical: 2, borderRadius: 20 } });
