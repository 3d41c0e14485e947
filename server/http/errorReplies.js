import { LRUCache } from 'lru-cache';
import { MINUTE_MS } from '../../core/dates.js';
import { Refusal, explain, isStorageFault, unavailable } from '../errors.js';
import { UpstreamError } from '../upstream.js';

function describeInvalid([{ instancePath, keyword, message, params }], part) {
  if (keyword === 'required') return `${params.missingProperty} is required`;
  const name = instancePath.slice(1).replaceAll('/', '.') || part;
  if (keyword === 'enum') return `${name} must be one of ${params.allowedValues.join(', ')}`;
  return `${name} ${message}`;
}

export const schemaErrorFormatter = (errors, part) => new Error(describeInvalid(errors, part));

/** Only a Refusal's words, and Fastify's about a malformed request, reach the client. */
function refusalFor(error) {
  if (error instanceof Refusal) return error;
  if (error.statusCode < 500) return new Refusal(error.statusCode, error.message);
  if (isStorageFault(error)) {
    return unavailable("The server's storage is full or damaged.", { cause: error });
  }
  if (error instanceof UpstreamError) {
    return unavailable("That isn't available right now.", { cause: error });
  }
  return new Refusal(500, 'The server failed. Try again.', { cause: new Error(error.stack) });
}

/** Every failure is `{ message }`. Only the route's pattern is logged: a query is someone's home. */
export function errorHandler(log) {
  // An outage meets thousands of requests, and needs one line a minute.
  const saidLately = new LRUCache({ max: 200, ttl: MINUTE_MS });

  return (error, request, reply) => {
    const { statusCode, message, details, cause } = refusalFor(error);
    const line = cause && `${request.method} ${request.routeOptions.url}: ${explain(cause)}`;
    if (line && !saidLately.has(line)) {
      saidLately.set(line, true);
      log.warn(line);
    }
    reply.header('cache-control', 'no-store').type('application/json');
    return reply.code(statusCode).send({ message, ...details });
  };
}
