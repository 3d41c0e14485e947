import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startFakeAgency } from '../../testing/fakeAgency.js';
import { testApp, testServices } from '../../testing/services.js';
import { failWith } from '../../testing/weatherRig.js';

const POINT = 'lat=35.2226&lon=-97.4395';
const ASKED_BY_PHONES = [
  ...[`/history?${POINT}`, '/reports', '/storm-days', `/offices?${POINT}`],
  ...['/outlook?day=1', `/hail-risk?${POINT}`, `/forecast?${POINT}`, '/alerts/check?areas=OUN'],
  ...['/radar/frames', '/radar/frame?t=2024-05-21T19:30Z', '/radar/hail/day?day=2024-05-21'],
  '/nowhere',
];
// A host, a status code, a system code, a command or option, a path, or a machine's date.
const FOR_THE_LOG = /\w\.(gov|edu|com)|\b[45]\d\d\b|\bE[A-Z_]{4,}|npm|hail-server|--|`|\/|\d-\d\d-/;

const AGENCIES = {
  fail: failWith(500),
  'hang up': (request, response) => response.destroy(),
  'send a web page': '<html>Busy</html>',
};

for (const [trouble, reply] of Object.entries(AGENCIES)) {
  test(`when the agencies ${trouble}, phones get plain words and the log gets the cause`, async (t) => {
    const fakeAgency = await startFakeAgency(new Proxy({}, { get: () => reply }));
    t.after(fakeAgency.close);
    const services = testServices(t, { upstream: fakeAgency.url });
    const app = await testApp(t, services);
    await Promise.allSettled([services.weather.refreshOutlooks(), services.alerts.pollWarnings()]);
    for (const answer of await Promise.all(ASKED_BY_PHONES.map((url) => app.inject(url)))) {
      const { message } = answer.json();
      assert.match(message, /^[A-Z].*\.$/);
      assert.doesNotMatch(message, FOR_THE_LOG);
    }

    await app.inject('/radar/frames');
    const logged = services.lines.filter((line) => line.startsWith('GET /radar/frames'));
    assert.equal(logged.length, 1);
    assert.match(logged[0], /mesonet.agron.iastate.edu/);
    assert.doesNotMatch(services.lines.join(), /35\.2/);
  });
}

test('a fault of our own is told to the log alone', async (t) => {
  const services = testServices(t);
  const app = await testApp(t, services);
  t.mock.method(services.archive, 'coverage', () => undefined.rows);
  const reply = await app.inject('/health');
  assert.deepEqual(
    [reply.statusCode, reply.json()],
    [500, { message: 'The server failed. Try again.' }],
  );
  assert.match(services.lines[0], /^GET \/health: TypeError/);
});
