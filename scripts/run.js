import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const APP = join(ROOT, 'app');

const GENERATED = ['node_modules', 'dist', 'ios', 'android', '.expo'];

const filesUnder = (dir) =>
  readdirSync(dir, { withFileTypes: true })
    .filter(({ name }) => !GENERATED.includes(name))
    .flatMap((entry) =>
      entry.isDirectory() ? filesUnder(join(dir, entry.name)) : join(dir, entry.name),
    );

export const sourceFiles = (...folders) =>
  folders.flatMap((folder) => filesUnder(join(ROOT, folder))).sort();

/** Runs a command in view, and ends this process with its code if it fails. */
export function run(command, args, { cwd = ROOT, env, stdio = 'inherit' } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio,
    // On Windows, npm and npx are batch files.
    shell: process.platform === 'win32' && command !== process.execPath,
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

/** Those of `known` that the command line names, or all of them if it names none. */
export function chosenNames(known, kind) {
  const named = process.argv.slice(2);
  const unknown = named.find((name) => !known.includes(name));
  if (unknown !== undefined) {
    console.error(`No ${kind} is called "${unknown}". There are: ${known.join(', ')}.`);
    process.exit(2);
  }
  return named.length > 0 ? named : known;
}

/** For the tools that parse all the code. With Node's small default they collect garbage all the time. */
export const ROOMY_HEAP = {
  NODE_OPTIONS: `--max-semi-space-size=128 ${process.env.NODE_OPTIONS ?? ''}`,
};

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

// Expo's progress goes to standard error, so that `npm pack` prints only its file's name.
export const exportApp = (args, env) =>
  run('npx', ['expo', 'export', ...args], {
    cwd: APP,
    env: { ...EXPO_ENV, ...ROOMY_HEAP, CI: '1', ...env },
    stdio: ['ignore', 2, 2],
  });
