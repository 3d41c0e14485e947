import { SAMPLE_ADDRESS } from '../core/notices.js';
import config from '../playwright.config.js';
import { NOW, pickArea, toggle } from './support/alerts.js';
import { button, expect, expectAccessible, openTab, test } from './support/fixtures.js';
import { catchPrinting, historyButton, historyRows } from './support/history.js';
import { mapOf } from './support/map.js';
import { searchField, searchFor } from './support/search.js';

// By this name loopback is plain HTTP on a local network, where a browser allows less.
const LAN_HOST = 'hail.test';
const args = [`--host-resolver-rules=MAP ${LAN_HOST} 127.0.0.1`, '--no-proxy-server'];
test.use({ launchOptions: { ...config.use.launchOptions, args } });

/** The demo's messages are scripted on the phone, and the other two are for an operator. */
const BEHIND_NO_SCREEN = ['/messages', '/ready', '/metrics'];

/** Playwright puts its scripts into every frame, and the PDF's frame refuses them. */
const FROM_TEST_SCRIPTS = /^Blocked script execution in 'about:srcdoc'/;

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const tiles = (page, path) => page.locator(`img.leaflet-tile-loaded[src*="${path}?"]`).last();

function watch(page) {
  const seen = { errors: [], paths: new Set() };
  page.on('console', (message) => {
    if (message.type() !== 'error' || FROM_TEST_SCRIPTS.test(message.text())) return;
    seen.errors.push(`${message.text()} ${message.location().url}`);
  });
  page.on('response', (reply) => reply.ok() && seen.paths.add(new URL(reply.url()).pathname));
  return seen;
}

test('in the demo every screen and route shows data, with no error, over plain HTTP', async ({
  page,
  serve,
  fakeAgency,
  openApp,
}) => {
  test.slow();
  const server = await serve(['--sample', '--now', NOW]);
  const seen = watch(page);
  const printed = await catchPrinting(page);
  const back = () => button(page, 'Back').click();
  async function shows(name, ...parts) {
    for (const part of parts) await expect(part, name).toBeVisible();
    await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
  }

  await page.clock.install({ time: NOW });
  const url = server.url.replace('127.0.0.1', LAN_HOST);
  await openApp({ url }, { settings: { isOnboarded: false } });
  expect(await page.evaluate(() => window.isSecureContext)).toBe(false);
  await shows('onboarding', page.getByText(/made up/));
  await button(page, 'Continue without it').click();
  await shows('map', button(mapOf(page), /reports|^Hail/).first());

  await searchField(page).fill('412 Maple St, Norman, OK');
  await shows('real address', page.getByText('The demo has only sample streets.'));
  await searchFor(page, SAMPLE_ADDRESS);
  await shows('place', historyButton(page));
  await historyButton(page).click();
  await shows('history', historyRows(page).first());
  await page.getByRole('group', { name: 'Closest storms' }).getByRole('button').first().click();
  await shows('date', page.getByText('Nearest other dates'));
  await button(page, 'Clear the date').click();

  await button(page, 'Share PDF').click();
  await shows('paywall', heading(page, 'Go Pro'));
  await button(page, /free trial/).click();
  await button(page, 'Create PDF').click();
  expect(await printed()).toContain('Sample St');
  expect(await printed()).not.toMatch(/<script|<[^>]+\son\w+=/);

  await historyRows(page).first().click();
  await shows('day', tiles(page, '/radar/hail'));
  await button(mapOf(page), /^Hail \d/)
    .first()
    .click();
  await expect(button(page, 'Replay radar')).toBeInViewport();
  await shows('report');
  await button(page, 'Replay radar').click();
  await shows('replay', tiles(page, '/radar'));

  await page.reload();
  await searchFor(page, 'Norman, OK');
  await historyButton(page).click();
  await shows('area', page.getByText(/in 10 blocks/).first());
  await expectAccessible(page);
  await button(page, 'See the streets').click();
  await shows('streets', button(page, /100 to 999.*about \d/).first(), tiles(page, '/radar/hail'));
  await expectAccessible(page);
  await button(page, /100 to 999.*about \d/)
    .first()
    .click();
  await shows('street', button(page, 'Back to the streets'), historyButton(page));

  await page.reload();
  await searchFor(page, SAMPLE_ADDRESS);
  await button(page, /^Move pin/).click();
  await expect.poll(() => seen.paths.has('/streets')).toBe(true);
  await shows('move pin');
  const named = page.waitForResponse(/locality/);
  await button(page, 'Set pin').click();
  await named;

  await page.reload();
  await openTab(page, 'Dashboard');
  await button(page, 'Use 120 Sample St').click();
  await shows(
    'dashboard',
    page.getByRole('img', { name: /^Hail risk 30%/ }),
    page.getByRole('img', { name: /May 30: .*high/ }),
    button(page, /May \d+, 2024, \d+ reports/).first(),
    button(page, /^Open radar on the map, \d/),
  );
  await button(page, /^Alerts\..*1 active warning/).click();
  await shows('warnings', button(page, /For Sample County, OK until/));
  await button(page, 'Alert Areas').click();
  await button(page, 'Add area').click();
  await pickArea(page, 'tulsa ok', /^Tulsa, OK/);
  await toggle(page, /^Storm Reports for Tulsa/).click();
  await shows('areas', page.getByText('Norman forecast office (OUN)'));
  await back();
  await back();
  await button(page, /Roof Pitch/).click();
  // Over plain HTTP a browser gives no page its motion sensor.
  await shows('roof pitch', heading(page, 'No motion sensor'));
  await back();

  await button(page, /^Open radar on the map/).click();
  await button(page, 'Layers').click();
  await page.getByRole('radio', { name: 'Severe storms' }).click();
  await button(page, 'Close Layers').click();
  await shows('layers', tiles(page, '/radar'), page.getByText('Enhanced'));
  const tile = new URL(await tiles(page, '/radar').getAttribute('src'), server.url);

  await openTab(page, 'Inbox');
  await shows('inbox', button(page, /Sample: Hail reported/));
  await button(page, /Sample: Hail reported/).click();
  await shows('message', page.getByText(/This message is made up/).last());
  await back();
  await openTab(page, 'Profile');
  await shows('profile', button(page, /Pro trial/));
  for (const name of ['Tips', 'About']) {
    await button(page, name).click();
    await shows(name, page.getByRole('heading', { name, level: 1 }));
    await back();
  }

  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const unseen = Object.keys(paths).filter((path) => paths[path].get && !seen.paths.has(path));
  expect(unseen.sort()).toEqual(BEHIND_NO_SCREEN.sort());
  expect(seen.errors).toEqual([]);

  const otherSite = await fakeAgency({ page: `<!doctype html><img src="${tile}">` });
  await page.goto(`${otherSite.url}/page`);
  expect(await page.locator('img').evaluate((image) => image.naturalWidth)).toBe(256);
});
