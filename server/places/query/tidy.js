// What the letters and signs of a text say, before it becomes words and they are lost.
import { isPlainSuffix } from '../names/streetName.js';
import { SUFFIXES } from '../names/words.js';

// "Hail on May 21, 2024 hit our place" has no street.
const SPELLINGS = [...SUFFIXES.keys()].filter((word) => isPlainSuffix(word) && word !== 'place');
export const PLAIN_SUFFIX = `(?:${SPELLINGS.join('|')})`;

const NUMBER_FIELD = String.raw`\b(?:(?:house|street)[ _]?(?:number|num|no|#)|(?<!\w )number)\W{1,4}(\d\w{0,7})`;
const STREET_FIELD = String.raw`\bstreet(?:[ _]?name)?"?[:=\n\t]\W{0,3}(?!\d+ )(\w[\w .]{0,40}?)`;

const REWRITES = [
  // What is left of a web page or of JSON.
  [/&nbsp;|%20|\bn\/a\b/gi, ' '],
  [/<\/?[a-z]\w*( \w+="[^"<>]*")* ?\/?>|&\w+;|&(?=\w+=)|\\[nrt]/gi, ';'],
  // Too long for a word, or for any number of an address.
  [/\w{40,}|\d{10,}/g, ';'],
  // Labels that look like a name or a suffix.
  [/\bst(?=: ?[a-z]{2}\b(?! [a-y]))/gi, 'state'],
  [/\bbill(ed)?[ -]to\b/gi, 'billing'],
  // No directions.
  [/\be-(?=mail)/gi, 'e'],
  [/\bw\//gi, 'with '],
  [
    new RegExp(
      String.raw`\b(north|south|east|west) (of|side|slope|facing)\b(?! ${PLAIN_SUFFIX}\b)`,
      'gi',
    ),
    ';',
  ],
  // A form that asks for the number by itself.
  [new RegExp(String.raw`${NUMBER_FIELD}\W{1,4}${STREET_FIELD}`, 'gi'), 'address: $1 $2'],
  [new RegExp(String.raw`${STREET_FIELD}\W{1,4}${NUMBER_FIELD}`, 'gi'), 'address: $2 $1'],
  // Numbers that are no house: an e-mail address, a phone, a time, a sum, a size.
  [/(?<![\w.+-])[\w.+-]+@[a-z][\w.-]*/gi, ';'],
  [/(?<!\w)((\+?1[ .-]?)?(\(\d{3}\) ?|\d{3}[ .-])\d{3}[ .-]|\d{3}-)\d{4}(?![\w-])/g, ';'],
  [/\b\d\d?:\d\d(?!\d)|\$ ?\d+(,\d{3}\b)*(\.\d+)?|\b\d+\.(?!5\D)\d+/g, ';'],
  // A file's number: "77-10452", "HO-55106".
  [
    new RegExp(
      String.raw`\b(\d{1,4}|(?!cr|zip)[a-z]{1,4})-\d{5,}(?! (\w+ ){1,2}${PLAIN_SUFFIX}\b)`,
      'gi',
    ),
    ';',
  ],
  // "11,500 Zea St".
  [/(?<![\w,#-])(\d{1,2}),(\d{3}) (?=[^,]+(, |$))/g, '$1$2 '],
  // "66.5 Ave", "73rd & 1/2 Ave", "two and a half St".
  [/(?<=\d)(st|nd|rd|th)?(\.5|[ -](& |and )?(1\/2|(a |one[ -])half))(th)?\b/gi, ' 1/2'],
  [/(?<=\d) ?(&|and) ?½| and (a|one)[ -]half\b/gi, ' 1/2'],
  // A missing space: "5thAve", "412Maple", "Hwy90", "OK73069".
  [new RegExp(String.raw`(?<=\d(?:st|nd|rd|th))(?=${PLAIN_SUFFIX}\b)`, 'gi'), ' '],
  [/(?<=\d)(?![dhnrst]{3}\b)(?=[a-z]{3})|(?<=[a-z]{3})(?=\d)|(?<=[a-z]{2})(?=\d{5}(?!\d))/gi, ' '],
  // The same, where capitals show it: "MapleSt", "NWBlaine", "200E Main", but not "McKinley".
  [
    /(?<=[A-Za-z][a-z])(?<!\b(?:Ma?c|D[aeiu]|L[ae]))(?=[A-Z])|(?<=\b[NS]?([NSEW]))(?!\1)(?=[A-Z][a-z]{2})/g,
    ' ',
  ],
  [/(?<=(?<!\d )\b\d{3,7})(?=[nsew] [a-z])/gi, ' '],
  // Two houses: "412/414 Maple St".
  [/(?<=\b\d{3,5})\/(?=\d{3,5} )/g, ' and '],
  // A corner.
  [/\b(corner|intersection) of\b/gi, ''],
  [/(?<=\w) @ (?=[a-z])/gi, ' and '],
  // These part one thing from the next, as a comma does. So does a stop that ends no short form.
  [/[|()[\]{}<>?!*•·…~—]| [-–/]+ | -+(?=[a-z])|\.\.+|(?<=\d)\.(?=\s)/gi, ';'],
  [new RegExp(String.raw`(?<=[a-z]{4})\. (?!(${PLAIN_SUFFIX}|city|[nsew]{1,2})\b)`, 'gi'), ';'],
];

export const tidy = (text) =>
  REWRITES.reduce((done, [pattern, put]) => done.replace(pattern, put), text);
