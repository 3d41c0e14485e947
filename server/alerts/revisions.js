// Reports arrive late and are corrected, so digests and summaries are kept true while they last.
import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { MESSAGE_DAYS, SUMMARY_HOUR } from '../../core/alerts/areas.js';
import { DAY_MS } from '../../core/dates.js';
import { lastStruck } from './dueOffices.js';
import {
  digestOf,
  digestPeriod,
  eachOnce,
  isHail,
  summaryOf,
  summaryPeriod,
} from './reportMessages.js';

// The oldest message looks back a day, and a correction can move a report back by two more.
const REPORT_DAYS = MESSAGE_DAYS + 3;

async function reportsTo(now, archive) {
  const days = [];
  for (let from = now - REPORT_DAYS * DAY_MS; from <= now; from += DAY_MS) {
    days.push(archive.reportsBetween({ from, to: from + DAY_MS - 1 }));
    await letRequestsIn();
  }
  return eachOnce(days.flat());
}

function revisedDigest(sent, reports, { code }) {
  const counted = new Set(sent.reports.map(({ id }) => id));
  const standing = reports.filter((report) => isHail(report) && counted.has(report.firstId));
  const withdrawn = sent.reports
    .filter(({ id }) => !standing.some(({ firstId }) => firstId === id))
    .map(({ id }) => ({ id, withdrawn: true }));
  const digest = digestOf(standing, code);
  return {
    period: digestPeriod(sent.sentAt),
    message: { ...digest, key: sent.key, reports: [...digest.reports, ...withdrawn] },
  };
}

function revisedSummary({ key, sentAt }, reports, { code, zone }) {
  const until = lastStruck(SUMMARY_HOUR, zone, sentAt);
  const period = summaryPeriod(until);
  const within = reports.filter(({ occurredAtUtc }) => {
    const time = Date.parse(occurredAtUtc);
    return time >= period.from && time <= period.to;
  });
  return {
    period,
    message: { key, ...summaryOf(within, { office: code, until, complete: true }) },
  };
}

/** Returns a function that rewrites what the archive's latest update has changed. */
export function createReviser({ clock, services, finder, mailbox }) {
  let revisedFor;

  return async function revise() {
    const { archive } = services;
    const { updatedAt } = archive.coverage();
    const offices = finder.mappedOffices();
    if (updatedAt === revisedFor || offices.length === 0) return;

    const byOffice = await finder.groupByOffice(await reportsTo(clock(), archive));
    for (const office of offices) {
      // What was read is then out of date, and the next call starts again.
      if (archive.coverage().updatedAt !== updatedAt) return;
      const reports = byOffice.get(office.code) ?? [];
      const digests = mailbox
        .sentTo(office.code, 'reportDigest')
        // One in the store's first format does not list its reports.
        .filter((sent) => sent.reports.length > 0)
        .map((sent) => revisedDigest(sent, reports, office));
      const summaries = mailbox
        .sentTo(office.code, 'summary')
        .map((sent) => revisedSummary(sent, reports, office));
      for (const { period, message } of [...digests, ...summaries]) {
        // A report that is missing from an archive with gaps has not been withdrawn.
        if (archive.hasAnsweredFor(period)) mailbox.rewrite(message);
      }
      await letRequestsIn();
    }
    revisedFor = updatedAt;
  };
}
