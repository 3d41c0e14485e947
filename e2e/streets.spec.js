import { addrfeatPath, addrfeatZip } from '../testing/streetFiles.js';
import { button, expect, expectAccessible, test } from './support/fixtures.js';
import { placeCard, searchField, searchFor } from './support/search.js';

test.use({ geolocation: { latitude: 35.2226, longitude: -97.44 }, permissions: ['geolocation'] });

test('Move pin draws the streets once they arrive, and my location is never an old fix', async ({
  page,
  serve,
  fakeAgency,
  openApp,
}) => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const census = await fakeAgency({
    [addrfeatPath('40027')]: (request, response) =>
      released.then(() => response.end(addrfeatZip())),
  });
  await page.addInitScript(() => {
    const { geolocation } = navigator;
    const getFix = geolocation.getCurrentPosition.bind(geolocation);
    geolocation.getCurrentPosition = (onFix, onError, options) => {
      window.lastMaximumAge = options?.maximumAge;
      getFix(onFix, onError, options);
    };
  });
  await openApp(await serve(['--upstream', census.url]));
  const map = page.getByRole('group', { name: 'Map', exact: true });

  await searchFor(page, '35.2226, -97.4405');
  await button(page, 'Move pin').tap();
  await expect(map).toContainText('Getting the streets here');
  release();
  await expect(map).toContainText('Maple St');
  await expect(map.getByRole('status')).toBeEmpty();
  await expectAccessible(page);
  await button(page, 'Cancel').tap();
  await expect(map).not.toContainText('Maple St');

  await searchField(page).tap();
  await button(page, /Use my location/).tap();
  await expect(placeCard(page)).toContainText(/location/i);
  expect(await page.evaluate(() => window.lastMaximumAge)).toBe(0);
});
