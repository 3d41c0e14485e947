// The words of each message. The phone adds the area's name, and gives sizes in the user's units.
import { OFFICE_BY_CODE } from '../../core/alerts/offices.js';
import { formatDate } from '../../core/dates.js';
import { clockInZone } from '../../core/localTime.js';
import { countOf } from '../../core/units.js';

const MAX_BODY_LENGTH = 3000;
const MOST_COUNTIES_NAMED = 12;
const PRELIMINARY = 'Reports are preliminary and may contain errors.';

const paragraphs = (...parts) => parts.filter(Boolean).join('\n\n').slice(0, MAX_BODY_LENGTH);
const clockAt = (time, office) => clockInZone(time, OFFICE_BY_CODE.get(office).zone);

function momentAt(time, office) {
  const { date, label } = clockAt(time, office);
  return `${label} on ${formatDate(date, { year: false })}`;
}

// The agency breaks its lines for a teleprinter.
const unwrap = (text) => text.replace(/(?<!\n)\n(?!\n)/g, ' ');

function countyList(reports) {
  const names = [...new Set(reports.map(({ county, state }) => `${county}, ${state}`))].sort();
  const others = names.length - MOST_COUNTIES_NAMED;
  const named = names.slice(0, MOST_COUNTIES_NAMED).join('; ');
  return others > 0 ? `${named}; and ${others} more` : named;
}

export const warningText = ({ event, office, endsAt, counties, description, instruction }) => ({
  title: event,
  body: paragraphs(
    `For ${counties}${endsAt === null ? '' : ` until ${momentAt(endsAt, office)}`}.`,
    unwrap(instruction),
    unwrap(description),
  ),
});

/** The feed drops a warning without saying which of the two befell it. */
export const endedWarningText = ({ event, office, counties }, endedBy) => ({
  title: `${event}, ended early`,
  body: `Canceled or allowed to expire by ${momentAt(endedBy, office)}${counties ? `, for ${counties}` : ''}.`,
});

export const outlookText = (percent, date) => ({
  title: `${percent}% hail risk today`,
  body: paragraphs(
    `Part or all of this area has a ${percent}% chance of hail of 1 inch or more within 25 miles of any point.`,
    `From the Storm Prediction Center's outlook for ${formatDate(date)}.`,
  ),
});

export const missingOutlookText = (date) => ({
  title: "Couldn't check today's hail risk",
  body: `The Storm Prediction Center's outlook for ${formatDate(date)} has not arrived. This does not mean that the risk is low.`,
});

export function digestText(reports, office) {
  if (reports.length === 0) {
    return {
      title: 'Hail report withdrawn',
      body: 'The weather service no longer lists this hail in this area.',
    };
  }
  const latest = Math.max(...reports.map((report) => Date.parse(report.occurredAtUtc)));
  return {
    title: 'Hail reported',
    body: paragraphs(
      `In ${countyList(reports)}, most recently at ${momentAt(latest, office)}.`,
      PRELIMINARY,
    ),
  };
}

const countsByType = (reports) =>
  ['hail', 'wind', 'tornado']
    .map((type) => [reports.filter((report) => report.type === type).length, `${type} report`])
    .filter(([count]) => count > 0)
    .map(([count, noun]) => countOf(count, noun))
    .join(', ');

export function summaryText(reports, { office, until, complete }) {
  const period = `in the 24 hours to ${momentAt(until, office)}`;
  if (reports.length > 0) {
    return {
      title: complete ? 'Evening storm summary' : 'Evening storm summary, incomplete',
      body: paragraphs(
        `${countsByType(reports)} ${period}, in ${countyList(reports)}.`,
        !complete && 'The report feed was down for part of that time, so there may be more.',
        PRELIMINARY,
      ),
    };
  }
  return complete
    ? {
        title: 'No storm reports today',
        body: `No hail, wind or tornado report has come in for this area ${period}. Reports can arrive days late, and some storms go unreported.`,
      }
    : {
        title: "Couldn't check today's storm reports",
        body: `The report feed was down ${period}, or for part of them. This does not mean that the day was quiet.`,
      };
}
