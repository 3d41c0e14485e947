import { ensureBrowserBuild } from './browserBuild.js';
import { ensureInstalled } from './install.js';

ensureInstalled();
ensureBrowserBuild();

// In this process, so that Ctrl-C and SIGTERM reach the server.
process.argv.splice(2, 0, 'serve');
await import('../server/cli/main.js');
