import { gapWarning } from '../../../core/coverage.js';
import { SAMPLE_LABEL } from '../../../core/notices.js';
import { useSampleMode } from '../../hooks/shared/useSampleMode';
import { WifiOffIcon } from '../../styles/icons';
import { Notice } from '../shared/Notice';
import { fetchTimeWords } from './CoverageNotes';

/** What must be known before reading the rows: that they are made up, old or incomplete. */
export function HistoryNotices({ lookup }) {
  const { history, hasFailed, refusal, retry, fuller, isSavedChosen, chooseSaved } = lookup;
  const isFrameMarked = useSampleMode();
  const gaps = gapWarning(history.coverage.gaps);
  const savedOn = fetchTimeWords(fuller ?? history);
  return (
    <>
      {history.coverage.sample && !isFrameMarked && (
        <Notice caution>{SAMPLE_LABEL}: these storms are made up.</Notice>
      )}
      {hasFailed && (
        <Notice caution icon={refusal ? undefined : WifiOffIcon} action={retry}>
          {refusal ? `${refusal} Showing` : 'Offline – showing'} saved data from{' '}
          {fetchTimeWords(history)}. Anything since is not covered.
        </Notice>
      )}
      {gaps && (
        <Notice caution action={!hasFailed && { ...retry, title: 'Refresh' }}>
          {gaps}
        </Notice>
      )}
      {fuller && !isSavedChosen && (
        <Notice action={{ title: 'Show it', onPress: () => chooseSaved(true) }}>
          Your copy saved {savedOn} covers days that the server lacks now, so it was kept.
        </Notice>
      )}
      {isSavedChosen && (
        <Notice action={{ title: 'Show latest', onPress: () => chooseSaved(false) }}>
          This is your copy saved {savedOn}. Anything since is not covered.
        </Notice>
      )}
    </>
  );
}
