import { View } from 'react-native';
import { useUnits } from '../../context/useSettings';
import { SizeBadge } from '../shared/SizeBadge';
import { Text } from '../shared/Text';
import { EstimateBadge } from './EstimateBadge';

export const Caption = (props) => <Text kind="caption" tone="muted" centered {...props} />;

export function UnitHeading() {
  return <Caption centered={false}>{useUnits() === 'metric' ? 'Millimeters' : 'Inches'}</Caption>;
}

// A screen reader gets the unit and the ring, which the eye takes from the heading.

export const ringCell = ({ cell, long, inches }) => (
  <View role="img" aria-label={long}>
    {inches === null ? (
      <Caption>{cell}</Caption>
    ) : (
      <SizeBadge inches={inches} bare>
        {cell}
      </SizeBadge>
    )}
  </View>
);

export const radarCell = ({ cell, long, inches, isAtPin }) => (
  <View role="img" aria-label={long}>
    {isAtPin ? (
      <EstimateBadge inches={inches} bare>
        {cell}
      </EstimateBadge>
    ) : (
      <Caption>{cell}</Caption>
    )}
  </View>
);
