// Messages, e-mails and CRM rows with an address somewhere in them.

const NAMES =
  'Dana Ortiz|Mr. Park|Dr. Lane|the Hendersons|Tyler Banks|Virginia West|J. R. St. Clair|Austin Hill|Mrs O’Neil|Paul & Mary Court|Lee|Madison Ford'.split(
    '|',
  );
const FIRMS =
  '5 Star Roofing|24 Hour Restoration|A-1 Exteriors|3 Brothers LLC|Park Avenue Dental|State Farm|1st Choice Gutters|Highway 9 Storage|Texas Roadhouse|7 Oaks HOA|Four Corners Inc.'.split(
    '|',
  );
const REMARKS =
  'thanks|thx!|ok|is that ok|let me know|hail hit us on 5/21/2024|2 story house|roof is 15 years old|about 30 squares|dog in the yard|be there at 3:30 pm|call me or text|deductible is $2,500|1.75 inch hail|she is home after 4|3 tab shingles|on my way|2 miles down the road|in the back|hope in time 🙏|Sent from my phone|DOL 2024-05-21|no rush|west side is worst'.split(
    '|',
  );
const LEADS =
  '|||Address:|Loss location -|Property|we are at|it is|new lead|pls check|RE:|Job site:|she lives at|Insured address ='.split(
    '|',
  );
const JOINTS = [' ', ', ', '\n', '\t', '. ', ' - ', ' | ', '; ', '\r\n\r\n'];

/** @param {() => number} random from 0 up to 1 */
export function pasteMaker(random) {
  const pick = (list) => list[Math.floor(random() * list.length)];
  const digits = (count) => String(Math.floor((0.1 + 0.9 * random()) * 10 ** count));
  const pieces = [
    () => pick(NAMES),
    () => pick(FIRMS),
    () => pick(REMARKS),
    () => pick(REMARKS),
    () =>
      `${pick(['Claim', 'Policy #', 'WO', 'ref:', 'Ticket no.', 'code'])} ${digits(pick([2, 4, 5, 7]))}`,
    () => `${pick(['CLM', 'HO', digits(2)])}-${digits(5)}`,
    () => `(${digits(3)}) ${digits(3)}-${digits(4)}`,
    () => [digits(3), digits(3), digits(4)].join(pick(['', '-', '.', ' '])),
    () => `${digits(3)}-${digits(4)}`,
    () => `roofer${digits(2)}@example.com`,
    () => `https://example.com/jobs/${digits(4)}?s=${digits(5)}`,
  ];
  const noise = (count, joint) => Array.from({ length: count }, () => pick(pieces)()).join(joint);

  const layouts = [
    ({ line, town, state, zip }) => `${line}, ${town}, ${state} ${zip}`,
    ({ line, town, state, zip }) => `${line} ${town} ${state} ${zip}`,
    ({ line, town, state, zip }) => `${line}\n${town}, ${state} ${zip}-${digits(4)}\nUSA`,
    ({ line, town, state, zip }) => [line, town, state, zip].join('\t'),
    ({ line, town, state, zip }) => `Street: ${line} City: ${town} State: ${state} Zip: ${zip}`,
    ({ line, town, state, zip }) => `${line} Apt ${digits(1)}, ${town} ${state} ${zip}`,
    ({ line, town, state }) => `${line}, ${town} ${state}`,
    ({ line, town, state }) => `${line} in ${town}, ${state}`,
    ({ line, zip }) => `${line} ${zip}`,
  ];

  return {
    noise,
    layouts,
    /** An address among up to `most` pieces of noise on each side. */
    wrap(address, most = 4) {
      const joint = pick(JOINTS);
      const [before, after] = [0, 1].map(() => noise(Math.floor(random() * (most + 1)), joint));
      const text = [before, `${pick(LEADS)} ${address}`.trim(), after].filter(Boolean).join(joint);
      return pick([text, text, text.toLowerCase(), text.toUpperCase()]);
    },
  };
}

/** The text with one letter dropped, doubled, changed or swapped with the next. */
export function withTypo(text, random) {
  const pick = (list) => list[Math.floor(random() * list.length)];
  const at = pick([...text.matchAll(/[a-z](?=[a-z])|(?<=[a-z])[a-z]/gi)])?.index;
  if (at === undefined) return text;
  const [before, letter, after] = [text.slice(0, at), text[at], text.slice(at + 1)];
  return pick([
    before + after,
    before + letter + letter + after,
    before + pick('abcdefghijklmnopqrstuvwxyz') + after,
    /^[a-z]/i.test(after) ? before + after[0] + letter + after.slice(1) : before + after,
  ]);
}
