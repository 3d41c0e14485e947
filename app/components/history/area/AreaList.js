import { extentWords } from '../../../../core/area/answer.js';
import { useAreaStorms } from '../../../hooks/history/useAreaStorms';
import { Heading } from '../../shared/Text';
import { CoverageNotes } from '../CoverageNotes';
import { HistoryPage } from '../HistoryPage';
import { SubjectLine } from '../SubjectLine';
import { AreaOverview } from './AreaOverview';
import { AreaHeadings, AreaRow } from './AreaRow';

const Line = ({ place, area, evidence }) => <SubjectLine {...extentWords(place, area, evidence)} />;

const Lead = ({ evidence }) =>
  evidence.hailDays.length > 0 && (
    <Heading kind="label" tone="muted">
      Tap a day for its streets
    </Heading>
  );

const Foot = ({ area: { coverage, history } }) => (
  <CoverageNotes
    history={{ ...history, coverage }}
    reach="within a mile of any street in this area"
  />
);

const PARTS = {
  Line,
  Overview: AreaOverview,
  Lead,
  Headings: AreaHeadings,
  Row: AreaRow,
  Foot,
  daysOf: ({ hailDays }) => hailDays,
};

/** The storms of a whole town or ZIP. It takes the props of the HistoryList of its center. */
export function AreaList({ place, visit, refresh, bottomInset }) {
  const storms = useAreaStorms(place, visit, refresh);
  return (
    <HistoryPage
      parts={PARTS}
      place={place}
      visit={visit}
      history={storms.area?.history}
      {...storms}
      bottomInset={bottomInset}
    />
  );
}
