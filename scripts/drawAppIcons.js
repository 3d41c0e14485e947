// Draws the pictures in app/assets.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { markSvg } from '../core/mark.js';

// Android may crop an adaptive icon to its middle 61%, so the marks leave a wide margin.
const PICTURES = {
  icon: [1024, { ink: '#F9D65D', stone: '#FFFFFF', ground: '#101010', margin: 90 }],
  mark: [1024, { ink: '#F9D65D', stone: '#FFFFFF', margin: 290 }],
  'mark-light': [1024, { ink: '#2A82DA', stone: '#191919', margin: 290 }],
  'notification-icon': [96, { ink: '#FFFFFF', stone: '#FFFFFF' }],
};

for (const [name, [size, look]] of Object.entries(PICTURES)) {
  await sharp(Buffer.from(markSvg(look)))
    .resize(size)
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../app/assets/${name}.png`, import.meta.url)));
}
