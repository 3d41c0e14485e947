import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { FLOATING_SHADOW, RADIUS } from '../../../styles/metrics';
import { Notice } from '../../shared/Notice';
import { Tip } from '../../shared/Tip';
import { FoldedNotices } from './FoldedNotices';
import { Legend, LoadingPill } from './Legend';

const GAP = 8;
const LEGEND_HEIGHT = 44 + GAP;
const NOTICE = { padding: 24, line: 19, letter: 7.5, besideWords: 56, button: 70 };

/** Judged from the words, since to measure a notice would be to flash it over the map. */
function heightOf({ text, action }, width, fontScale) {
  const across = width - NOTICE.besideWords - (action ? NOTICE.button : 0);
  const lines = Math.ceil((text.length * NOTICE.letter * fontScale) / across);
  return NOTICE.padding + lines * NOTICE.line * fontScale;
}

/**
 * The legend, and the `notices` or else the `tip`. Where they would take more than `room`
 * (`{ width, height }`) they fold into one row of buttons.
 */
export function MapRemarks({ room, legend, isLoading, notices, tip }) {
  const { fontScale } = useWindowDimensions();
  const plain = { backgroundColor: useTheme().colors.raised };
  const hasPill = isLoading || Boolean(legend);
  const needed = notices.reduce(
    (sum, notice) => sum + heightOf(notice, room.width, fontScale),
    hasPill ? LEGEND_HEIGHT * fontScale : 0,
  );
  const isFolded = needed + GAP > room.height;
  return (
    <>
      {(hasPill || isFolded) && (
        <View style={styles.row}>
          {isLoading ? <LoadingPill /> : legend && <Legend {...legend} isFolded={isFolded} />}
          {isFolded && notices.length > 0 && <FoldedNotices notices={notices} />}
        </View>
      )}
      {!isFolded && (tip || notices.length > 0) && (
        <ScrollView style={styles.card}>
          {notices.map(({ kind, text, ...notice }) => (
            <Notice key={kind} {...notice} style={[styles.part, !notice.caution && plain]}>
              {text}
            </Notice>
          ))}
          {notices.length === 0 && <Tip key={tip} name={tip} style={plain} />}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 6, pointerEvents: 'box-none' },
  card: { ...FLOATING_SHADOW, flexGrow: 0, borderRadius: RADIUS.group },
  part: { borderRadius: 0 },
});
