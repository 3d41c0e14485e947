import { splitLabel } from '../../../core/searchText.js';
import { Heading, Text } from '../shared/Text';
import { TopBar } from '../shared/TopBar';

export function HistoryBar({ place, onBack }) {
  const { title, subtitle } = splitLabel(place);
  return (
    <TopBar onBack={onBack}>
      <Heading level={1} aria-label={`Hail history of ${place.label}`} numberOfLines={1} centered>
        {title}
      </Heading>
      {subtitle !== '' && (
        <Text kind="caption" tone="muted" numberOfLines={1} centered>
          {subtitle}
        </Text>
      )}
    </TopBar>
  );
}
