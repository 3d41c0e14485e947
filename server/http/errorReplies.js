import { Refusal, explain, isStorageFault } from '../errors.js';

function describeInvalid([{ instancePath, keyword, message, params }], part) {
  if (keyword === 'required') return `${params.missingProperty} is required`;
  const name = instancePath.slice(1).replaceAll('/', '.') || part;
  if (keyword === 'enum') return `${name} must be one of ${params.allowedValues.join(', ')}`;
  return `${name} ${message}`;
}

export const schemaErrorFormatter = (errors, part) => new Error(describeInvalid(errors, part));

/** Every failure is `{ message }`. Only the route's pattern is logged: a query is someone's home. */
export const errorHandler = (log) => (error, request, reply) => {
  reply.header('cache-control', 'no-store').type('application/json');
  if (error instanceof Refusal || error.statusCode < 500) {
    return reply.code(error.statusCode).send({ message: error.message, ...error.details });
  }
  const route = `${request.method} ${request.routeOptions.url}`;
  if (isStorageFault(error)) {
    log.warn(`${route}: ${explain(error)}`);
    return reply.code(503).send({ message: "The server's storage is full or damaged." });
  }
  log.warn(`${route}: ${error.stack}`);
  return reply.code(500).send({ message: 'The server failed. Try again.' });
};
