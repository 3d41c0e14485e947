// Draws docs/screenshots.png from the demo.
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { SAMPLE_ADDRESS } from '../core/notices.js';
import { button, seedDevice } from '../e2e/support/fixtures.js';
import { historyButton, historyRows } from '../e2e/support/history.js';
import { searchField } from '../e2e/support/search.js';
import config from '../playwright.config.js';
import { startHailServer } from '../testing/hailServer.js';
import { ensureBrowserBuild } from './browserBuild.js';
import { ROOT } from './run.js';

const { viewport, launchOptions, contextOptions } = config.use;
const SETTLE_MS = 1500;

ensureBrowserBuild();
const server = await startHailServer(['--sample']);
const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({ viewport, deviceScaleFactor: 1.5, ...contextOptions });
const shots = [];

async function shoot(colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(SETTLE_MS);
  shots.push(await page.screenshot());
}

try {
  await seedDevice(page);
  await page.goto(server.url);
  await searchField(page).fill(SAMPLE_ADDRESS);
  await searchField(page).press('Enter');
  await shoot('light');
  await historyButton(page).click();
  await shoot('light');
  await button(page, /^2024: /).click();
  await shoot('dark');
  await button(page, 'Clear the date').click();
  await historyRows(page).first().click();
  await shoot('dark');
} finally {
  await browser.close();
  await server.stop();
}

await sharp(shots, { join: { across: shots.length, shim: 16, background: '#8A8F98' } })
  .png({ palette: true })
  .toFile(join(ROOT, 'docs/screenshots.png'));
