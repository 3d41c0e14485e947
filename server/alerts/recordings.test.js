import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { feature } from 'topojson-client';
import { OFFICES } from '../../core/alerts/offices.js';
import { polygonsContain, polygonsOf } from '../../core/polygons.js';
import { alertsRig, areaWith } from '../../testing/alertsRig.js';
import { sharedData, withoutSharedData } from '../../testing/sharedData.js';

const options = { skip: withoutSharedData };
const readFeed = (path) => readFileSync(sharedData(`feeds/${path}`), 'utf8');

function recorded(name, now) {
  const text = readFeed(`nws/alerts/${name}.json`).replace(
    /date:now ([+-]\d+) seconds/g,
    (template, seconds) => new Date(now + seconds * 1000).toISOString(),
  );
  const json = JSON.parse(text);
  return (json.features ?? json).map((each) => each.properties ?? each);
}

for (const [name, time, expected] of [
  ['active_IA_2024-05-21_TEMPLATED-TIMES', '2024-05-21T19:34Z', { DMX: 3, OAX: 3, FSD: 1, DVN: 1 }],
  [
    'active_national_2026-07-15_TEMPLATED-TIMES',
    '2026-07-15T20:00Z',
    { EWX: 11, LZK: 3, PUB: 2, ABQ: 1, BGM: 1, SLC: 1, TWC: 1 },
  ],
  ['active_tornado_and_severe_2024-06-13', '2024-06-14T02:58Z', { LSX: 2 }],
  ['active_severe_2024-06-13', '2024-06-13T20:21Z', { GLD: 1 }],
  ['active_land_2025-02-17T0710Z', '2025-02-17T07:10Z', { MEG: 1 }],
  ['active_empty_2026-01-20', '2026-01-20T12:00Z', {}],
]) {
  test(`${name} gives its known counts`, options, async (t) => {
    const rig = await alertsRig(t, time, { countyFile: null });
    await rig.poll(recorded(name, rig.world.now));
    const counts = OFFICES.map(({ code }) => [code, rig.alerts.checkWarnings([code]).activeCount]);
    assert.deepEqual(Object.fromEntries(counts.filter(([, count]) => count > 0)), expected);
  });
}

for (const name of [
  'history_page_2025-08-11',
  'tornado_warning_messages_2022-03_PROPERTIES-ONLY',
]) {
  test(`replaying ${name} tells each warning once`, options, async (t) => {
    const history = recorded(name).sort((a, b) => Date.parse(a.sent) - Date.parse(b.sent));
    const live = /^\/O\.(?:NEW|CON|EXT)\.K(\w+\.(?:TO|SV|FF)\.W\.\d+)/;
    const expected = new Set(history.map(({ parameters }) => live.exec(parameters.VTEC)?.[1]));
    expected.delete(undefined);

    const rig = await alertsRig(t, history[0].sent, { countyFile: null });
    const inbox = rig.phone(OFFICES.map(({ code }) => areaWith(code)));
    for (const [index, { sent, event }] of history.entries()) {
      if (!/Warning/.test(event)) continue;
      rig.setTime(sent);
      if (index % 25 === 0) rig.restart();
      const current = ({ expires }) => Date.parse(expires) > rig.world.now;
      await rig.poll(history.slice(0, index + 1).filter(current));
    }
    t.diagnostic(`${expected.size} warnings in ${history.length} messages`);
    assert.ok(expected.size > 20);
    const told = inbox().map(({ id }) => id.split(':').at(-1));
    assert.deepEqual(told.sort(), [...expected].sort());
  });
}

test('the real county file places each office within its own boundary', options, async (t) => {
  const rig = await alertsRig(t, '2024-05-21T20:00Z', { countyFile: null });
  const summary = await rig.alerts.importFile(sharedData('feeds/offices/bp05mr24.dbx'));
  assert.equal(summary, '3108 counties in 116 forecast offices');

  const topology = JSON.parse(readFeed('offices/cwa_boundaries_w_08mr23.topo.json'));
  const { features } = feature(topology, Object.values(topology.objects)[0]);
  const points = OFFICES.flatMap(({ code, middle, town }) => [
    [code, middle],
    [code, town],
  ]);
  for (const [code, point] of points) {
    assert.ok((await rig.alerts.officesAt(point)).includes(code), code);
    const others = features.filter(
      ({ geometry, properties }) =>
        properties.CWA !== code && polygonsContain(polygonsOf(geometry), point),
    );
    assert.deepEqual(others, [], code);
  }
});
