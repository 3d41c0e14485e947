import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const INSPECTOR = fileURLToPath(new URL('./printInspection.js', import.meta.url));

/**
 * Reads a whole database and changes nothing. That takes a process of its own, since a thread that
 * is inside SQLite can't be stopped, and would hold up an exit.
 * @param {AbortSignal} [signal] stops it, with a rejection
 * @returns {Promise<{ format?: number, fault?: Error }>}
 */
export async function inspectDatabase(file, signal) {
  const { stdout } = await promisify(execFile)(process.execPath, [INSPECTOR, file], { signal });
  const { format, fault } = JSON.parse(stdout);
  return { format, fault: fault && Object.assign(new Error(), fault, { file }) };
}
