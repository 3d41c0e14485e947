import { addDays, formatDate } from '../core/dates.js';
import { historyDocument } from '../core/history/pdf/document.js';
import { LONGEST_CLAIM_FIELD } from '../core/history/pdf/frontPage.js';
import { PAGE_PIXELS, PAGE_POINTS } from '../core/history/pdf/layout.js';
import { dateQuestion, yearQuestion } from '../core/history/question.js';
import { DISCLAIMER } from '../core/notices.js';
import {
  FETCHED_AT,
  HOUSE,
  TORNADO,
  historyRow,
  historyWith,
  manyRows,
  radarRow,
  windRow,
} from '../testing/histories.js';
import { writeMeshFolder } from '../testing/meshFiles.js';
import { milesNorthOf, writeNceiFolder } from '../testing/stormFiles.js';
import { button, expect, expectAccessible, test } from './support/fixtures.js';
import { ask, catchPrinting, openHistoryOf, printedPages, searched } from './support/history.js';

test('acceptance 8: the PDF has the date, source, method, disclaimer and all rows', async ({
  page,
  context,
  serve,
  openApp,
}) => {
  const now = '2024-05-31T18:00Z';
  const reports = writeNceiFolder([
    { time: '2024-05-03T22:00Z', sizeIn: 2, recordNumber: 501, ...milesNorthOf(HOUSE, 0.8) },
    { time: '2024-05-03T22:10Z', sizeIn: 2.5, recordNumber: 502, ...milesNorthOf(HOUSE, 4) },
    { time: '2021-04-29T01:30Z', sizeIn: null, recordNumber: 301, ...milesNorthOf(HOUSE, 0.5) },
    { time: '2021-04-29T06:30Z', sizeIn: 1.25, recordNumber: 302, ...milesNorthOf(HOUSE, 2) },
  ]);
  const grids = await writeMeshFolder({ '2024-05-03': [{ ...HOUSE, inches: 1.5, reach: 3 }] });
  const server = await serve(['--import', reports, '--import', grids, '--now', now]);
  const printed = await catchPrinting(page);
  const sent = [];
  page.on('request', (request) => sent.push(`${request.url()} ${request.postData()}`));
  await page.clock.install({ time: now });
  await openApp(server, { pro: true, records: searched(HOUSE) });
  await openHistoryOf(page, HOUSE);
  await ask(page, '5/3/24');
  await button(page, 'Share PDF').click();
  await page.getByRole('textbox', { name: 'Claim number' }).fill('CLM77 <A&B>');
  await expectAccessible(page);
  await button(page, 'Create PDF').click();

  const html = await printed();
  const text = (await printedPages(context, html)).join(' ');
  for (const part of [
    HOUSE.label,
    '35.2226, -97.4395',
    'Street address. Estimated from the house numbers',
    'CLM77 <A&B>',
    'Date asked about: May 3, 2024',
    "Shading is radar's estimate",
    /Data fetched 2024-05-31 18:0\d UTC. Generated 2024-05-31 18:0\d UTC/,
    'NOAA NCEI Storm Events Database',
    'Final reports through May 30, 2024',
    'within 1, 3 and 5 miles',
    '12:00 UTC to 11:59 UTC',
    DISCLAIMER,
    /May 3, 2024 \S+ 2\.00 2\.00 2\.50 .*?NCEI 501 .*?NCEI 502/,
    /Apr 28, 2021 \? no size 1\.25 1\.25 .*?NCEI 301 .*?Apr 29, 1:30 AM CDT NCEI 302/,
  ]) {
    expect(text).toMatch(part);
  }
  expect(sent.join()).not.toContain('CLM77');
});

const LATE = {
  occurredAtUtc: '2024-05-29T05:55:00Z',
  localDate: '2024-05-29',
  localTimeLabel: '12:55 AM CDT',
  distanceMi: 0.01,
  comment: 'WINDOWS AND MOWERS DAMAGED, 窓 '.repeat(20),
};
const crowd = (count, fields) => Array(count).fill({ ...LATE, ...fields });
const manyGaps = Array.from({ length: 90 }, (_, index) => {
  const day = addDays('2015-01-11', 30 * index);
  return { from: day, to: day };
});
const WIDEST = 'W'.repeat(LONGEST_CLAIM_FIELD);

const CASES = {
  'no rows': { parts: {} },
  'one row': { parts: { hail: manyRows(1) }, place: { label: 'A & B <Lot 2>' } },
  '71 rows and a period': {
    parts: { hail: manyRows(71), radar: [radarRow('2024-12-31', null, 4.5)] },
    question: yearQuestion(2024),
  },
  'crowded days, long comments and two clocks': {
    parts: {
      zone: 'America/Denver',
      hail: [historyRow('2024-05-28', crowd(30)), historyRow('2024-05-27', crowd(30))],
      wind: [windRow('2024-05-28', [...crowd(15, TORNADO), ...crowd(15, { windMph: 115 })])],
    },
    question: dateQuestion('2024-05-28'),
  },
  'the widest text, and 90 gaps': {
    parts: { hail: manyRows(30), coverage: { gaps: manyGaps, sample: true } },
    place: { label: 'W'.repeat(300), precision: 'zip', standIn: true, address: WIDEST },
    claim: { claimNumber: WIDEST, insured: WIDEST, preparer: WIDEST },
  },
};

const squeezed = (text) => text.replaceAll(' ', '');

function measureOverflow() {
  const all = (selector) => [...document.querySelectorAll(selector)];
  return {
    tallestPage: Math.max(...all('section').map((page) => page.offsetHeight)),
    tooWide: all('section, td, th, .figures div, .rings div')
      .filter((part) => part.scrollWidth > part.clientWidth)
      .map((part) => part.textContent),
  };
}

test.describe(() => {
  test.use({ isMobile: false, viewport: PAGE_PIXELS });

  for (const [name, { parts, place, ...content }] of Object.entries(CASES)) {
    test(`a PDF with ${name} has no cut row and no blank page`, async ({ page, context }) => {
      const { label } = { ...HOUSE, ...place };
      const { html } = historyDocument({
        place: { ...HOUSE, ...place },
        history: historyWith(parts),
        question: null,
        now: FETCHED_AT,
        sizeColors: Array(5).fill('gray'),
        marginPoints: PAGE_POINTS.margin,
        ...content,
      });
      const pages = await printedPages(context, html);
      pages.forEach((text, index) => {
        expect(text).toContain(`Page ${index + 1} of ${pages.length}`);
        expect(squeezed(text)).toContain(squeezed(label));
        expect(text.length - label.length).toBeGreaterThan(150);
      });
      for (const { stormDay, reports } of [...(parts.hail ?? []), ...(parts.wind ?? [])]) {
        const day = formatDate(stormDay, { short: true });
        for (const { recordNumber } of reports) {
          expect(pages.findLast((text) => text.includes(` ${recordNumber}`))).toContain(day);
        }
      }

      // The same pages must fit the smaller area that WebKit prints.
      await page.setContent(html);
      const { tallestPage, tooWide } = await page.evaluate(measureOverflow);
      expect(tallestPage).toBeLessThan(PAGE_PIXELS.height);
      expect(tooWide).toEqual([]);
    });
  }
});
