import { StyleSheet, View } from 'react-native';
import { useAddress } from '../../context/BrowsingContext';
import { useTheme } from '../../context/ThemeContext';
import { useAddresses } from '../../hooks/search/useAddresses';
import { Appear } from '../shared/Appear';
import { AddressRow } from './AddressRow';
import { CheckNotice } from './CheckNotice';
import { ResultRow } from './ResultRow';
import { SearchStarters } from './SearchStarters';
import { SearchStatus } from './SearchStatus';

/** What goes with the field: ways to start, then saved addresses, then suggestions. */
export function SearchList({ box }) {
  const { colors } = useTheme();
  const open = useAddress();
  const { remove } = useAddresses();
  const { typed } = box.search;

  return (
    <View>
      {/* Keyed, so that a slow location fix cannot replace a place chosen meanwhile. */}
      {!typed && <SearchStarters key={open?.id} box={box} />}
      {!typed && <CheckNotice />}
      <SearchStatus box={box} />
      {box.rows.map((row, index) => {
        const { key, address } = row;
        const props = {
          address,
          typed,
          isActive: row === box.activeRow,
          onPress: () => box.choose(row),
        };
        return (
          <Appear key={key} order={index}>
            {index > 0 && <View style={[styles.divider, { backgroundColor: colors.divider }]} />}
            {address.id ? (
              <AddressRow {...props} onRemove={address.isKept ? undefined : remove} />
            ) : (
              <ResultRow {...props} onFill={box.fill} />
            )}
          </Appear>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { height: StyleSheet.hairlineWidth, marginLeft: 56, marginRight: 8 },
});
