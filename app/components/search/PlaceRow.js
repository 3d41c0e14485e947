import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { SAMPLE_LABEL } from '../../../core/notices.js';
import { exactnessOf } from '../../../core/place.js';
import { matchedRuns } from '../../../core/search/searchText.js';
import { useTheme } from '../../context/ThemeContext';
import { BuildingIcon, HashIcon, HouseIcon, MapPinIcon, RouteIcon } from '../../styles/icons';
import { RADIUS } from '../../styles/metrics';
import { Badge } from '../shared/Badge';
import { Press } from '../shared/Press';
import { RoundIcon } from '../shared/RoundIcon';
import { Text } from '../shared/Text';

const KIND_ICONS = {
  address: HouseIcon,
  street: RouteIcon,
  zip: HashIcon,
  city: BuildingIcon,
  point: MapPinIcon,
};

const Matched = ({ text, typed, ...props }) =>
  typed === ''
    ? text
    : matchedRuns(text, typed).map((run, index) => (
        <Text key={index} bold={run.isMatch} {...props}>
          {run.text}
        </Text>
      ));

/**
 * A result or a saved address, under its `name`, with what was `typed` in bold. The children go
 * under the words, and `actions` at the end. An `icon` of null leaves that out.
 */
export function PlaceRow({
  place,
  name,
  typed = '',
  icon = KIND_ICONS[place.precision],
  isActive,
  actions,
  onPress,
  children,
}) {
  const { colors } = useTheme();
  const row = useRef(null);
  const { title, subtitle } = name;
  // An address speaks for itself; anything else says what it is.
  const kind = place.precision === 'address' ? '' : exactnessOf(place).title;

  // Only a browser's arrow keys make a row active.
  useEffect(() => {
    if (isActive) row.current.scrollIntoView({ block: 'nearest' });
  }, [isActive]);

  return (
    <View ref={row} style={[styles.row, isActive && { backgroundColor: colors.tint }]}>
      <Press haptic onPress={onPress} style={styles.choice}>
        {icon && <RoundIcon icon={icon} size={36} />}
        <View style={styles.words}>
          <Text kind="row">
            <Matched kind="row" text={title} typed={typed} />
          </Text>
          <Text kind="caption" tone="muted">
            <Matched kind="caption" tone="muted" text={subtitle} typed={typed} />
            {subtitle && kind && ' · '}
            {kind}
          </Text>
          {place.sample && <Badge title={SAMPLE_LABEL} />}
          {children}
        </View>
      </Press>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.group },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 72,
    paddingVertical: 8,
    paddingLeft: 8,
  },
  words: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
