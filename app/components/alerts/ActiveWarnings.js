import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { momentLabel } from '../../../core/alerts/inbox.js';
import { useAlerts } from '../../context/AlertsContext';
import { useToday } from '../../context/useClock';
import { Notice } from '../shared/Notice';
import { Skeleton } from '../shared/Skeleton';
import { WarningsDownNotice } from './AlertNotices';
import { MessageRow } from './MessageRow';

/** The warnings that the tile counts, whether or not they are opted in to. */
export function ActiveWarnings() {
  const navigation = useNavigation();
  const { query, warnings, last, isCurrent } = useAlerts().check;
  const today = useToday();
  return (
    <>
      {query.isLoading && <Skeleton heights={[90]} label="Checking for warnings" />}
      <WarningsDownNotice>
        Couldn&apos;t check for warnings.{warnings.length > 0 && ' These may have changed.'}
      </WarningsDownNotice>
      {isCurrent && warnings.length === 0 && (
        <Notice>No active warnings as of {momentLabel(last.checkedAt, today)}.</Notice>
      )}
      {warnings.length > 0 && (
        <View>
          {warnings.map((warning) => (
            <MessageRow
              key={warning.id}
              item={warning}
              today={today}
              onPress={() => navigation.navigate('Warning', { warning })}
            />
          ))}
        </View>
      )}
    </>
  );
}
