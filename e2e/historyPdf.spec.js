import { formatDate } from '../core/dates.js';
import { historyDocument } from '../core/history/pdf/document.js';
import { PAGE_PIXELS, PAGE_POINTS } from '../core/history/pdf/layout.js';
import { FETCHED_AT, HOUSE, historyOf, historyRow, manyRows } from '../testing/histories.js';
import { expect, test } from './support/fixtures.js';
import { printedPages } from './support/history.js';

const LATE = { localDate: '2024-05-29', localTimeLabel: '12:55 AM MDT', distanceMi: 0.01 };
const crowded = (stormDay, count) => historyRow(stormDay, Array(count).fill(LATE));
const manyGaps = Array.from({ length: 90 }, (_, index) => {
  const day = `${2015 + Math.floor(index / 9)}-0${1 + (index % 9)}-11`;
  return { from: day, to: day };
});

const CASES = {
  'no rows': { rows: [] },
  'one row': { rows: manyRows(1), label: 'A & B <Lot 2>' },
  '71 rows': { rows: manyRows(71) },
  '200 rows': { rows: manyRows(200) },
  'rows of 40 and 150 records': {
    rows: [crowded('2024-05-28', 40), crowded('2024-05-27', 150), crowded('2023-05-01', 40)],
    askedDate: '2024-05-28',
  },
  'the widest label, and 90 gaps': {
    rows: [crowded('2024-05-28', 40), ...manyRows(71).slice(20)],
    label: 'W'.repeat(300),
    coverage: { gaps: manyGaps, sample: true },
    askedDate: '2024-05-28',
  },
};

const squeezed = (text) => text.replaceAll(' ', '');

function measureOverflow() {
  const all = (selector) => [...document.querySelectorAll(selector)];
  return {
    tallestPage: Math.max(...all('section').map((page) => page.offsetHeight)),
    tooWide: all('section, td div, th')
      .filter((part) => part.scrollWidth > part.clientWidth)
      .map((part) => part.textContent),
  };
}

test.use({ isMobile: false, viewport: PAGE_PIXELS });

for (const [name, { rows, label = HOUSE.label, coverage, askedDate }] of Object.entries(CASES)) {
  test(`a PDF with ${name} has no cut row and no blank page`, async ({ page, context }) => {
    const { html } = historyDocument({
      place: { ...HOUSE, label },
      history: historyOf(rows, coverage),
      askedDate,
      now: FETCHED_AT,
      sizeColors: Array(5).fill('gray'),
      marginPoints: PAGE_POINTS.margin,
    });
    const pages = await printedPages(context, html);
    pages.forEach((text, index) => {
      expect(text).toContain(`Page ${index + 1} of ${pages.length}`);
      expect(squeezed(text)).toContain(squeezed(label));
      expect(text.length - label.length).toBeGreaterThan(200);
    });
    for (const { stormDay, reports } of rows) {
      const day = formatDate(stormDay, { short: true });
      for (const { recordNumber } of reports) {
        expect(pages.find((text) => text.includes(recordNumber))).toContain(day);
      }
    }

    // The same pages must fit the smaller area that WebKit prints.
    await page.setContent(html);
    const { tallestPage, tooWide } = await page.evaluate(measureOverflow);
    expect(tallestPage).toBeLessThan(PAGE_PIXELS.height);
    expect(tooWide).toEqual([]);
  });
}
