import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ageScale, commentText, pinLabel, pinRadius, pinSvg } from './reportPins.js';

test('hail is 6 px plus 4 an inch, up to 22, and the other types are 8', () => {
  const hail = [null, 0.75, 1.75, 4, 7].map((sizeIn) => pinRadius({ type: 'hail', sizeIn }));
  assert.deepEqual(hail, [6, 9, 13, 22, 22]);
  assert.deepEqual([pinRadius({ type: 'wind' }), pinRadius({ type: 'tornado' })], [8, 8]);
});

test('each type has a shape of its own', () => {
  const drawn = ['hail', 'wind', 'tornado'].map((type) =>
    pinSvg({ type, radius: 8, color: 'red' }),
  );
  assert.equal(new Set(drawn).size, 3);
});

test('color runs from the oldest day to the newest, which a single day has', () => {
  const ageOf = ageScale({ from: '2024-05-01', to: '2024-05-31' });
  const ages = ['01', '08', '16', '22', '31'].map((day) => ageOf({ stormDay: `2024-05-${day}` }));
  assert.deepEqual(ages, [0, 1, 2, 3, 4]);
  assert.equal(ageScale({ from: '2024-05-03', to: '2024-05-03' })({ stormDay: '2024-05-03' }), 4);
});

test('a label has the local date, and a figure only where the report has one', () => {
  const label = (report, units = 'us') =>
    pinLabel({ stormDay: '2024-05-02', localDate: '2024-05-03', ...report }, units);
  assert.equal(label({ type: 'hail', sizeIn: 1.75 }), 'Hail 1.75 inches, May 3, 2024');
  assert.equal(label({ type: 'hail', sizeIn: 1 }, 'metric'), 'Hail 25 millimeters, May 3, 2024');
  assert.equal(label({ type: 'hail', sizeIn: null }), 'Hail, May 3, 2024');
  assert.equal(label({ type: 'wind', windMph: 60 }), 'Wind 60 mph, May 3, 2024');
  assert.equal(label({ type: 'tornado' }), 'Tornado, May 3, 2024');
});

test("a comment's bars become paragraph breaks", () => {
  assert.equal(
    commentText('Hail fell.||Cars dented. | Roofs too.|'),
    'Hail fell.\n\nCars dented.\n\nRoofs too.',
  );
});
