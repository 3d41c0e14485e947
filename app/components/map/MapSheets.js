import { useMapFilter } from '../../context/useMapFilter';
import { ReportCard } from './cards/ReportCard';
import { ReportList } from './cards/ReportList';
import { FilterSheet } from './filter/FilterSheet';

/**
 * The one sheet that is open. `sheet` is null, `{ isFilter }`, `{ list: { title, reports } }` or
 * `{ report }`; a report that was opened from a list keeps it, and goes back to it.
 */
export function MapSheets({ sheet, onSheet, range, ageOf, onIsolate }) {
  const filter = useMapFilter();
  const close = () => onSheet(null);
  if (!sheet) return null;
  const { isFilter, list, report } = sheet;
  if (isFilter) return filter && <FilterSheet filter={filter} onClose={close} />;
  if (report) {
    return (
      <ReportCard
        report={report}
        onIsolate={onIsolate && (() => onIsolate(report.stormDay))}
        onClose={() => onSheet(list ? { list } : null)}
      />
    );
  }
  return (
    <ReportList
      {...list}
      range={range}
      ageOf={ageOf}
      onReport={(chosen) => onSheet({ list, report: chosen })}
      onClose={close}
    />
  );
}
