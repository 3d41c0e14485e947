import { StyleSheet, View } from 'react-native';
import { lossLine } from '../../../core/lists/review.js';
import { standInWords } from '../../../core/place.js';
import { nameOf } from '../../../core/search/address.js';
import { useTheme } from '../../context/ThemeContext';
import { PencilIcon } from '../../styles/icons';
import { Press } from '../shared/Press';
import { Text } from '../shared/Text';
import { Tick } from './Tick';

function Reading({ address }) {
  const { title, subtitle } = nameOf(address);
  const loss = lossLine(address);
  return (
    <>
      <Text kind="row">{title}</Text>
      <Text kind="caption">
        {subtitle}
        {address.place.standIn && (
          <Text kind="caption" tone="caution">{` · ${standInWords(address.place).title}`}</Text>
        )}
      </Text>
      {loss !== '' && (
        <Text kind="caption" tone="accentText">
          {loss}
        </Text>
      )}
    </>
  );
}

/** A ListLine: what was read, over what was pasted. */
export function ReviewLine({ line, onTake, onCorrect }) {
  const { colors } = useTheme();
  const { address, pasted, unreadDate, isTaken } = line;
  return (
    <View style={[styles.row, { borderColor: colors.divider }]}>
      <Press onPress={() => onCorrect(line)} style={styles.line}>
        <View style={styles.words}>
          {address && <Reading address={address} />}
          {unreadDate && (
            <Text kind="caption" tone="caution" numberOfLines={1}>
              {`Not read as a date: ${unreadDate}`}
            </Text>
          )}
          <Text
            kind={address ? 'caption' : 'label'}
            tone={address ? 'muted' : 'text'}
            numberOfLines={2}
          >
            {`Line ${line.line}: ${pasted}`}
          </Text>
        </View>
        {!address && <PencilIcon size={20} color={colors.muted} />}
      </Press>
      {address && (
        <Press
          haptic
          role="checkbox"
          aria-checked={isTaken}
          aria-label={`Keep line ${line.line}`}
          onPress={() => onTake([line], !isTaken)}
          style={styles.box}
        >
          <Tick isOn={isTaken} />
        </Press>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  line: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 12,
    paddingLeft: 8,
  },
  words: { flex: 1, gap: 2 },
  box: { alignItems: 'center', justifyContent: 'center' },
});
