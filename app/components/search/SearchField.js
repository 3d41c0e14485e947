import { useNavigation } from '@react-navigation/native';
import { useIsDoing } from '../../context/BrowsingContext';
import { ChevronLeftIcon } from '../../styles/icons';
import { IconButton } from '../shared/IconButton';
import { SearchPill } from './SearchPill';

/** `box` comes from useSearchBox. */
export function SearchField({ ref, box, floating }) {
  const navigation = useNavigation();
  const isSearching = useIsDoing('searching');
  return (
    <SearchPill
      ref={ref}
      label="Address, city or ZIP"
      value={box.text}
      isActive={isSearching}
      isBusy={box.search.status === 'loading'}
      floating={floating}
      leading={
        isSearching && (
          <IconButton icon={ChevronLeftIcon} label="Close search" onPress={box.close} />
        )
      }
      // The field is made anew when the window crosses the two-pane width.
      autoFocus={isSearching}
      // The keyboard stays until something is chosen. A browser knows only the older of the two.
      submitBehavior="submit"
      blurOnSubmit={false}
      onFocus={box.open}
      onChangeText={box.type}
      onList={(text) => navigation.navigate('ListReview', { text })}
      onClear={() => box.fill('')}
      onKeyPress={box.pressKey}
      onSubmitEditing={box.submit}
    />
  );
}
