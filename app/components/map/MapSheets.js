import { useOwnFilter } from '../../context/useMapFilter';
import { ReportCard } from './cards/ReportCard';
import { ReportList } from './cards/ReportList';
import { FilterSheet } from './filter/FilterSheet';

/**
 * The sheet that is open. `sheet` is null, `{ isFilter }`, `{ list: { title, reports } }` or
 * `{ report }`; a report that was opened from a list lies over it, so that the list keeps its place.
 */
export function MapSheets({ sheet, onSheet, range, ageOf, onIsolate }) {
  const filter = useOwnFilter();
  const close = () => onSheet(null);
  if (!sheet) return null;
  const { isFilter, list, report } = sheet;
  if (isFilter) return filter && <FilterSheet filter={filter} onClose={close} />;
  return (
    <>
      {list && (
        <ReportList
          {...list}
          range={range}
          ageOf={ageOf}
          isCovered={Boolean(report)}
          onReport={(chosen) => onSheet({ list, report: chosen })}
          onClose={close}
        />
      )}
      {report && (
        <ReportCard
          report={report}
          onIsolate={onIsolate && (() => onIsolate(report.stormDay))}
          onClose={() => onSheet(list ? { list } : null)}
        />
      )}
    </>
  );
}
