import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { momentLabel } from '../../../core/alerts/inbox.js';
import { countOf } from '../../../core/units.js';
import { useAlerts } from '../../context/AlertsContext';
import { useTheme } from '../../context/ThemeContext';
import { useToday } from '../../context/useClock';
import { useFreshAlerts } from '../../hooks/alerts/useFreshAlerts';
import { BellIcon, ChevronRightIcon, CircleAlertIcon, TriangleAlertIcon } from '../../styles/icons';
import { RADIUS } from '../../styles/metrics';
import { Button } from '../shared/Button';
import { retryAction } from '../shared/Notice';
import { Press } from '../shared/Press';
import { Text } from '../shared/Text';

const CALM = { icon: BellIcon, ground: 'card', ink: 'text', soft: 'muted' };
const ALARMED = { ...CALM, icon: TriangleAlertIcon, ink: 'danger' };
const FAILED = { icon: CircleAlertIcon, ground: 'cautionGround', ink: 'caution', soft: 'caution' };

const countLine = (count) => countOf(count, 'active warning');

/** A count is the headline only while it is current. */
function describe({ areas, query, warnings, last, isForTheseAreas, isCurrent }, today) {
  if (areas.length === 0) {
    return {
      ...CALM,
      title: 'Add an alert area',
      lines: ['See the warnings where you live or work.'],
    };
  }
  const where = areas.length === 1 ? areas[0].name : countOf(areas.length, 'area');
  const time = last && momentLabel(last.checkedAt, today);
  if (isCurrent) {
    const look = warnings.length > 0 ? ALARMED : CALM;
    return { ...look, title: countLine(warnings.length), lines: [where, `Checked ${time}`] };
  }
  const when = isForTheseAreas ? time : `${time}, before your areas changed`;
  const lines = [
    where,
    last ? `Last checked ${when}: ${countLine(last.activeCount)}` : 'Not checked yet',
  ];
  return query.isError
    ? { ...FAILED, title: "Couldn't check", lines }
    : { ...CALM, title: 'Checking for warnings', lines };
}

export function AlertsTile() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { check } = useAlerts();
  const { icon: Icon, ground, ink, soft, title, lines } = describe(check, useToday());
  const hasWarnings = check.areas.length > 0 && check.last?.activeCount > 0;
  const { isError } = check.query;
  useFreshAlerts();

  return (
    <View style={[styles.tile, { backgroundColor: colors[ground] }]}>
      <Press
        aria-label={['Alerts', title, ...lines].join('. ')}
        onPress={() => navigation.navigate(hasWarnings ? 'Warnings' : 'AlertAreas')}
        style={styles.opener}
      >
        <Icon size={26} color={ink === 'text' ? colors.accent : colors[ink]} />
        <View style={styles.words}>
          <Text kind="row" tone={ink}>
            {title}
          </Text>
          {lines.map((line, index) => (
            <Text key={index} kind="caption" tone={soft}>
              {line}
            </Text>
          ))}
        </View>
        {!isError && <ChevronRightIcon size={20} color={colors[soft]} />}
      </Press>
      {isError && (
        <Button
          look="plain"
          small
          aria-label="Retry the check for warnings"
          style={styles.retry}
          {...retryAction(check.query)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.figure },
  opener: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14, padding: 16 },
  retry: { marginLeft: -16 },
  words: { flex: 1, gap: 2 },
});
