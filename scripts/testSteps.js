import { availableParallelism } from 'node:os';
import { loadTables } from '../server/places/gazetteer/snapshot.js';
import { tempDir } from '../testing/tempDir.js';
import { ensureBrowserBuild } from './browserBuild.js';
import { ensureChromium } from './chromium.js';
import { ensureSqlite } from './install.js';
import { APP, ROOMY_HEAP, exportApp, run, sourceFiles } from './run.js';

function runUnitTests() {
  const tests = sourceFiles('core', 'server', 'scripts').filter((file) =>
    file.endsWith('.test.js'),
  );
  const atOnce = availableParallelism() > 2 ? 3 : 2;
  run(process.execPath, [
    '--test',
    `--test-concurrency=${atOnce}`,
    '--test-reporter=spec',
    ...tests,
  ]);
}

// They catch imports that only a browser accepts. Hermes' compiler is not built for Arm Linux.
function exportPhoneBundles() {
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  // Each worker warms Babel up anew, and no other step waits for this one.
  exportApp([...platforms, '--max-workers', '1', '--output-dir', tempDir(), ...bytecode]);
}

/** In the order in which they start, which puts the longest chain first. */
export const STEPS = {
  sqlite: { run: ensureSqlite },
  tables: { run: loadTables },
  build: { run: ensureBrowserBuild },
  chromium: { run: ensureChromium },
  browser: {
    needs: ['sqlite', 'tables', 'build', 'chromium'],
    run: () => run('npx', ['playwright', 'test']),
  },
  phone: { run: () => run('npx', ['jest'], { cwd: APP, env: ROOMY_HEAP }) },
  bundles: { run: exportPhoneBundles },
  unit: { needs: ['sqlite', 'tables'], run: runUnitTests },
  lint: { run: () => run('npm', ['run', '--silent', 'lint'], { env: ROOMY_HEAP }) },
};
