import { readFile } from 'node:fs/promises';
import { SAMPLE_ADDRESS } from '../core/notices.js';
import { button, expect, expectAccessible, test } from './support/fixtures.js';
import { pasteInto } from './support/lists.js';
import { searchField } from './support/search.js';

test('rows pasted into the bar are kept, and exported with their answers after a purchase', async ({
  page,
  serve,
  openApp,
}) => {
  await openApp(await serve(['--sample']));
  await pasteInto(
    searchField(page),
    `Claim #\tAddress\n0017\t${SAMPLE_ADDRESS}\nB-22\t1 Elm St, Boston MA 02108`,
  );
  await expect(page.getByRole('heading', { name: 'Not exact · 1' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Keep 2 addresses').click();
  await expect(page.getByText('2 not checked')).toBeVisible();
  await expectAccessible(page);

  const download = page.waitForEvent('download');
  await button(page, /^Export CSV/).click();
  await button(page, /^Start/).click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toContain(',#0017,Street address,');
  expect(csv).toContain('"1 Elm St, Boston, MA 02108",,B-22,Center of the ZIP code');
  expect(csv).not.toContain('Not checked');
});
