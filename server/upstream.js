import { createWriteStream } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';

const MEGABYTE = 1024 * 1024;
const DEFAULTS = {
  timeoutMs: 30_000,
  maxBytes: 32 * MEGABYTE,
  firstBytes: Infinity,
  retries: 1,
  retryDelayMs: 500,
};

/**
 * `status` is set when the source answered, and `silent` when it gave no whole answer. Only the host
 * is named: a path can hold a location.
 */
export class UpstreamError extends Error {
  constructor(url, reason, { status, silent = false } = {}) {
    super(`${new URL(url).host} ${reason}`);
    this.status = status;
    this.silent = silent;
  }
}

/** The silent source behind a failure, if silence is all that went wrong. */
export function silenceBehind(error) {
  if (error.silent) return error;
  const silences = (error.errors ?? [error.cause]).map((each) => each && silenceBehind(each));
  return silences.every(Boolean) ? silences[0] : undefined;
}

/** The time by the source's own clock, if its reply gives that. */
const sentAtOf = (reply) => Date.parse(reply.headers.get('date')) || undefined;

export const isWebPage = (bytes) => /^\s*</.test(Buffer.from(bytes.subarray(0, 200)).toString());

async function* capped(url, body, { maxBytes, firstBytes }) {
  let size = 0;
  for await (const chunk of body ?? []) {
    size += chunk.length;
    if (size > maxBytes) throw new UpstreamError(url, `sent more than ${maxBytes} bytes`);
    yield chunk;
    if (size >= firstBytes) return;
  }
}

function describe(url, error, timeoutMs) {
  if (error.name === 'TimeoutError') {
    return new UpstreamError(url, `took over ${timeoutMs / 1000} s`, { silent: true });
  }
  // fetch reports every network fault, a cut-off body included, as a TypeError with a cause.
  if (error instanceof TypeError && error.cause) {
    const cause = error.cause.code ?? 'network error';
    return new UpstreamError(url, `could not be reached (${cause})`, { silent: true });
  }
  return error;
}

/**
 * The only way out of the server. Every call takes the options in DEFAULTS; `limits` replaces
 * them for all calls, so that tests need not wait, and `send` replaces `fetch`, for the demo.
 * @param {{ offline?: boolean, mirror?: string, contact?: string, limits?: object,
 *   send?: typeof fetch }} settings
 */
export function createUpstream({ offline = false, mirror, contact, limits, send = fetch } = {}) {
  const headers = { 'User-Agent': `hail-report-map${contact ? ` (${contact})` : ''}` };
  const address = (url) =>
    mirror ? url.replace(/^https:\/\//, () => `${mirror.replace(/\/$/, '')}/`) : url;

  let answers = 0;
  const aheadByHost = new Map();

  function noteAnswer(url, reply) {
    answers += 1;
    const secondsCached = Number(reply.headers.get('age'));
    const aheadMs = sentAtOf(reply) + secondsCached * 1000 - Date.now();
    if (!Number.isNaN(aheadMs)) aheadByHost.set(new URL(url).host, aheadMs);
  }

  /** The time now, by the clock of each source that has given one. */
  const timesAtSources = () => [...aheadByHost.values()].map((aheadMs) => Date.now() + aheadMs);

  async function attempt(url, { timeoutMs, ...sizes }, consume) {
    try {
      const reply = await send(address(url), { headers, signal: AbortSignal.timeout(timeoutMs) });
      noteAnswer(url, reply);
      if (reply.ok) return await consume(capped(url, reply.body, sizes), reply);
      await reply.body?.cancel();
      const { status } = reply;
      throw new UpstreamError(url, `answered ${status}`, { status });
    } catch (error) {
      throw describe(url, error, timeoutMs);
    }
  }

  async function request(url, options, consume) {
    if (offline) throw new UpstreamError(url, 'was not asked, because the server is offline');
    const settings = { ...DEFAULTS, ...options, ...limits };
    for (let tried = 0; ; tried += 1) {
      try {
        return await attempt(url, settings, consume);
      } catch (error) {
        const mayPass = error.silent || error.status >= 500;
        if (!mayPass || tried >= settings.retries) throw error;
        await sleep(settings.retryDelayMs * 2 ** tried);
      }
    }
  }

  const bytes = (url, options) => request(url, options, buffer);
  const text = async (url, options) => new TextDecoder().decode(await bytes(url, options));

  async function json(url, options) {
    const body = await text(url, options);
    try {
      return JSON.parse(body);
    } catch {
      throw new UpstreamError(url, 'sent something other than JSON');
    }
  }

  /**
   * The file appears whole or not at all.
   * @returns {Promise<{ sentAt?: number }>}
   */
  async function download(url, file, options) {
    const partial = `${file}.part`;
    await mkdir(dirname(file), { recursive: true });
    try {
      const sentAt = await request(url, { timeoutMs: 600_000, ...options }, (chunks, reply) =>
        pipeline(chunks, createWriteStream(partial)).then(() => sentAtOf(reply)),
      );
      await rename(partial, file);
      return { sentAt };
    } finally {
      await rm(partial, { force: true });
    }
  }

  return { offline, answers: () => answers, timesAtSources, bytes, text, json, download };
}
