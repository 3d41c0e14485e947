import { tempDir } from '../testing/tempDir.js';
import { ensureBrowserBuild } from './browserBuild.js';
import { ensureChromium } from './chromium.js';
import { ensureInstalled } from './install.js';
import { APP, chosenNames, exportApp, run, sourceFiles } from './run.js';

const STEPS = {
  lint: () => run('npm', ['run', '--silent', 'lint']),
  unit() {
    const tests = sourceFiles('core', 'server').filter((file) => file.endsWith('.test.js'));
    run(process.execPath, ['--test', '--test-reporter=spec', ...tests]);
  },
  phone: () => run('npx', ['jest'], { cwd: APP }),
  // They catch imports that only a browser accepts. Hermes' compiler is not built for Arm Linux.
  bundles() {
    const bytecode =
      process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
    exportApp([
      '--platform',
      'ios',
      '--platform',
      'android',
      '--output-dir',
      tempDir(),
      ...bytecode,
    ]);
  },
  browser() {
    ensureChromium();
    ensureBrowserBuild();
    run('npx', ['playwright', 'test']);
  },
};

const names = chosenNames(Object.keys(STEPS), 'step');

ensureInstalled();
for (const name of names) {
  console.log(`\n== ${name}`);
  STEPS[name]();
}
