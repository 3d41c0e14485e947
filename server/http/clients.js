import rateLimiter from '@fastify/rate-limit';
import { Refusal } from '../errors.js';

// Some proxies write "203.0.113.9:51234" or "[2001:db8::9]:51234".
const WITH_PORT = /^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/;

/** Who is asking: an IPv4 address, or an IPv6 network, since one line has a whole /64. */
export const clientOf = (ip = '') => rateLimiter.normalizeIP(ip.replace(WITH_PORT, '$1$2'));

/**
 * The limiter's own store forgets a client once 5,000 others have come. This one holds every
 * client of the present window, and none of an earlier one.
 */
class WindowCounts {
  counts = new Map();
  endsAt = 0;

  incr(client, done, windowMs) {
    const now = Date.now();
    if (now >= this.endsAt) {
      this.counts.clear();
      this.endsAt = now + windowMs;
    }
    const current = (this.counts.get(client) ?? 0) + 1;
    this.counts.set(client, current);
    done(null, { current, ttl: this.endsAt - now });
  }

  child() {
    return new WindowCounts();
  }
}

/** Holds each client to `max` requests a minute, on the routes that are added after this. */
export const limitRate = (app, max) =>
  app.register(rateLimiter, {
    max,
    timeWindow: '1 minute',
    store: WindowCounts,
    keyGenerator: ({ ip }) => clientOf(ip),
    errorResponseBuilder: (request, { after }) =>
      new Refusal(429, `Too many requests. Try again in ${after}.`),
  });
