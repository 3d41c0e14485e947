import { hash } from 'node:crypto';
import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { SUMMARY_HOUR } from '../../core/alerts/areas.js';
import { reportFigures } from '../../core/alerts/inbox.js';
import { DAY_MS, HOUR_MS } from '../../core/dates.js';
import { dueOffices } from './dueOffices.js';
import { digestText, summaryText } from './wording.js';

// Older hail is history: an import or a late report of it makes no digest.
export const digestPeriod = (sentAt) => ({ from: sentAt - 12 * HOUR_MS, to: sentAt });

/** The 24 hours to 8 PM, so that a storm late in the evening is in the next day's summary. */
export const summaryPeriod = (until) => ({ from: until - DAY_MS, to: until - 1 });

// A correction is the same hail under a new `id`.
export const eachOnce = (reports) => [
  ...new Map(reports.map((each) => [each.firstId, each])).values(),
];

export const isHail = ({ type }) => type === 'hail';

const reportKey = ({ id }) => `report:${id}`;

export const digestOf = (reports, office) => ({
  kind: 'reportDigest',
  office,
  // After a restore these may overlap a digest that a phone has, so it is told which they are.
  reports: reports.map(({ firstId, sizeIn }) => ({ id: firstId, sizeIn })),
  ...reportFigures(reports),
  ...digestText(reports, office),
});

export const summaryOf = (reports, { office, until, complete }) => ({
  kind: 'summary',
  office,
  ...(reports.length > 0 && reportFigures(reports)),
  ...summaryText(reports, { office, until, complete }),
});

/** One message to each office for the hail that has been reported since the last call. */
export async function sendDigests({ clock, services, finder, mailbox }) {
  const fresh = eachOnce(services.archive.reportsBetween(digestPeriod(clock()))).filter(
    (report) => isHail(report) && !mailbox.isSettled(reportKey(report)),
  );
  if (fresh.length === 0 || finder.mappedOffices().length === 0) return;

  for (const [office, arrived] of await finder.groupByOffice(fresh)) {
    // A correction is news only to an office that it moves the hail to.
    const counted = mailbox.sentTo(office, 'reportDigest').flatMap(({ reports }) => reports);
    const told = new Set(counted.map(({ id }) => id));
    const untold = arrived.filter(({ firstId }) => !told.has(firstId));
    if (untold.length === 0) continue;
    const digest = digestOf(untold, office);
    const key = `reportDigest:${office}:${hash('sha1', JSON.stringify(digest.reports)).slice(0, 16)}`;
    mailbox.send({ key, ...digest });
    await letRequestsIn();
  }
  mailbox.settle(fresh.map(reportKey));
}

export async function sendSummaries(parts) {
  const { services, finder, mailbox } = parts;
  const byDueTime = new Map();
  for (const { key, office, dueAt, overdue } of dueOffices(parts, 'summary', SUMMARY_HOUR, 24)) {
    const period = summaryPeriod(dueAt);
    const complete = services.archive.hasAnsweredFor(period);
    if (!complete && !overdue) continue;
    if (!byDueTime.has(dueAt)) {
      const reports = eachOnce(services.archive.reportsBetween(period));
      byDueTime.set(dueAt, { complete, byOffice: await finder.groupByOffice(reports) });
    }
    // As it stood when the reports were read, since the feed may have answered meanwhile.
    const read = byDueTime.get(dueAt);
    const summary = summaryOf(read.byOffice.get(office) ?? [], {
      office,
      until: dueAt,
      complete: read.complete,
    });
    mailbox.settle([key], { key, ...summary });
    await letRequestsIn();
  }
}
