import { momentLabel } from '../../../core/alerts/inbox.js';
import { useAlerts } from '../../context/AlertsContext';
import { useToday } from '../../context/useClock';
import { Notice, retryAction } from '../shared/Notice';
import { Skeleton } from '../shared/Skeleton';
import { MessageText } from './MessageText';

/** The warnings that the tile counts, whether or not they are opted in to. */
export function ActiveWarnings() {
  const { areas, query, last, isCurrent } = useAlerts().check;
  const today = useToday();
  const warnings = (query.data?.warnings ?? []).map((warning) => ({
    ...warning,
    kind: 'warning',
    areaName: areas.find(({ id }) => id === warning.areaId).name,
  }));
  return (
    <>
      {query.isLoading && <Skeleton heights={[200]} label="Checking for warnings" />}
      {query.isError && (
        <Notice caution action={retryAction(query)}>
          Couldn&apos;t check for warnings.{warnings.length > 0 && ' These may have changed.'}
        </Notice>
      )}
      {isCurrent && warnings.length === 0 && (
        <Notice>No active warnings as of {momentLabel(last.checkedAt, today)}.</Notice>
      )}
      {warnings.map((warning) => (
        <MessageText key={warning.id} item={warning} />
      ))}
    </>
  );
}
