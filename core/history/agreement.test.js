// The screen, a recent, the day's card, the PDF and the shared text, held against each other.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FETCHED_AT, HOUSE } from '../../testing/histories.js';
import { pageTexts, PLAIN_PAGE } from '../../testing/pdfText.js';
import { randomCases } from '../../testing/randomHistories.js';
import { DAY_MS, shortDate } from '../dates.js';
import { dayLines } from '../map/dayCard.js';
import { subjectOf } from '../map/sketch.js';
import { answerOf, factWords } from './answer.js';
import { briefOf } from './brief.js';
import { historyOf } from './days.js';
import { joined } from './dayWords.js';
import { dayEvidenceOf, evidenceOf } from './evidence.js';
import { linksOf } from './links.js';
import { historyDocument } from './pdf/document.js';
import { radarPhrase, ringPhrase } from './phrases.js';
import { sharedText } from './sharedText.js';
import { evidenceOfSummary, summaryOf } from './summary.js';

const OPTIONS = { place: HOUSE, units: 'us' };

/** Each surface is reached as the app reaches it, from the history and the question alone. */
function seededCase(cases) {
  const [history, question] = [historyOf(cases.reply(), FETCHED_AT), cases.question()];
  const now = FETCHED_AT + cases.pick([0, 0, 1, 30]) * DAY_MS;
  const evidence = evidenceOf(history, question, now);
  const links = linksOf(history, evidence, now, OPTIONS);
  const summary = JSON.parse(JSON.stringify(summaryOf(history, question)));
  const pdf = historyDocument({
    ...PLAIN_PAGE,
    place: HOUSE,
    history,
    question,
    now,
    isShort: Boolean(question),
  });
  return {
    history,
    evidence,
    links,
    screen: answerOf(evidence, OPTIONS),
    recent: briefOf(evidenceOfSummary(summary, now), OPTIONS),
    cardOf: (stormDay) => dayEvidenceOf(history, question, stormDay, now),
    pdf: pageTexts(pdf.html).join(' '),
    text: sharedText(evidence, links.nights, OPTIONS),
  };
}

const CASES = Array(600).fill(randomCases(19)).map(seededCase);

const has = (whole, part) =>
  assert.ok(whole.toLowerCase().includes(part.toLowerCase()), `"${part}" is not in: ${whole}`);

test('the cases reach every state, for every kind of question', () => {
  const reached = new Set(
    CASES.map(({ evidence }) => `${evidence.kind} ${evidence.rings[0].state}`),
  );
  assert.equal(reached.size, 12);
  assert.ok(
    CASES.some(
      ({ evidence }) => evidence.kind === 'period' && evidence.hailDays.some(({ only }) => only),
    ),
  );
});

test('a recent, the PDF and the text say what the screen says', () => {
  for (const { screen, links, recent, pdf, text } of CASES) {
    for (const figure of ['hail', 'radar']) {
      const { label, short, parts, where, note, long } = screen[figure];
      assert.deepEqual(recent[figure], screen[figure]);
      has(pdf, `${label} ${parts ? Object.values(parts).join(' ') : short} ${joined(where, note)}`);
      has(text, `\n${long}\n`);
    }
    for (const { label, short } of screen.rings) has(pdf, `${label} ${short}`);
    for (const { label, text: words } of [...screen.facts, ...screen.wind])
      has(pdf, `${label} ${words}`);
    for (const fact of screen.facts) has(text, factWords(fact));
    for (const { short } of screen.cautions) has(recent.caution, short);
    const inView = [
      screen.title,
      ...screen.cautions.map(({ long }) => long),
      ...links.nights.map(({ title }) => title),
    ];
    for (const words of inView) for (const whole of [pdf, text]) has(whole, words);
  }
});

test("a day's row, its card and its row in the PDF agree, and the leading day's with the answer", () => {
  for (const { evidence, screen, cardOf, pdf } of CASES) {
    for (const day of evidence.hailDays) {
      const card = dayLines(cardOf(day.stormDay), OPTIONS);
      assert.deepEqual(card, dayLines(day, OPTIONS));
      if (day.stormDay === evidence.hail.report?.stormDay) has(card.join(), screen.hail.long);
      if (evidence.kind === 'date') continue;
      if (day.rank === evidence.rank) has(card.join(), screen.radar.long);
      const cells = [
        radarPhrase(day.radar, OPTIONS),
        ...day.rings.map((ring) => ringPhrase(ring, OPTIONS)),
      ];
      has(pdf, `${shortDate(day.stormDay)} ${cells.map(({ cell }) => cell).join(' ')} `);
    }
  }
});

test('a recent speaks of the night beside a date just when the screen does', () => {
  for (const { links, recent } of CASES) {
    assert.equal(recent.caution.match(/night/g)?.length ?? 0, links.nights.length);
  }
});

test("a period's answer, drawing, rows, cards, closest storms and short PDF hold nothing from outside it", () => {
  for (const { history, evidence, links, cardOf, pdf } of CASES) {
    if (evidence.kind !== 'period') continue;
    const isInside = (date) => evidence.question.from <= date && date <= evidence.question.to;
    const calendar = Intl.DateTimeFormat('en-CA', { timeZone: history.zone });
    const fellInside = ({ occurredAtUtc }) => isInside(calendar.format(new Date(occurredAtUtc)));
    const cards = evidence.days.map(({ stormDay }) => cardOf(stormDay));
    const closest = links.closest.map((link) => link.evidence);
    for (const { hail, wind, rings, radar } of [evidence, ...evidence.days, ...cards, ...closest]) {
      const reports = [
        ...hail.reports,
        ...wind.reports,
        ...rings.flatMap(({ report }) => report ?? []),
      ];
      assert.ok(reports.every(fellInside));
      const day = history.days.find(({ stormDay }) => stormDay === radar.estimate?.stormDay);
      assert.ok(!day || (day.hail ? day.hail.reports.some(fellInside) : isInside(day.stormDay)));
    }
    assert.ok(subjectOf(evidence).reports.every(fellInside));
    const all = history.days.flatMap(({ hail, wind }) =>
      [hail, wind].flatMap((part) => part?.reports ?? []),
    );
    assert.ok(
      all.filter(({ recordNumber }) => pdf.includes(` ${recordNumber} `)).every(fellInside),
    );
  }
});
