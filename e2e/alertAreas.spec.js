import { withArea } from '../core/alerts/areas.js';
import { WARNINGS_PATH, alertMessage } from '../server/sample/alertFiles.js';
import { writeCountyFile } from '../testing/alertFiles.js';
import {
  HOME,
  NOW,
  alertFeeds,
  heldAreas,
  liveArgs,
  openAreas,
  pickArea,
  toggle,
} from './support/alerts.js';
import { button, expect, expectAccessible, openTab, test } from './support/fixtures.js';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const tile = (page) => button(page, /^Alerts\./);
const withCounties = () => ['--import', writeCountyFile()];

async function serveWarnings({ serve, fakeAgency }, warnings) {
  const server = await serve(liveArgs(await fakeAgency(alertFeeds(warnings))));
  await expect
    .poll(async () => (await fetch(`${server.url}/alerts/check?areas=OUN`)).ok)
    .toBe(true);
  return server;
}

test('acceptance 6: with the network off the tile says so, with the last success', async ({
  page,
  context,
  serve,
  fakeAgency,
  openApp,
}) => {
  const tornado = alertMessage('NEW.KOUN.TO.W.0001', { at: Date.parse(NOW) });
  const server = await serveWarnings({ serve, fakeAgency }, [tornado]);
  await page.clock.install({ time: NOW });
  await openApp(server, { records: { areas: [HOME] } });
  await openTab(page, 'Dashboard');
  await expect(tile(page)).toContainText('1 active warning');
  await expect(tile(page)).toContainText('Checked 5:00 PM');

  await openTab(page, 'Map');
  await page.clock.fastForward('02:00');
  await context.setOffline(true);
  await openTab(page, 'Dashboard');
  await expect(tile(page)).toContainText("Couldn't check");
  await expect(tile(page)).toContainText('Last checked 5:00 PM: 1 active warning');
  await expect(page.getByText(/all clear/i)).toHaveCount(0);

  await context.setOffline(false);
  await page.route('**/alerts/check*', (route) => route.abort());
  await page.reload();
  await openTab(page, 'Dashboard');
  await expect(tile(page)).toContainText(/Couldn't check.*Last checked 5:00 PM/);

  await page.unrouteAll();
  await page.clock.fastForward('05:00');
  await expect(tile(page)).toContainText(/1 active warning.*Checked 5:0\d PM/);
  await tile(page).click();
  await button(page, /^Tornado Warning\..*For Cleveland, OK.* until 5:\d\d PM CDT/).click();
  await expect(heading(page, 'Tornado Warning')).toBeVisible();
  await expectAccessible(page);
});

test('a warning that ends between checks drops out, and is checked for again', async ({
  page,
  serve,
  fakeAgency,
  openApp,
}) => {
  const warnings = [2, 60].map((minutes, index) =>
    alertMessage(`NEW.KOUN.SV.W.000${index}`, { at: Date.parse(NOW), minutes }),
  );
  const server = await serveWarnings({ serve, fakeAgency }, warnings);
  await page.clock.install({ time: NOW });
  await openApp(server, { records: { areas: [HOME] } });
  await openTab(page, 'Dashboard');
  await expect(tile(page)).toContainText('2 active warnings');

  const unanswered = [];
  await page.route('**/alerts/check*', (route) => unanswered.push(route));
  await page.clock.fastForward('02:10');
  await expect(tile(page)).toContainText('1 active warning');
  await expect.poll(() => unanswered.length).toBe(1);
});

test('a dead warnings feed is not calm weather, on the tile or in the Inbox', async ({
  page,
  serve,
  fakeAgency,
  openApp,
}) => {
  const agency = await fakeAgency({ [WARNINGS_PATH]: { title: 'Unexpected Problem' } });
  await openApp(await serve(liveArgs(agency)), {
    records: { areas: [{ ...HOME, warnings: true }] },
  });
  await openTab(page, 'Dashboard');
  await expect(tile(page)).toContainText(/Couldn't check.*Not checked yet/);
  await openTab(page, 'Inbox');
  await expect(page.getByText("Couldn't check for warnings")).toBeVisible();
});

test('acceptance 7: a second area needs Pro', async ({ page, serve, openApp }) => {
  const server = await serve(withCounties());
  await openApp(server);
  await openTab(page, 'Dashboard');
  await expect(tile(page)).toContainText('Add an alert area');
  await tile(page).click();
  await expectAccessible(page);
  await button(page, 'Add area').click();
  await expectAccessible(page);
  await pickArea(page, '73069', /73069/);
  await expect(page.getByText('Norman forecast office (OUN)')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Add area').click();
  await expect(heading(page, 'Go Pro')).toBeVisible();
  await button(page, /free trial/i).click();
  await pickArea(page, 'moore ok', 'Moore, OK');
  await expect(page.getByText(/already covers Moore, OK/)).toBeVisible();
  await pickArea(page, 'tsa', /TSA office/);
  await expect(heading(page, 'Tulsa, OK')).toBeVisible();

  await page.reload();
  await openAreas(page);
  await expect(page.getByText(/forecast office \(/)).toHaveCount(2);
  await expect
    .poll(() => heldAreas(page, server))
    .toMatchObject([{ officeCode: 'OUN' }, { officeCode: 'TSA' }]);
});

test('a town in a split county offers its offices, and one with no table says so', async ({
  page,
  serve,
  openApp,
}) => {
  await openApp(await serve(withCounties()));
  await openAreas(page);
  await button(page, 'Add area').click();
  await pickArea(page, 'salina ks', 'Salina, KS');
  await expect(page.getByText(/Couldn't find the office for Salina, KS/)).toBeVisible();
  await expect(button(page, /ICT office/)).toHaveCount(2);
  await pickArea(page, 'pahrump', 'Pahrump, NV');
  await expect(heading(page, 'Which office serves Pahrump, NV?')).toBeVisible();
  await button(page, /VEF office/)
    .first()
    .click();
  await expect(heading(page, 'Pahrump, NV')).toBeVisible();
});

test('changes made offline reach the server later', async ({ page, context, serve, openApp }) => {
  const server = await serve();
  const areas = withArea([HOME], { officeCode: 'TSA', name: 'Shop' }, 1);
  await openApp(server, { pro: true, records: { areas } });
  await openAreas(page);
  await expect.poll(() => heldAreas(page, server)).toHaveLength(2);

  await context.setOffline(true);
  await toggle(page, 'Warnings for Home').click();
  await button(page, 'Rename Home').click();
  await page.getByLabel('Name', { exact: true }).fill(' ');
  await expect(button(page, 'Save')).toBeDisabled();
  await expectAccessible(page);
  await page.getByLabel('Name', { exact: true }).fill('A & B <Lot 2>');
  await button(page, 'Save').click();
  await button(page, 'Delete Shop').click();
  await button(page, /^Delete$/).click();
  await expect(page.getByText(/Your areas are saved here/)).toBeVisible();
  expect(await heldAreas(page, server)).toHaveLength(2);

  await context.setOffline(false);
  await expect
    .poll(() => heldAreas(page, server))
    .toMatchObject([{ officeCode: 'OUN', warnings: true }]);
  await expect(page.getByText(/Your areas are saved here/)).toBeHidden();
  await expect(toggle(page, 'Warnings for A & B <Lot 2>')).toBeChecked();
});

test('after Pro lapses the settings stay, and the extra area is paused', async ({
  page,
  serve,
  openApp,
}) => {
  const areas = withArea([{ ...HOME, stormReports: true }], { officeCode: 'TSA', name: 'Shop' }, 1);
  const purchase = { plan: 'monthly', trialEndsAt: null, expiresAt: '2020-01-01T00:00:00.000Z' };
  const check = page.waitForRequest(/alerts\/check/);
  await openApp(await serve(), { records: { areas, purchase } });
  expect((await check).url()).toMatch(/areas=OUN$/);
  await openAreas(page);
  await expect(page.getByText(/^Paused: without Pro/)).toHaveCount(1);
  await expect(toggle(page, 'Storm Reports for Home')).toBeChecked();

  await toggle(page, 'Evening Summary for Home').click();
  await expect(heading(page, 'Go Pro')).toBeVisible();
  await button(page, 'Close').click();
  await expect(toggle(page, 'Evening Summary for Home')).not.toBeChecked();
});
