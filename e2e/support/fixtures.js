import { test as base, expect } from '@playwright/test';
import axe from 'axe-core';
import { startFakeAgency } from '../../testing/fakeAgency.js';
import { startHailServer } from '../../testing/hailServer.js';
import { storedRecords } from '../../testing/storedRecords.js';
import { sharedServers } from './sharedServers.js';

export { expect };

function seedOnce(pairs) {
  if (localStorage.getItem('seeded')) return;
  for (const [key, text] of [...pairs, ['seeded', 'yes']]) localStorage.setItem(key, text);
}

/** Gives a page the device of `storedRecords(stored)`; a reload keeps what changed. */
export const seedDevice = (page, stored) => page.addInitScript(seedOnce, storedRecords(stored));

// Playwright reads a fixture's needs from its first parameter, so that must be a pattern.
/* eslint no-empty-pattern: off */
const stoppedAfterwards =
  (start, stop) =>
  async ({}, use) => {
    const started = [];
    await use(async (...args) => {
      started.push(await start(...args));
      return started.at(-1);
    });
    await Promise.all(started.map(stop));
  };

export const test = base.extend({
  offlineServers: [
    async ({}, use) => {
      const servers = sharedServers();
      await use(servers);
      await servers.stop();
    },
    { scope: 'worker' },
  ],

  serveAlone: stoppedAfterwards(startHailServer, (server) => server.stop()),

  /**
   * `serve(args, options)` gives the real server. Nothing but installs can change an offline one, so
   * tests share it. One with a fake agency, or with `options`, is this test's alone.
   */
  serve: ({ offlineServers, serveAlone }, use) =>
    use((args = [], options) =>
      options || args.includes('--upstream')
        ? serveAlone(args, options)
        : offlineServers.serve(args),
    ),

  /** `fakeAgency(replies)` starts a fake of the agencies, for `--upstream`. */
  fakeAgency: stoppedAfterwards(startFakeAgency, (fakeAgency) => fakeAgency.close()),

  /** `openApp(server, options)` takes the options of `storedRecords`; a reload keeps what changed. */
  async openApp({ page }, use) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    await use(async (server, stored) => {
      await seedDevice(page, stored);
      await page.goto(server.url);
    });
    expect(errors).toEqual([]);
  },
});

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const button = (page, name) => page.getByRole('button', { name });

/** Fails on any serious or critical finding of axe on what is now on screen. */
export async function expectAccessible(page) {
  // Not as a script tag, which the page's security policy refuses.
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  const serious = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
  expect(serious).toEqual([]);
}
