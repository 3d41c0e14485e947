import { splitLabel } from '../../../core/search/searchText.js';
import { useQuestion } from '../../context/BrowsingContext';
import { SharePdfButton } from '../pdf/SharePdfButton';
import { Heading, Text } from '../shared/Text';
import { TopBar } from '../shared/TopBar';

export function HistoryBar({ place, history, onBack }) {
  const question = useQuestion();
  const { title, subtitle } = splitLabel(place);
  return (
    <TopBar
      onBack={onBack}
      action={history && <SharePdfButton place={place} history={history} question={question} />}
    >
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
