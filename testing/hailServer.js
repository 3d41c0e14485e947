import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { tempDir } from './tempDir.js';

const MAIN = fileURLToPath(new URL('../server/cli/main.js', import.meta.url));

/** Starts the real command, offline unless `args` name a fake agency. */
export function spawnHailServer(args, { env, main = MAIN, nodeArgs = [] } = {}) {
  const network = args.includes('--upstream') ? [] : ['--offline'];
  const child = spawn(process.execPath, [...nodeArgs, main, ...args, ...network], {
    env: { ...process.env, ...env },
  });
  const run = { child, output: '', exited: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (run.output += chunk));
  }
  run.waitFor = (pattern) =>
    new Promise((resolve, reject) => {
      const look = () => pattern.test(run.output) && resolve(pattern.exec(run.output));
      look();
      child.stdout.on('data', look);
      run.exited.then(() => reject(new Error(`hail-server ended early:\n${run.output}`)));
    });
  return run;
}

/** Runs a command to its end. */
export async function runHailServer(args, options) {
  const run = spawnHailServer(args, options);
  return { code: await run.exited, output: run.output };
}

/** Starts `serve` on a free port with no rate limit, and waits for its address. */
export async function startHailServer(args = [], { data = tempDir(), ...options } = {}) {
  const run = spawnHailServer(
    ['serve', '--data', data, '--port', '0', '--rate-limit', '0', ...args],
    options,
  );
  const [, url] = await run.waitFor(/Serving at (\S+)\n/);
  const stop = () => {
    run.child.kill('SIGTERM');
    return run.exited;
  };
  return Object.assign(run, { url, data, stop });
}
