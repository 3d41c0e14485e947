import { alertMessage } from '../server/sample/alertFiles.js';
import { lsrReplies } from '../testing/stormFiles.js';
import { HOME, NOW, alertFeeds, liveArgs, openAreas, toggle } from './support/alerts.js';
import { button, expect, expectAccessible, openTab, test } from './support/fixtures.js';

/** The Inbox fetches each time that it is opened. */
const openInboxUntil = (page, locator) =>
  expect(async () => {
    await openTab(page, 'Profile');
    await openTab(page, 'Inbox');
    await expect(locator).toBeVisible({ timeout: 2000 });
  }).toPass();

async function swipeLeft(page, row) {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 30, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 30, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test('acceptance 12: a scripted digest is pushed, and the Inbox shows its figures', async ({
  page,
  serve,
  openApp,
}) => {
  await openApp(await serve(['--sample']), { pro: true, records: { areas: [HOME] } });
  await openAreas(page);
  await toggle(page, 'Storm Reports for Home').click();
  await expect(page.getByText(/Sample: Hail reported: Home/)).toBeVisible();
  await button(page, 'Dismiss message').click();
  await button(page, 'Back').click();
  await openTab(page, 'Inbox, 1 unread');
  await expect(button(page, /Sample: Hail reported/)).toContainText(
    '7 reports, largest hail 1.75 in',
  );
});

test('acceptance 12: hail in the feed reaches the Inbox through the server', async ({
  page,
  serve,
  fakeAgency,
  openApp,
}) => {
  const reports = [{ time: '2024-05-20T22:00Z', sizeIn: 4 }];
  const agency = await fakeAgency({ ...alertFeeds(), ...lsrReplies(reports) });
  const server = await serve(liveArgs(agency));
  const subscribed = page.waitForResponse(/install\/areas\/OUN/);
  await openApp(server, { pro: true, records: { areas: [{ ...HOME, stormReports: true }] } });
  await subscribed;
  await openTab(page, 'Inbox');
  await expect(page.getByText('No messages')).toBeVisible();

  // A start reads the feed at once, which a running server does only every 5 minutes.
  await server.stop();
  await openInboxUntil(page, page.getByText("Couldn't check for new messages"));
  await expect(page.getByText('No messages')).toBeHidden();
  reports.push(
    { time: '2024-05-21T21:30Z', sizeIn: 1 },
    { time: '2024-05-21T21:40Z', sizeIn: 2.75 },
  );
  await serve([...liveArgs(agency), '--port', new URL(server.url).port], { data: server.data });

  const row = button(page, /Hail reported/);
  await openInboxUntil(page, row);
  await expect(row).toContainText('2 reports, largest hail 2.75 in');
  await expect(page.getByText(/Hail reported: Home/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Open$/).click();
  await expect(page.getByText(/In Cleveland, OK, most recently at 4:40 PM CDT/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
});

test('a swipe deletes for good, a deleted area leaves its messages, and they last 14 days', async ({
  page,
  serve,
  fakeAgency,
  openApp,
}) => {
  const warnings = ['NEW.KOUN.TO.W.0001', 'NEW.KOUN.FF.W.0001'].map((vtec) =>
    alertMessage(vtec, { at: Date.parse(NOW) }),
  );
  const agency = await fakeAgency(alertFeeds(warnings));
  const server = await serve(liveArgs(agency));
  const subscribed = page.waitForResponse(/install\/areas\/OUN/);
  await page.clock.install({ time: NOW });
  await openApp(server, { records: { areas: [{ ...HOME, warnings: true }] } });
  await subscribed;
  await server.stop();
  await serve([...liveArgs(agency), '--port', new URL(server.url).port], { data: server.data });

  const [tornado, flood] = [/Tornado Warning/, /Flash Flood Warning/].map((name) =>
    button(page, name),
  );
  await openInboxUntil(page, flood);
  await button(page, 'Dismiss message').click();
  await swipeLeft(page, tornado);
  await button(page, 'Undo').click();
  await swipeLeft(page, tornado);
  await expect(tornado).toBeHidden();

  await page.reload();
  await openAreas(page);
  await button(page, 'Delete Home').click();
  await button(page, /^Delete$/).click();
  await button(page, 'Back').click();
  await openTab(page, 'Inbox, 1 unread');
  await expect(flood).toContainText('Home');
  await expect(tornado).toBeHidden();

  await page.clock.fastForward((14 * 24 + 1) * 3600_000);
  await expect(flood).toBeHidden();
});
