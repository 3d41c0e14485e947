import { writeNceiFolder } from '../testing/stormFiles.js';
import { outlookPath } from '../testing/weatherFiles.js';
import { button, expect, expectAccessible, openTab, test } from './support/fixtures.js';
import { IN_NORMAN, serveFeeds, stormyFeeds } from './support/weather.js';

const STORMS = [
  { time: '2024-04-28T22:00Z', sizeIn: 2.75 },
  { time: '2024-04-26T22:00Z', sizeIn: 1.5 },
  { time: '2024-04-02T22:00Z', sizeIn: 1 },
];
const withStorms = () => ['--import', writeNceiFolder(STORMS)];
const picture = (page, name) => page.getByRole('img', { name });

test.use(IN_NORMAN);

test('shows the risk, ten days, the latest storms with their gap, and the radar', async ({
  page,
  serve,
  fakeAgency,
  openApp,
}) => {
  await openApp(await serveFeeds({ page, serve, fakeAgency }, stormyFeeds(), withStorms()));
  await openTab(page, 'Dashboard');
  await expect(picture(page, 'Hail risk 30%, Norman, OK, Tuesday, May 21')).toBeVisible();
  await expect(picture(page, 'May 21: Thunderstorms, high 80°, low 61°')).toBeVisible();
  await expect(picture(page, /day, May \d+:/)).toHaveCount(10);
  await expect(
    page.getByRole('alert').filter({ hasText: /^No data for .* to May 21, 2024/ }),
  ).toBeVisible();
  await expect(button(page, 'Open radar on the map, 3:00 PM')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Open radar on the map').click();
  await expect(page.getByRole('slider', { name: 'Radar time' })).toBeVisible();
  await openTab(page, 'Dashboard');
  await button(page, 'April 28, 2024, 1 report in OK').click();
  await expect(button(page, 'Hail 2.75 inches, April 28, 2024')).toBeVisible();
  await expect(button(page, 'Hail 1.50 inches')).toBeHidden();
});

test('a part whose feed is down says so, and the others stand', async ({
  page,
  serve,
  fakeAgency,
  openApp,
}) => {
  const feeds = { ...stormyFeeds(), [outlookPath(1, 'hail')]: '<html>Error</html>' };
  await openApp(await serveFeeds({ page, serve, fakeAgency }, feeds));
  await openTab(page, 'Dashboard');
  await expect(page.getByRole('heading', { name: 'Risk unavailable' })).toBeVisible();
  await expect(page.getByText("Couldn't load the latest storms.")).toBeVisible();
  await expect(picture(page, /day, May \d+:/)).toHaveCount(10);
  await expect(button(page, 'Open radar on the map, 3:00 PM')).toBeVisible();
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectAccessible(page);
});
