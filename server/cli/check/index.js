import { once, setMaxListeners } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { explain } from '../../errors.js';
import { openServices } from '../services.js';
import { FEEDS } from './feeds.js';
import { clockCheck, folderChecks } from './machine.js';

const PATIENCE_MS = 40_000;
const NO_LOG = { info() {}, warn() {} };

/**
 * @typedef {object} Check
 * @property {string} name
 * @property {(signal: AbortSignal) => Promise<string>} run says how it is well, or throws why not
 * @property {string} cost what its failure means for users
 */

async function outcomeOf({ name, run, cost }, signal) {
  try {
    return { line: `${name}: ${await run(signal)}` };
  } catch (error) {
    const fault = explain(error.errors?.[0] ?? error).replace(/\.$/, '');
    return { line: `${name}: FAILED: ${fault}. ${cost}`, hasFailed: true };
  }
}

const feedCheck = (scratch, { ask, ...feed }) => ({
  ...feed,
  async run(signal) {
    if (scratch.upstream.offline) return 'not asked, because of --offline';
    await Promise.race([ask(scratch), once(signal, 'abort')]);
    signal.throwIfAborted();
    return 'working';
  },
});

/** Prints a line for each agency and each thing on this machine, and throws at the end if any failed. */
export async function check({ dataDir, log }, options, patienceMs = PATIENCE_MS) {
  // The feeds are read by the server's own parts, into a folder that is thrown away.
  const data = await mkdtemp(join(tmpdir(), 'hail-check-'));
  const scratch = openServices({ ...options, data }, NO_LOG);
  const deadline = new AbortController();
  const { signal } = deadline;
  setMaxListeners(0, signal);
  const tooSlow = new Error(`no whole answer came in ${patienceMs / 1000} s`);
  const timer = setTimeout(() => deadline.abort(tooSlow), patienceMs);
  try {
    const feeds = FEEDS.map((feed) => outcomeOf(feedCheck(scratch, feed), signal));
    const outcomes = [
      ...feeds,
      Promise.all(feeds).then(() => outcomeOf(clockCheck(scratch))),
      ...folderChecks(dataDir).map((each) => outcomeOf(each, signal)),
    ];
    let failures = 0;
    for await (const { line, hasFailed } of outcomes) {
      log.info(line);
      if (hasFailed) failures += 1;
    }
    if (failures) throw new Error(`${failures} of ${outcomes.length} checks failed.`);
  } finally {
    clearTimeout(timer);
    await scratch.close();
    await rm(data, { recursive: true, force: true, maxRetries: 3 });
  }
}
