import { formatPoint } from '../../../core/place.js';
import { PlaceLinks } from '../shared/PlaceLinks';
import { Tip } from '../shared/Tip';
import { CoverageNotes } from './CoverageNotes';
import { HailHeadings, HailRow } from './HailRow';
import { HistoryOverview } from './HistoryOverview';
import { HistoryPage } from './HistoryPage';
import { ListChoice } from './ListChoice';
import { OtherDates } from './OtherDates';
import { PinLine } from './PinLine';
import { WindHeadings, WindRow } from './WindRow';
import { YearChart } from './YearChart';

const Lead = ({ place, history, evidence, list, onAsk }) => (
  <>
    <OtherDates place={place} history={history} evidence={evidence} onAsk={onAsk} />
    <ListChoice evidence={evidence} list={list} />
    {evidence.kind !== 'date' && list === 'hail' && (
      <YearChart history={history} question={evidence.question} onAsk={onAsk} />
    )}
  </>
);

const Foot = ({ place, history, hasRows }) => (
  <>
    {hasRows && <Tip name="historyDay" />}
    <PlaceLinks point={place} />
    <CoverageNotes history={history} reach={`within 1, 3 and 5 miles of ${formatPoint(place)}`} />
  </>
);

const BOTH = { Line: PinLine, Overview: HistoryOverview, Lead, Foot };
const PARTS = {
  hail: { ...BOTH, Headings: HailHeadings, Row: HailRow, daysOf: ({ hailDays }) => hailDays },
  wind: { ...BOTH, Headings: WindHeadings, Row: WindRow, daysOf: ({ windDays }) => windDays },
};

/** The history of one point. */
export const HistoryList = (props) => <HistoryPage parts={PARTS[props.visit.list]} {...props} />;
