import { hash } from 'node:crypto';
import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { SUMMARY_HOUR } from '../../core/alerts/areas.js';
import { reportFigures } from '../../core/alerts/inbox.js';
import { DAY_MS, HOUR_MS } from '../../core/dates.js';
import { stormDayOf } from '../../core/stormDay.js';
import { dueOffices } from './dueOffices.js';
import { digestText, summaryText } from './wording.js';

// Older hail is history: an import or a late report of it tells nobody.
const DIGEST_WINDOW_MS = 12 * HOUR_MS;

// A correction is the same hail under a new `id`.
const reportKey = ({ firstId }) => `report:${firstId}`;
const eachOnce = (reports) => [...new Map(reports.map((each) => [each.firstId, each])).values()];

/** One message to each office for the hail that has been reported since the last call. */
export async function sendDigests({ clock, services, finder, mailbox }) {
  const now = clock();
  const recent = services.archive.reportsBetween({ from: now - DIGEST_WINDOW_MS, to: now });
  const fresh = eachOnce(recent).filter(
    (report) => report.type === 'hail' && !mailbox.isSettled(reportKey(report)),
  );
  if (fresh.length === 0 || finder.mappedOffices().length === 0) return;

  for (const [office, reports] of await finder.groupByOffice(fresh)) {
    // After a restore these may overlap a digest that a phone has, so it is told which they are.
    const counted = reports.map(({ firstId, sizeIn }) => ({ id: firstId, sizeIn }));
    const key = `reportDigest:${office}:${hash('sha1', JSON.stringify(counted)).slice(0, 16)}`;
    const digest = {
      key,
      kind: 'reportDigest',
      office,
      reports: counted,
      ...reportFigures(reports),
      ...digestText(reports, office),
    };
    mailbox.settle([key, ...reports.map(reportKey)], digest);
    await letRequestsIn();
  }
  // Also those that lie in no office's area.
  mailbox.settle(fresh.map(reportKey));
}

function coversDayTo(until, { gaps }) {
  const [first, last] = [stormDayOf(until - DAY_MS), stormDayOf(until)];
  return !gaps.some(({ from, to }) => from <= last && to >= first);
}

/** The 24 hours to 8 PM, so that a storm late in the evening is in the next day's summary. */
export async function sendSummaries(parts) {
  const { services, finder, mailbox } = parts;
  const byDueTime = new Map();
  for (const { key, office, dueAt, overdue } of dueOffices(parts, 'summary', SUMMARY_HOUR, 24)) {
    const complete = coversDayTo(dueAt, services.archive.coverage());
    if (!complete && !overdue) continue;
    if (!byDueTime.has(dueAt)) {
      const reports = services.archive.reportsBetween({ from: dueAt - DAY_MS, to: dueAt - 1 });
      byDueTime.set(dueAt, await finder.groupByOffice(eachOnce(reports)));
    }
    const reports = byDueTime.get(dueAt).get(office) ?? [];
    const figures = reports.length > 0 ? reportFigures(reports) : {};
    const text = summaryText(reports, { office, until: dueAt, complete });
    mailbox.settle([key], { key, kind: 'summary', office, ...figures, ...text });
    await letRequestsIn();
  }
}
