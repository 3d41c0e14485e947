import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { OUTLOOK_HOUR, OUTLOOK_LEAST_PERCENT } from '../../core/alerts/areas.js';
import { dueOffices } from './dueOffices.js';
import { missingOutlookText, outlookText } from './wording.js';

const NOON = 12;

/** The highest chance anywhere in each office's area, for those with enough to be told. */
async function percentByOffice(outlook, finder) {
  const contours = outlook.areas
    .filter(({ probability }) => probability >= OUTLOOK_LEAST_PERCENT)
    .sort((a, b) => a.probability - b.probability);
  const percents = new Map();
  for (const { probability, polygons } of contours) {
    for (const office of await finder.officesTouching(polygons)) percents.set(office, probability);
  }
  return percents;
}

export async function sendOutlooks(parts) {
  const { services, finder, mailbox } = parts;
  const due = dueOffices(parts, 'outlook', OUTLOOK_HOUR, NOON);
  if (due.length === 0) return;

  // It is the same date wherever it is morning, and the storm day of that name starts at 12Z.
  const [{ date }] = due;
  const outlook = services.weather.hailOutlookFor(date);
  const percents = outlook && (await percentByOffice(outlook, finder));
  for (const { key, office, overdue } of due) {
    if (!outlook && !overdue) continue;
    const text = outlook
      ? percents.has(office) && outlookText(percents.get(office), date)
      : missingOutlookText(date);
    mailbox.settle([key], text && { key, kind: 'outlook', office, ...text });
    await letRequestsIn();
  }
}
