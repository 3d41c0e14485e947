import { withArea } from '../../core/alerts/areas.js';
import { WARNINGS_PATH, alertsReply } from '../../server/sample/alertFiles.js';
import { countyFileReplies } from '../../testing/alertFiles.js';
import { button, openTab } from './fixtures.js';

/** Late afternoon in Oklahoma, when no daily message is due there. */
export const NOW = '2024-05-21T22:00:00Z';

export const HOME = withArea([], { officeCode: 'OUN', name: 'Home' }, 0)[0];

/** The fake agency's replies for these warnings, and for the county table. */
export const alertFeeds = (warnings = []) => ({
  [WARNINGS_PATH]: alertsReply(warnings),
  ...countyFileReplies(),
});

export const liveArgs = (agency) => ['--upstream', agency.url, '--now', NOW];

export const toggle = (page, name) => page.getByRole('switch', { name });

export async function openAreas(page) {
  await openTab(page, 'Profile');
  await button(page, 'Alert Areas').click();
}

export async function pickArea(page, typed, choice) {
  await page.getByLabel('Town, ZIP code or office').fill(typed);
  await button(page, choice).first().click();
}

/** The areas that the server holds for the install in `page`. Registers it as free, with no news. */
export async function heldAreas(page, server) {
  const installId = await page.evaluate(() => localStorage.getItem('hail:install-id'));
  const reply = await fetch(`${server.url}/install`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${installId}`, 'content-type': 'application/json' },
    body: JSON.stringify({ newsOptIn: false, proUntil: null }),
  });
  return (await reply.json()).areas;
}
