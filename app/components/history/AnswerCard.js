import { StyleSheet, View } from 'react-native';
import { NOT_NO_HAIL } from '../../../core/history/words.js';
import { useTheme } from '../../context/ThemeContext';
import { ShareIcon } from '../../styles/icons';
import { RADIUS } from '../../styles/metrics';
import { IconButton } from '../shared/IconButton';
import { Heading, Text } from '../shared/Text';
import { Figures } from './Figures';

/** When, how big and how close, over the children. */
export function AnswerCard({ answer: { title, aside, hail, radar }, isCalm, onShare, children }) {
  const { colors } = useTheme();
  return (
    <View
      role="region"
      aria-label="Answer"
      aria-live="polite"
      style={[styles.card, { backgroundColor: colors.card }]}
    >
      <View style={styles.head}>
        <Heading kind="value" bold style={styles.words}>
          {title}
        </Heading>
        {aside !== '' && (
          <Text kind="label" tone="muted" style={styles.words}>
            {aside}
          </Text>
        )}
      </View>
      <Figures hail={hail} radar={radar} />
      {isCalm && (
        <Text kind="caption" tone="muted">
          {NOT_NO_HAIL}
        </Text>
      )}
      {children}
      {onShare && (
        <IconButton
          icon={ShareIcon}
          label="Share as text"
          tone="accentText"
          onPress={onShare}
          style={styles.share}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 16, borderRadius: RADIUS.card },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
    marginRight: 34,
  },
  words: { flexShrink: 1 },
  share: { position: 'absolute', top: 6, right: 8 },
});
