import { execFileSync } from 'node:child_process';
import { expect, test } from '@playwright/test';
import { mendedScheduler } from '../app/plugins/backgroundTask.js';
import { APP, EXPO_ENV, ROOT } from '../scripts/run.js';

const jsonFrom = (command, args, cwd, env) =>
  JSON.parse(execFileSync(command, args, { cwd, env: { ...process.env, ...env }, stdio: 'pipe' }));

test('the phone projects get the keys and the address, and only permissions that are used', () => {
  const { extra, _internal } = jsonFrom(
    'npx',
    ['expo', 'config', '--type', 'introspect', '--json'],
    APP,
    {
      ...EXPO_ENV,
      GOOGLE_MAPS_IOS_KEY: 'ios-key',
      GOOGLE_MAPS_ANDROID_KEY: 'android-key',
      HAIL_API_URL: 'https://hail.example',
    },
  );
  const { ios, android } = _internal.modResults;
  const { manifest } = android.manifest;
  const granted = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(extra.apiUrl).toBe('https://hail.example');
  expect(ios.infoPlist).toMatchObject({
    CFBundleDisplayName: 'Hail Report Map',
    GMSApiKey: 'ios-key',
    UIApplicationSceneManifest: { UIApplicationSupportsMultipleScenes: false },
  });
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription']);
  expect(ios.entitlements).toEqual({});
  expect(JSON.stringify(manifest.application)).toContain('android-key');
  expect(granted.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'HIGH_SAMPLING_RATE_SENSORS',
    'INTERNET',
    'VIBRATE',
  ]);
});

test("Android's background task is built from source, mended to find its live run", () => {
  const args = ['expo-modules-autolinking', 'resolve', '--platform', 'android', '--json'];
  const { configuration } = jsonFrom('npx', args, APP);
  expect(configuration.buildFromSource).toEqual(['expo-background-task']);
  expect(mendedScheduler()).not.toContain('firstOrNull');
});

test('the packed file holds the server and the browser app, and no tests', () => {
  const packed = jsonFrom('npm', ['pack', '--dry-run', '--json', '--ignore-scripts'], ROOT);
  const paths = Object.values(packed)[0].files.map(({ path }) => path);
  expect(paths).toEqual(
    expect.arrayContaining(['server/cli/main.js', 'core/geo.js', 'app/dist/index.html']),
  );
  expect(paths.filter((path) => path.endsWith('.woff2'))).toHaveLength(2);
  expect(paths.filter((path) => /\.test\.js$|^app\/(?!dist)/.test(path))).toEqual([]);
});
