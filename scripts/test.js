import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { ensureUnpacked } from './install.js';
import { chosenNames } from './run.js';
import { runSideBySide, withNeeds } from './sideBySide.js';
import { STEPS } from './testSteps.js';

const STEPS_URL = new URL('./testSteps.js', import.meta.url).href;
const named = chosenNames(Object.keys(STEPS), 'step');

/** Each step has a process of its own, and its output is shown whole, when it ends. */
async function perform(name) {
  console.log(`== ${name}: started`);
  const startedAt = Date.now();
  const code = `(await import(${JSON.stringify(STEPS_URL)})).STEPS.${name}.run()`;
  const step = spawn(process.execPath, ['--input-type=module', '--eval', code], {
    stdio: named.length === 1 ? 'inherit' : ['ignore', 'pipe', 'pipe'],
  });
  const output = [];
  for (const stream of [step.stdout, step.stderr])
    stream?.on('data', (chunk) => output.push(chunk));
  const [status] = await once(step, 'close');
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  console.log(
    `${Buffer.concat(output)}== ${name}: ${status === 0 ? 'passed' : 'FAILED'} in ${seconds} s`,
  );
  return status === 0;
}

ensureUnpacked();
const failed = await runSideBySide(STEPS, withNeeds(STEPS, named), availableParallelism(), perform);
console.log(failed.length > 0 ? `\nDid not pass: ${failed.join(', ')}.` : '\nAll passed.');
process.exitCode = failed.length > 0 ? 1 : 0;
