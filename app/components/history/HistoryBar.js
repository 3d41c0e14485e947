import { lookupsLeftWords } from '../../../core/quota.js';
import { useQuota } from '../../hooks/history/useQuota';
import { CalendarSearchIcon } from '../../styles/icons';
import { IconButton } from '../shared/IconButton';
import { Heading, Text } from '../shared/Text';
import { TopBar } from '../shared/TopBar';

/** The title, the lookups left, and the address once that has scrolled away. */
export function HistoryBar({ place, showsAddress, onBack, onFindDate }) {
  const { isPro, isLoaded, left } = useQuota(place);
  const action = onFindDate && (
    <IconButton icon={CalendarSearchIcon} label="Go to a date" onPress={onFindDate} />
  );
  return (
    <TopBar onBack={onBack} action={action}>
      <Heading level={1} numberOfLines={1} centered>
        {showsAddress ? place.label : 'Hail History'}
      </Heading>
      {!isPro && isLoaded && (
        <Text kind="caption" tone="muted" centered>
          {lookupsLeftWords(left)}
        </Text>
      )}
    </TopBar>
  );
}
