import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { addressOf, exactnessOf, isSpot, standInWords } from '../../../core/place.js';
import { lookupsLeftWords } from '../../../core/search/quota.js';
import { useUnits } from '../../context/useSettings';
import { useLookups } from '../../hooks/history/useLookups';
import { Text } from '../shared/Text';
import { OpeningLine } from './OpeningLine';

/** How exact the pin is, as a line that opens, and the lookups left. */
export function PinLine({ place, locality }) {
  const { left } = useLookups();
  const [isOpen, setOpen] = useState(false);
  const { title, detail } = exactnessOf(place, useUnits());
  const tone = isSpot(place) ? 'muted' : 'caution';
  return (
    <View>
      <View style={styles.line}>
        <OpeningLine isOpen={isOpen} onToggle={setOpen} tone={tone} bold={!isSpot(place)}>
          {place.sample ? 'Made-up address' : title}
        </OpeningLine>
        {left !== null && (
          <Text kind="caption" tone="muted">
            {lookupsLeftWords(left)}
          </Text>
        )}
      </View>
      {(isOpen || place.standIn) && (
        <Text kind="caption" tone={tone} style={styles.detail}>
          {place.address && `In place of ${place.address}. `}
          {isOpen && locality && !addressOf(place) && `Near ${locality.town}, ${locality.county}. `}
          {isOpen ? detail : `${standInWords(place).title}.`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  detail: { marginTop: -8, marginBottom: 8 },
});
