import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { HOUR_MS, MINUTE_MS } from '../../core/dates.js';
import { isRecent } from '../clock.js';
import { unavailable } from '../errors.js';
import { WARNINGS_URL, isInForce, isTornado, readWarnings } from './warningFeed.js';
import { endedWarningText, warningText } from './wording.js';

const STALE_AFTER_MS = 5 * MINUTE_MS;

/** The nation's warnings as of the last good poll, and the messages that they make. */
export function createWarnings({ clock, upstream, sample }, mailbox) {
  let latest = null;

  // Numbers restart each year, and an update does not say in which year its warning began.
  function keyOf({ series, isNew, sentAt }) {
    const year = new Date(sentAt).getUTCFullYear();
    const lastYears = `warning:${year - 1}:${series}`;
    const carriedOver = !isNew && mailbox.endOf(lastYears) > sentAt - 6 * HOUR_MS;
    return carriedOver ? lastYears : `warning:${year}:${series}`;
  }

  function messageOf(warning) {
    const { office, endsAt, maxHailIn, counties, threat } = warning;
    const facts = { key: keyOf(warning), office, endsAt, maxHailIn, counties, threat };
    return { ...facts, ...warningText(warning) };
  }

  /** Sent at every poll, so that a warning also reaches someone who opts in while it is in force. */
  async function mail({ warnings, polledAt }, previous) {
    const inForce = warnings.map(messageOf);
    // It takes two polls to end one: a poll can fall between the two parts of a partial cancel.
    const listed = new Set([...warnings, ...(previous?.warnings ?? [])].map(keyOf));
    const ended = mailbox
      .openWarnings()
      .filter(({ key }) => previous && !listed.has(key))
      .map((open) => ({ ...open, endsAt: polledAt, ...endedWarningText(open, previous.polledAt) }));
    for (const message of [...inForce, ...ended]) {
      mailbox.send({ kind: 'warning', ...message });
      await letRequestsIn();
    }
  }

  async function poll() {
    const reply = await upstream.json(WARNINGS_URL, { timeoutMs: 20_000 });
    const previous = latest;
    latest = { warnings: readWarnings(reply, clock()), polledAt: clock() };
    if (!sample) await mail(latest, previous);
  }

  /** `checkedAt` is when the feed last answered. Tornado warnings come first, then the newest. */
  function check(offices) {
    const now = clock();
    if (!isRecent(latest?.polledAt, now, STALE_AFTER_MS)) {
      throw unavailable('Warnings from the National Weather Service are not available right now.');
    }
    const active = latest.warnings
      .filter((warning) => offices.includes(warning.office) && isInForce(warning, now))
      .sort((a, b) => isTornado(b) - isTornado(a) || b.sentAt - a.sentAt);
    return {
      activeCount: active.length,
      checkedAt: new Date(latest.polledAt).toISOString(),
      warnings: active.map((warning) => ({
        id: keyOf(warning),
        areaId: warning.office,
        ...warningText(warning),
        maxHailIn: warning.maxHailIn,
        sentAt: new Date(warning.sentAt).toISOString(),
        endsAt: warning.endsAt && new Date(warning.endsAt).toISOString(),
      })),
    };
  }

  return { poll, check };
}
