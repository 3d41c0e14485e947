// Draws the pictures in app/assets/pins, and the module that lists them.
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';
import {
  AGE_COLORS,
  FIXED_RADIUS_PX,
  HAIL_RADIUS_PX,
  PIN_BOX_PX,
  pinSvg,
} from '../core/map/reportPins.js';

const FOLDER = new URL('../app/assets/pins/', import.meta.url);
const DENSITY = 3;

const { least, most } = HAIL_RADIUS_PX;
const shapes = [
  ...Array.from({ length: most - least + 1 }, (_, more) => ['hail', least + more]),
  ['wind', FIXED_RADIUS_PX],
  ['tornado', FIXED_RADIUS_PX],
];

rmSync(FOLDER, { recursive: true, force: true });
mkdirSync(FOLDER);
const lines = [];
for (const [type, radius] of shapes) {
  for (const [step, { ground }] of AGE_COLORS.entries()) {
    const name = `${type}_${radius}_${step}`;
    const picture = await sharp(Buffer.from(pinSvg({ type, radius, color: ground })))
      .resize(PIN_BOX_PX * DENSITY)
      .png({ palette: true })
      .toBuffer();
    writeFileSync(new URL(`${name}@${DENSITY}x.png`, FOLDER), picture);
    lines.push(`  ${name}: require('./${name}.png'),\n`);
  }
}
writeFileSync(
  new URL('pictures.js', FOLDER),
  `// Written by scripts/drawReportPins.js.\nexport const PIN_PICTURES = {\n${lines.join('')}};\n`,
);
