// Serves the backend to the local network, and starts Expo pointed at it.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { ensureInstalled } from './install.js';
import { APP, EXPO_ENV, ROOT } from './run.js';

const lan = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal);
if (!lan) {
  console.error('This computer is on no network that a phone could reach.');
  process.exit(1);
}

ensureInstalled();
const serve = [
  join(ROOT, 'server/cli/main.js'),
  'serve',
  '--host',
  '0.0.0.0',
  ...process.argv.slice(2),
];
const server = spawn(process.execPath, serve, { stdio: ['ignore', 'pipe', 'inherit'] });
server.stdout.pipe(process.stdout);
server.on('exit', (code) => process.exit(code));
process.on('exit', () => server.kill());

server.stdout.on('data', (chunk) => {
  const [, port] = /Serving at \S+:(\d+)/.exec(chunk) ?? [];
  if (!port) return;
  const url = process.env.HAIL_API_URL ?? `http://${lan.address}:${port}`;
  console.log(`The app will use ${url}. Set HAIL_API_URL if the phone cannot reach that.`);
  const expo = spawn(
    process.execPath,
    [createRequire(import.meta.url).resolve('expo/bin/cli'), 'start'],
    {
      cwd: APP,
      env: { ...process.env, ...EXPO_ENV, EXPO_PUBLIC_SERVED_API_URL: url },
      stdio: 'inherit',
    },
  );
  expo.on('exit', (code) => process.exit(code));
  process.on('exit', () => expo.kill());
});
