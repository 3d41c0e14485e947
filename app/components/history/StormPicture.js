import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../../core/dates.js';
import { missingSwathWords, subjectOf } from '../../../core/map/sketch.js';
import { swathQuery } from '../../api/swath';
import { useTheme } from '../../context/ThemeContext';
import { LockIcon, MapIcon } from '../../styles/icons';
import { textWidth } from '../../styles/type';
import { Press } from '../shared/Press';
import { Text } from '../shared/Text';
import { Facts } from './Facts';
import { Sketch } from './Sketch';

/** The drawing of an Evidence, with any `facts` beside it. It opens the day's map, and obeys its lock. */
export function StormPicture({ place, evidence, opener, facts }) {
  const { colors } = useTheme();
  const subject = useMemo(() => subjectOf(evidence), [evidence]);
  const { stormDay, swathDay, reports, leading } = subject;
  const isLocked = Boolean(stormDay) && opener.isLocked(stormDay);
  const { data: swath } = useQuery(swathQuery(place, isLocked ? null : swathDay));
  const note = isLocked ? "The day's whole map is in Pro." : missingSwathWords(subject, swath);
  const Icon = isLocked ? LockIcon : MapIcon;
  const drawn = { place, reports: isLocked ? [leading].filter(Boolean) : reports, leading, swath };
  return (
    <>
      <View style={styles.pair}>
        {stormDay ? (
          <Press onPress={() => opener.open(stormDay)} style={styles.picture}>
            <Sketch label={`Map of ${formatDate(stormDay)}${isLocked ? ', Pro' : ''}`} {...drawn} />
            <View style={styles.corner}>
              <Icon size={16} color={colors.accentText} />
            </View>
          </Press>
        ) : (
          <View style={styles.picture}>
            <Sketch label="Rings of 1, 3 and 5 miles" {...drawn} />
          </View>
        )}
        {facts.length > 0 && (
          <View style={styles.words}>
            <Facts facts={facts} />
          </View>
        )}
      </View>
      {note && (
        <Text kind="caption" tone="muted" centered={facts.length === 0}>
          {note}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 21,
    rowGap: 10,
  },
  picture: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(110), maxWidth: 176 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(110), gap: 8 },
  corner: { position: 'absolute', right: 0, bottom: 0 },
});
