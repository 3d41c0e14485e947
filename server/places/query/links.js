import { unescape } from 'node:querystring';

const LINK = /\b(?:https?:\/\/|www\.|geo:|maps\.[a-z]+\.)(?:[^\s<>"]|"(?=[NW]))+/gi;
// Google gives the pin after "!3d", and before it the middle of the view.
const PIN = /!3d(\d+\.\d+)!4d(-\d+\.\d+)/;
const PAIR = /(?<![\d.])([1-9]\d?\.\d+)(?:[,/~ ]+|&m?lo?ng?=)(-\d+\.\d+)/;
const ADDRESS = /^\d+[a-z]?[ -]\w+[ ,-]+[a-z]{2}/i;

/** What a link itself says: "412-Maple-St-Norman-OK" in its path, or coordinates. */
function contentsOf(link) {
  const text = unescape(link).replaceAll('+', ' ');
  const parts = text.split(/[/?&=#]/);
  const addresses = parts.filter((part) => ADDRESS.test(part));
  const [, lat, lon] = PIN.exec(text) ?? ((addresses.length === 0 && PAIR.exec(text)) || []);
  return [
    ...addresses.map((part) => part.replace(/-(?!\d{4}$)/g, ' ')),
    ...parts.filter((part) => part.includes('°')),
    ...(lat ? [`${lat}, ${lon}`] : []),
  ];
}

/** The text with each link replaced by the address or point in it. No link is ever followed. */
export const withLinksRead = (text) =>
  text.replace(LINK, (link) => ['', ...contentsOf(link), ''].join('; '));
