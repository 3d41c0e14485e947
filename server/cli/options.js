import { InvalidArgumentError, Option } from 'commander';
import { isDate } from '../../core/dates.js';
import { FIRST_RADAR_DAY } from '../../core/radarHail.js';

const wholeNumber = (most) => (text) => {
  if (!/^\d+$/.test(text) || Number(text) > most) {
    throw new InvalidArgumentError(`Give a whole number from 0 to ${most}.`);
  }
  return Number(text);
};

function time(text) {
  if (!/^\d{4}-\d\d-\d\d/.test(text) || Number.isNaN(Date.parse(text))) {
    throw new InvalidArgumentError('Give a time like 2024-05-21T19:30Z.');
  }
  return Date.parse(text);
}

function webAddress(text) {
  if (!/^https?:\/\//.test(text) || !URL.canParse(text)) {
    throw new InvalidArgumentError('Give an address like http://127.0.0.1:9000.');
  }
  return text;
}

function dateOrOff(text) {
  const typed = text.trim().toLowerCase();
  if (typed !== 'off' && !isDate(typed)) {
    throw new InvalidArgumentError('Give a date like 2024-01-01, or "off".');
  }
  return typed;
}

function option(flags, description) {
  const made = new Option(flags, description);
  return made.env(`HAIL_${made.name().toUpperCase().replaceAll('-', '_')}`);
}

/** Commander turns a switch on when its variable is set to anything, even "false". */
export function dropSwitchedOffVariables(command, env) {
  for (const each of command.options) {
    if (each.isBoolean() && /^(0|false|no|off|)$/i.test(env[each.envVar])) delete env[each.envVar];
  }
}

export const commonOptions = () => [
  option('--data <dir>', 'where everything is stored').default('./hail-data'),
  option('--offline', 'make no outside request'),
  option('--upstream <url>', 'ask URL/HOST/PATH for https://HOST/PATH').argParser(webAddress),
  option('--contact <text>', 'your e-mail or site, which the agencies ask to see in requests'),
  option('--now <time>', 'start the clock here, to work with recorded data').argParser(time),
];

export const forceOption = () => option('--force', 'let a file replace one that holds more');

export const radarSinceOption = () =>
  option(
    '--radar-since <date>',
    'the first day of radar hail estimates to fetch (1 to 2 GB in all), or "off"',
  )
    .argParser(dateOrOff)
    .default(FIRST_RADAR_DAY);

export const serveOptions = () => [
  option('--port <n>', 'the port, or 0 for any free one')
    .argParser(wholeNumber(65_535))
    .default(8080),
  option('--host <address>', 'the address to listen on').default('127.0.0.1'),
  option('--rate-limit <n>', 'requests a minute per client, or 0 for no limit')
    .argParser(wholeNumber(1_000_000))
    .default(1200),
  option('--trust-proxy', "take the client's address from the proxy's X-Forwarded-For header"),
  option('--import <path>', 'load a file or folder before serving; repeatable').argParser(
    (path, earlier = []) => [...earlier, path],
  ),
  option('--sample', 'serve generated sample data, offline, from a data folder of its own'),
  forceOption(),
  radarSinceOption(),
];

// A port of its own also gives the demo a browser store of its own.
const SAMPLE_DEFAULTS = { data: './hail-data-sample', port: 8090 };

export function readOptions(command) {
  const options = command.opts();
  if (!options.sample) return options;
  const unset = Object.entries(SAMPLE_DEFAULTS).filter(
    ([name]) => command.getOptionValueSource(name) === 'default',
  );
  return { ...options, ...Object.fromEntries(unset) };
}
