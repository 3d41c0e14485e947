import { StyleSheet, View } from 'react-native';
import { formatDate, weekdayOf } from '../../../core/dates.js';
import { formatTemperature } from '../../../core/units.js';
import { useTheme } from '../../context/ThemeContext';
import { useUnits } from '../../context/useSettings';
import {
  CircleQuestionIcon,
  CloudFogIcon,
  CloudIcon,
  CloudLightningIcon,
  CloudRainIcon,
  CloudSnowIcon,
  CloudSunIcon,
  SunIcon,
} from '../../styles/icons';
import { Text } from '../shared/Text';

const SKY_ICONS = {
  thunder: CloudLightningIcon,
  snow: CloudSnowIcon,
  rain: CloudRainIcon,
  fog: CloudFogIcon,
  partly: CloudSunIcon,
  cloudy: CloudIcon,
  clear: SunIcon,
};

function spokenDay({ date, source, summary, highF, lowF, precipChance }, units) {
  const facts = [
    source === null && 'unavailable',
    summary,
    highF !== null && `high ${formatTemperature(highF, units)}`,
    lowF !== null && `low ${formatTemperature(lowF, units)}`,
    precipChance !== null && `${precipChance}% chance of precipitation`,
    source === 'model' && 'model guidance',
  ];
  return `${weekdayOf(date)}, ${formatDate(date, { year: false })}: ${facts.filter(Boolean).join(', ')}`;
}

export function ForecastDay({ day, isToday }) {
  const { colors } = useTheme();
  const units = useUnits();
  const Icon = SKY_ICONS[day.sky] ?? CircleQuestionIcon;
  const degrees = (fahrenheit) =>
    fahrenheit === null ? '—' : formatTemperature(fahrenheit, units);
  const name = isToday
    ? 'Today'
    : `${weekdayOf(day.date).slice(0, 3)} ${Number(day.date.slice(8))}`;
  return (
    <View accessible role="img" aria-label={spokenDay(day, units)} style={styles.day}>
      <Text kind="caption" tone={isToday ? 'text' : 'muted'} bold={isToday}>
        {day.source === 'model' ? `${name}*` : name}
      </Text>
      <View style={styles.icon}>
        <Icon size={30} strokeWidth={1.75} color={day.sky ? colors.accent : colors.muted} />
      </View>
      {day.source === null ? (
        <Text kind="tiny" tone="muted">
          Unavailable
        </Text>
      ) : (
        <>
          <Text kind="row">{degrees(day.highF)}</Text>
          <Text kind="label" tone="muted">
            {degrees(day.lowF)}
          </Text>
          <Text kind="tiny" tone="accentText">
            {day.precipChance === null ? '—' : `${day.precipChance}%`}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { alignItems: 'center', gap: 2, minWidth: 62, paddingHorizontal: 4 },
  icon: { paddingVertical: 6 },
});
