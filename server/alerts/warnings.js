import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { HOUR_MS, MINUTE_MS } from '../../core/dates.js';
import { unavailable } from '../errors.js';
import { WARNINGS_URL, isInForce, readWarnings } from './warningFeed.js';
import { warningText } from './wording.js';

const STALE_AFTER_MS = 5 * MINUTE_MS;

/** The nation's warnings as of the last good poll, and the messages that they make. */
export function createWarnings({ clock, upstream }, mailbox) {
  let latest = null;

  // Numbers restart each year, and an update does not say in which year its warning began.
  function keyOf({ series, isNew, sentAt }) {
    const year = new Date(sentAt).getUTCFullYear();
    const lastYears = `warning:${year - 1}:${series}`;
    const carriedOver = !isNew && mailbox.endOf(lastYears) > sentAt - 6 * HOUR_MS;
    return carriedOver ? lastYears : `warning:${year}:${series}`;
  }

  async function poll() {
    const reply = await upstream.json(WARNINGS_URL, { timeoutMs: 20_000 });
    const warnings = readWarnings(reply, clock());
    latest = { warnings, polledAt: clock() };

    const keys = warnings.map(keyOf);
    mailbox.endWarningsOtherThan(keys);
    // Sent at every poll, so that it also reaches someone who opts in while it is in force.
    for (const [index, warning] of warnings.entries()) {
      const { office, endsAt, maxHailIn } = warning;
      const key = keys[index];
      mailbox.send({ key, kind: 'warning', office, endsAt, maxHailIn, ...warningText(warning) });
      await letRequestsIn();
    }
  }

  function check(offices) {
    const now = clock();
    if (!latest || now - latest.polledAt > STALE_AFTER_MS) {
      throw unavailable('Warnings from the National Weather Service are not available right now.');
    }
    const active = latest.warnings.filter(
      (warning) => offices.includes(warning.office) && isInForce(warning, now),
    );
    return { activeCount: active.length };
  }

  return { poll, check };
}
