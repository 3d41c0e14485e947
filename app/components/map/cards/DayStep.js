import { StyleSheet } from 'react-native';
import { formatDate } from '../../../../core/dates.js';
import { useTheme } from '../../../context/ThemeContext';
import { useOpenDay } from '../../../hooks/history/useOpenDay';
import { Press } from '../../shared/Press';
import { ProBadge } from '../../shared/ProBadge';
import { Text } from '../../shared/Text';

/** Goes to another `stormDay` of the history of `place`, if there is one. */
export function DayStep({ title, icon: Icon, place, stormDay }) {
  const { colors } = useTheme();
  const { open, isLocked } = useOpenDay(place);
  const locked = Boolean(stormDay) && isLocked(stormDay);
  const label = `${locked ? 'Pro ' : ''}${title} storm day`;
  return (
    <Press
      aria-label={stormDay ? `${label}, ${formatDate(stormDay)}` : label}
      disabled={!stormDay}
      haptic
      onPress={() => open(stormDay)}
      style={styles.step}
    >
      {locked ? <ProBadge /> : <Icon size={22} color={colors.accent} />}
      <Text kind="tiny" tone="accentText">
        {title}
      </Text>
    </Press>
  );
}

const styles = StyleSheet.create({ step: { alignItems: 'center', justifyContent: 'center' } });
