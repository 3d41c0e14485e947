import { openServices } from '../server/cli/services.js';
import { buildApp } from '../server/http/app.js';
import { tempDir } from './tempDir.js';

/**
 * The server's parts in this process, on an empty data folder, offline unless `upstream` names a
 * fake agency. Closed when the test ends; `lines` collects the log.
 */
export function testServices(t, options = {}) {
  const lines = [];
  const keep = (line) => lines.push(line);
  const settings = { data: tempDir(), offline: !options.upstream, ...options };
  const services = openServices(settings, { info: keep, warn: keep });
  t.after(() => services.close());
  return Object.assign(services, { lines });
}

/** The HTTP app over `services`, for `app.inject`. */
export async function testApp(t, services, options) {
  const app = await buildApp(services, options);
  t.after(() => app.close());
  return app;
}
