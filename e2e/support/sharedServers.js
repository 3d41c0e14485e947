import { createHash } from 'node:crypto';
import { readFileSync, readdirSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { startHailServer } from '../../testing/hailServer.js';

const MOST_KEPT = 4;

const filesAt = (path) =>
  statSync(path).isDirectory() ? readdirSync(path).map((name) => join(path, name)) : [path];

/** Each test writes its files to a new folder, so an import counts by what it holds. */
function keyOf(args) {
  const hash = createHash('sha256');
  args.forEach((arg, at) => {
    if (args[at - 1] !== '--import') hash.update(arg);
    else for (const file of filesAt(arg)) hash.update(basename(file)).update(readFileSync(file));
  });
  return hash.digest('hex');
}

/** Offline servers, each started once for the tests that ask for the same. A stopped one is replaced. */
export function sharedServers() {
  const kept = new Map();
  return {
    async serve(args) {
      const key = keyOf(args);
      const server =
        kept.get(key)?.child.killed === false ? kept.get(key) : await startHailServer(args);
      kept.delete(key);
      kept.set(key, server);
      if (kept.size > MOST_KEPT) {
        const [[oldestKey, oldest]] = kept;
        kept.delete(oldestKey);
        await oldest.stop();
      }
      return server;
    },
    stop: () => Promise.all([...kept.values()].map((server) => server.stop())),
  };
}
