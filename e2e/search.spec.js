import { SAMPLE_ADDRESS } from '../core/notices.js';
import { button, expect, expectAccessible, openTab, test } from './support/fixtures.js';
import { placeCard, searchField, searchFor } from './support/search.js';

const row = (page, start) => button(page, new RegExp(`^${start}`));
const status = (page) => page.getByRole('status');
const searchesFor = (q) => (url) => url.pathname === '/geocode' && url.searchParams.get('q') === q;

/** Holds back the reply to `q`. Resolves to `{ asked, release }`. */
async function holdReply(page, q) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(searchesFor(q), (route) => released.then(() => route.continue()));
  return {
    release,
    asked: page.waitForRequest((request) => searchesFor(q)(new URL(request.url()))),
  };
}

test('acceptance 11: a searched ZIP is a recent until Profile clears it', async ({
  page,
  serve,
  openApp,
}) => {
  await openApp(await serve());
  await searchField(page).tap();
  await expect(page.getByText('Type or paste a street address')).toBeVisible();
  await expectAccessible(page);

  await searchFor(page, '02108');
  await expect(placeCard(page)).toContainText('Center of the ZIP code');
  await expectAccessible(page);
  await page.reload();
  await searchField(page).tap();
  await expect(row(page, 'Boston')).toContainText('MA 02108');
  await expectAccessible(page);

  await button(page, 'Close search').tap();
  await openTab(page, 'Profile');
  await button(page, 'Clear recent searches').tap();
  await button(page, /^Clear$/).tap();
  await openTab(page, 'Map');
  await searchField(page).tap();
  await expect(page.getByText('Type or paste a street address')).toBeVisible();
  await expect(row(page, 'Boston')).toHaveCount(0);
});

test('the newest text wins, and the Search key waits for its own reply', async ({
  page,
  serve,
  openApp,
}) => {
  await openApp(await serve());
  const slow = await holdReply(page, 'wic');
  await searchField(page).fill('wic');
  await slow.asked;
  await searchField(page).fill('wichita f');
  await expect(row(page, 'Wichita Falls')).toBeVisible();
  slow.release();
  await expectAccessible(page);
  await expect(row(page, 'Wichita Kansas')).toHaveCount(0);

  await searchField(page).fill('wichita falls tx');
  await expect(status(page)).toHaveText(/^\d results?$/);
  const next = await holdReply(page, 'norman ok');
  await searchField(page).fill('norman ok');
  await searchField(page).press('Enter');
  await next.asked;
  await expect(status(page)).toHaveText('Searching…');
  await expect(row(page, 'Wichita Falls')).toHaveCount(0);
  next.release();
  await expect(placeCard(page).getByRole('heading')).toHaveText('Norman');
});

test('a failure keeps the text and offers Retry, unlike no match', async ({
  page,
  context,
  serve,
  openApp,
}) => {
  await openApp(await serve());
  await searchFor(page, 'tulsa ok');
  await searchField(page).fill('zzqqxx');
  await expect(status(page)).toHaveText('No match');
  await searchField(page).fill('norman');
  await expect(row(page, 'Norman Oklahoma')).toBeVisible();

  await context.setOffline(true);
  await searchField(page).fill('moore ok');
  await expect(
    page.getByRole('alert').filter({ hasText: "Couldn't reach the server." }),
  ).toBeVisible();
  await expect(row(page, 'Norman')).toHaveCount(0);
  await expect(searchField(page)).toHaveValue('moore ok');
  await expectAccessible(page);

  await searchField(page).fill('tul');
  await row(page, 'Tulsa').tap();
  await expect(placeCard(page)).toContainText('Tulsa');
});

test('a silent server gets 8 seconds, then Retry works', async ({ page, serve, openApp }) => {
  await openApp(await serve());
  const slow = await holdReply(page, 'moore ok');
  await searchField(page).fill('moore ok');
  await slow.asked;
  await expect(page.getByText("Couldn't reach the server.")).toBeVisible();
  slow.release();
  await button(page, 'Retry').tap();
  await expect(row(page, 'Moore Oklahoma')).toBeVisible();
});

test('the demo offers an address, and its recent is marked as sample', async ({
  page,
  serve,
  openApp,
}) => {
  await openApp(await serve(['--sample']));
  await searchField(page).tap();
  await button(page, `Try ${SAMPLE_ADDRESS}`).tap();
  await row(page, '120 Sample St').tap();
  await expect(placeCard(page)).toContainText('Street address');
  await searchField(page).tap();
  await expect(row(page, '120 Sample St')).toContainText('Sample data');
});

test('Use my location says how accurate the fix is', async ({ page, context, serve, openApp }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 35.2226, longitude: -97.4395, accuracy: 30 });
  await openApp(await serve());
  await searchField(page).tap();
  await button(page, 'Use my location').tap();
  await expect(placeCard(page)).toContainText('Pin near Norman');
  await expect(placeCard(page)).toContainText('within about 100 ft');
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false });

  test('the arrow keys, Enter and Escape work, and a paste is cleaned', async ({
    page,
    serve,
    openApp,
  }) => {
    await openApp(await serve());
    await searchField(page).fill('springfield');
    await searchField(page).press('Enter');
    await expect(status(page)).toHaveText('6 results. Choose the one you mean.');
    const second = await row(page, 'Springfield').nth(1).textContent();
    for (const key of ['ArrowDown', 'ArrowDown', 'ArrowDown', 'ArrowUp']) {
      await page.keyboard.press(key);
    }
    await expectAccessible(page);
    await page.keyboard.press('Enter');
    await expect(placeCard(page)).toContainText(second.split(' · ')[0]);

    await searchField(page).focus();
    await page.keyboard.insertText('Moore\nOklahoma\n');
    await expect(row(page, 'Moore Oklahoma')).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(row(page, 'Moore Oklahoma')).toHaveCount(0);
    await expect(placeCard(page)).toContainText('Springfield');
    await expectAccessible(page);
  });
});

test('typed text stays, and typing goes on, as the window crosses the two-pane width', async ({
  page,
  serve,
  openApp,
}) => {
  await openApp(await serve());
  await searchField(page).tap();
  await page.keyboard.type('wich');
  for (const [width, keys, text] of [
    [1000, 'ita', 'wichita'],
    [390, ' f', 'wichita f'],
  ]) {
    await page.setViewportSize({ width, height: 844 });
    await expect(page.getByTestId('search-dock')).toHaveCount(width < 760 ? 1 : 0);
    await page.keyboard.type(keys);
    await expect(searchField(page)).toHaveValue(text);
  }
  await expect(row(page, 'Wichita Falls')).toBeVisible();
});

test('a search in one tab loses nothing that another has kept', async ({
  page,
  context,
  serve,
  openApp,
}) => {
  const server = await serve();
  await openApp(server);
  await searchFor(page, 'tulsa ok');
  const other = await context.newPage();
  await other.goto(server.url);
  await searchFor(other, 'moore ok');
  await button(other, 'Keep this address').tap();
  await other.close();

  await searchFor(page, 'norman ok');
  await page.reload();
  await searchField(page).tap();
  await expect(button(page, 'Stop keeping Moore, OK')).toBeVisible();
});
