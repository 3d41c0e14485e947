// Cuts Inter down to Latin letters and our signs, a tenth of its size. Others show in the system's font.
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import { APP, ROOT } from './run.js';

const INTER = join(ROOT, 'node_modules/@expo-google-fonts/inter');
const FORMATS = [
  { folder: 'assets/fonts', ending: 'ttf', targetFormat: 'sfnt' },
  { folder: 'public/fonts', ending: 'woff2', targetFormat: 'woff2' },
];
const RANGES = [
  [0x20, 0x17f],
  [0x2010, 0x2033],
  [0x2190, 0x2193],
];
const SIGNS = 'ʻʼ˚€™−≈≤≥';
const keepFeatures = ['calt', 'ccmp', 'kern', 'mark', 'tnum'];

const lettersOf = ([first, last]) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, more) => first + more));
const letters = RANGES.map(lettersOf).join('') + SIGNS;

for (const { folder, ending, targetFormat } of FORMATS) {
  for (const weight of ['500Medium', '700Bold']) {
    const whole = readFileSync(join(INTER, weight, `Inter_${weight}.ttf`));
    const cut = await subsetFont(whole, letters, { targetFormat, keepFeatures });
    writeFileSync(join(APP, folder, `Inter_${weight}.${ending}`), cut);
  }
  copyFileSync(join(INTER, 'LICENSE_FONT'), join(APP, folder, 'OFL.txt'));
}
