import { StyleSheet, View } from 'react-native';
import { joined } from '../../../core/history/dayWords.js';
import { useTheme } from '../../context/ThemeContext';
import { textWidth } from '../../styles/type';
import { Appear } from '../shared/Appear';
import { Press } from '../shared/Press';
import { SizeBadge } from '../shared/SizeBadge';
import { Heading, Text } from '../shared/Text';
import { EstimateBadge } from './EstimateBadge';

function DateLink({ link, hasRadarColumn, onAsk }) {
  const { colors } = useTheme();
  const { title, hail, radar, isNight, evidence } = link;
  const note = joined(link.note, radar?.isAtPin === false && `Radar ${radar.where}`);
  return (
    <Press
      haptic
      onPress={() => onAsk(evidence.question)}
      style={[styles.row, { borderColor: colors.divider }]}
    >
      <View style={styles.words}>
        <Text kind="label" tone={isNight ? 'caution' : 'accentText'} bold>
          {title}
        </Text>
        {note !== '' && (
          <Text kind="caption" tone="muted">
            {note}
          </Text>
        )}
      </View>
      {hail && (
        <Text kind="caption" tone="muted">
          {joined(!hail.inches && hail.short, hail.offset)}
        </Text>
      )}
      {Boolean(hail?.inches) && <SizeBadge inches={hail.inches} />}
      {hasRadarColumn && (
        <View style={styles.radar}>
          {radar && (
            <EstimateBadge inches={radar.inches} role="img" aria-label={radar.long}>
              {radar.signed}
            </EstimateBadge>
          )}
        </View>
      )}
    </Press>
  );
}

/** Other dates, each with what it leads with. A tap asks about one. */
export const DateLinks = ({ title, links, onAsk }) =>
  links.length > 0 && (
    <View role="group" aria-label={title}>
      {title && (
        <Heading kind="label" tone="muted" style={styles.title}>
          {title}
        </Heading>
      )}
      {links.map((link, index) => (
        <Appear key={index} order={index}>
          <DateLink link={link} hasRadarColumn={links.some(({ radar }) => radar)} onAsk={onAsk} />
        </Appear>
      ))}
    </View>
  );

const styles = StyleSheet.create({
  title: { paddingVertical: 4 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 6,
    paddingVertical: 5,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  radar: { minWidth: textWidth(50) },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(96) },
});
