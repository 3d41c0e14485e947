import { View } from 'react-native';
import { COVERAGE_NOTE } from '../../../core/notices.js';
import { CircleAlertIcon, MapPinIcon, WifiOffIcon } from '../../styles/icons';
import { EmptyState } from '../shared/EmptyState';
import { Skeleton } from '../shared/Skeleton';

const SKELETON_HEIGHTS = [170, 70, 150];

/** What stands in for a history that is on its way, or is not to be had. */
export const NoHistory = ({ status, retry }) =>
  status.hasFailed ? (
    <Failure {...status} retry={retry} />
  ) : (
    <Skeleton heights={SKELETON_HEIGHTS} label="Loading the hail history" />
  );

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
