import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { archiveTest } from '../../testing/archiveTest.js';
import { testApp } from '../../testing/services.js';
import { nceiCsv, nceiFileName } from '../../testing/stormFiles.js';
import { queueLengths } from '../queue.js';

const NEVER = 600_000;
const [HOG, OTHER] = ['198.51.100.1', '198.51.100.2'];

const waitingNow = () => new Map(queueLengths()).get('large replies');

async function until(isSo) {
  while (!isSo()) await sleep(5);
}

/** The server on a port, with one more large route, whose reply is too long for any buffer. */
async function listening(t, limits) {
  const sockets = [];
  t.after(() => sockets.forEach((socket) => socket.destroy()));
  const { services, load } = await archiveTest(t);
  await load(nceiFileName(2024), nceiCsv([{}]));
  const largeReplyLimits = { waitMs: NEVER, stallMs: NEVER, ...limits };
  const app = await testApp(t, services, { rateLimit: 1200, trustProxy: true, largeReplyLimits });
  const begun = [];
  app.get('/endless', { config: { large: true } }, (request, reply) => {
    begun.push(new Readable({ read: () => begun[at].push(Buffer.alloc(65_536)) }));
    const at = begun.length - 1;
    return reply.send(begun[at]);
  });
  await app.listen({ port: 0, host: '127.0.0.1' });
  return {
    begun,
    reportsFor: (client) => app.inject({ url: '/reports', headers: { 'x-forwarded-for': client } }),
    /** Sends `count` requests on one connection, and reads nothing. */
    stall(client, count = 1) {
      const socket = connect(app.server.address().port, '127.0.0.1').on('error', () => {});
      const request = `GET /endless HTTP/1.1\r\nhost: test\r\nx-forwarded-for: ${client}\r\n\r\n`;
      socket.pause().write(request.repeat(count));
      sockets.push(socket);
      return socket;
    },
  };
}

test('250 connections that never read hold one share, and others are served', async (t) => {
  const { begun, reportsFor, stall } = await listening(t);
  for (let count = 0; count < 250; count += 1) stall(HOG);
  await until(() => waitingNow() === 246);
  assert.equal((await reportsFor(OTHER)).json().reports.length, 1);
  assert.equal(begun.length, 4);
});

test('a reader that stalls is dropped, and its turn goes to the next', async (t) => {
  const { begun, reportsFor, stall } = await listening(t, { atOnce: 1, stallMs: 50 });
  stall(HOG);
  await until(() => begun.length === 1);
  const dropped = once(begun[0], 'close');
  assert.equal((await reportsFor(OTHER)).statusCode, 200);
  await dropped;
});

test('an honest burst waits its turn, and none of it is refused', async (t) => {
  const { reportsFor } = await listening(t);
  const replies = await Promise.all(Array.from({ length: 250 }, () => reportsFor(OTHER)));
  assert.deepEqual(new Set(replies.map(({ statusCode }) => statusCode)), new Set([200]));
});

test('a request is refused once it has waited too long, or at once if too many wait', async (t) => {
  for (const limits of [{ waitMs: 1 }, { maxWaiting: 0 }]) {
    const { begun, reportsFor, stall } = await listening(t, { atOnce: 1, ...limits });
    stall(HOG);
    await until(() => begun.length === 1);
    const reply = await reportsFor(OTHER);
    assert.equal(reply.statusCode, 503);
    assert.match(reply.json().message, /busy/);
  }
});

test('a connection that goes away gives back every turn, held or awaited', async (t) => {
  const { begun, reportsFor, stall } = await listening(t, { atOnce: 4 });
  const socket = stall(HOG, 10);
  await until(() => waitingNow() === 6);
  socket.destroy();
  await until(() => waitingNow() === 0);
  const before = begun.length;
  for (let count = 0; count < 3; count += 1) stall(HOG);
  await until(() => begun.length === before + 3);
  assert.equal((await reportsFor(HOG)).statusCode, 200);
});
