import { unavailable } from '../errors.js';
import { watchQueue } from '../queue.js';
import { clientOf } from './clients.js';

export const LARGE_REPLY_LIMITS = {
  atOnce: 100,
  perClient: 4,
  maxWaiting: 2000,
  /** The app gives up after 8 seconds, and should hear why before that. */
  waitMs: 6000,
  stallMs: 10_000,
};

const busy = () => unavailable('The server is busy. Try again in a moment.');

/**
 * A large reply holds memory for as long as its reader takes. So they are made in turns, of which
 * no client gets more than its share, and a reader that stops reading is dropped.
 * @returns a hook for `preHandler`
 */
export function largeReplyTurns({ atOnce, perClient, maxWaiting, waitMs, stallMs }) {
  const underWay = new Set();
  const waiting = new Set();
  const heldBy = new Map();
  const watched = new WeakSet();
  watchQueue('large replies', () => waiting.size);

  const hasRoomFor = ({ client }) =>
    underWay.size < atOnce && (heldBy.get(client) ?? 0) < perClient;

  function count(client, change) {
    const held = (heldBy.get(client) ?? 0) + change;
    if (held > 0) heldBy.set(client, held);
    else heldBy.delete(client);
  }

  function begin(turn) {
    waiting.delete(turn);
    underWay.add(turn);
    count(turn.client, 1);
    turn.proceed();
  }

  function end(turn) {
    waiting.delete(turn);
    if (!underWay.delete(turn)) return;
    count(turn.client, -1);
    const next = [...waiting].find(hasRoomFor);
    if (next) begin(next);
  }

  /** When a connection drops, a reply that was pipelined behind another never closes. */
  function watch(socket) {
    if (watched.has(socket)) return;
    watched.add(socket);
    socket.once('close', () => {
      for (const turn of [...waiting, ...underWay]) if (turn.socket === socket) end(turn);
    });
  }

  return async (request, reply) => {
    const { socket } = request.raw;
    if (socket.destroyed) throw busy();
    const turn = { client: clientOf(request.ip), socket };
    const begun = new Promise((resolve, reject) => {
      turn.proceed = resolve;
      if (hasRoomFor(turn)) return begin(turn);
      if (waiting.size >= maxWaiting) return reject(busy());
      waiting.add(turn);
      setTimeout(() => waiting.delete(turn) && reject(busy()), waitMs).unref();
    });
    reply.raw.once('close', () => end(turn));
    watch(socket);
    await begun;
    // While the reply is still being made, the silence is ours and not the reader's.
    reply.raw.setTimeout(stallMs, () => reply.raw.headersSent && reply.raw.destroy());
  };
}
