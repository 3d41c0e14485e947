import { extractText } from 'unpdf';
import { splitLabel } from '../../core/search/searchText.js';
import { button, expect } from './fixtures.js';
import { placeCard, searchField } from './search.js';

export { searched } from '../../testing/storedRecords.js';

export const recentRow = (page, place) => button(page, new RegExp(`^${splitLabel(place).title}`));

export const historyButton = (page) => button(placeCard(page), /^Hail History/);

export async function chooseRecent(page, place) {
  await searchField(page).click();
  await recentRow(page, place).click();
}

export async function openHistoryOf(page, place) {
  await chooseRecent(page, place);
  await historyButton(page).click();
}

/** Every row of the table, or that of `date`, as in "May 3, 2024". */
export const historyRows = (page, date = '\\w+ \\d+, \\d{4}') =>
  button(page, new RegExp(`^${date}\\b.* within 5 miles`));

export const questionField = (page) => page.getByRole('textbox', { name: 'Date or period' });

export const answer = (page) => page.getByRole('region', { name: 'Answer' });

export async function ask(page, text) {
  await questionField(page).fill(text);
  await questionField(page).press('Enter');
}

/** The text of each page of the PDF that Chromium prints from `html`. */
export async function printedPages(context, html) {
  const page = await context.newPage();
  await page.setContent(html);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  await page.close();
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((words) => words.replace(/\s+/g, ' '));
}

/** Call before opening the app. Returns a function that waits for the HTML sent to the printer. */
export async function catchPrinting(page) {
  await page.addInitScript(() => {
    const onLoad = ({ target }) => {
      if (target.srcdoc) target.contentWindow.print = () => (window.printed = target.srcdoc);
    };
    document.addEventListener('load', onLoad, true);
  });
  return async () => {
    await expect.poll(() => page.evaluate(() => window.printed)).toBeTruthy();
    return page.evaluate(() => window.printed);
  };
}
