// What the letters and signs of a query say, before it becomes words and they are lost.

const SHORT_SUFFIX = '(?:st|street|ave?|avenue|rd|road|dr|ln|pl|ct|blvd|way|ter|cir)';

const REWRITES = [
  // Too long for a word.
  [/\w{40,}/g, ','],
  // Numbers that are no house: an e-mail address, a phone, a date, a time, a sum.
  [/(?<![\w.+-])[\w.+-]+@[a-z][\w.-]*/gi, ','],
  [/(?<!\w)((\+?1[ .-]?)?(\(\d{3}\) ?|\d{3}[ .-])\d{3}[ .-]|\d{3}-)\d{4}(?![\w-])/g, ','],
  [/\b(\d\d?([/.-])\d\d?\2\d{2,4}|\d{4}-\d\d-\d\d|\d\d?:\d\d)(?!\d)|\$ ?\d[\d,.]*/g, ','],
  // A claim's number: "77-10452".
  [/\b\d{1,4}-\d{5,}/g, ','],
  // "11,500 Zea St".
  [/(?<![\w,#-])(\d{1,2}),(\d{3}) (?=\S)/g, '$1$2 '],
  // "66.5 Ave", "73rd & 1/2 Ave".
  [/(?<=\d)(st|nd|rd|th)?(\.5|[ -](& |and )?(1\/2|(a |one[ -])?half))(th)?\b/gi, ' 1/2'],
  [/(?<=\d) ?(&|and) ?½/gi, '½'],
  // A missing space: "5thAve", "412Maple", "Hwy90", "OK73069".
  [new RegExp(String.raw`(?<=\d(?:st|nd|rd|th))(?=${SHORT_SUFFIX}\b)`, 'gi'), ' '],
  [/(?<=\d)(?![dhnrst]{3}\b)(?=[a-z]{3})|(?<=[a-z]{3})(?=\d)|(?<=[a-z]{2})(?=\d{5}\b)/gi, ' '],
  // The same, where capitals show it: "MapleSt", "NWBlaine", "200E Main", but not "McKinley".
  [
    /(?<=[A-Za-z][a-z])(?<!\b(?:Ma?c|D[aeiu]|L[ae]))(?=[A-Z])|(?<=\b[NS]?([NSEW]))(?!\1)(?=[A-Z][a-z]{2})/g,
    ' ',
  ],
  [/(?<=(?<!\d )\b\d{3,})(?=[nsew] [a-z])/gi, ' '],
  // Two houses: "412/414 Maple St".
  [/(?<=\b\d{3,5})\/(?=\d{3,5} )/g, ' and '],
  // A corner.
  [/\b(corner|intersection) of\b/gi, ''],
  [/(?<=\w) @ (?=[a-z])/gi, ' and '],
  // These part one thing from the next, as a comma does.
  [/<\/?[a-z]+>|&(?=\w+=)|[:|()[\]{}<>?!*•=]| [-–—/]+ /gi, ','],
];

export const tidy = (text) =>
  REWRITES.reduce((done, [pattern, put]) => done.replace(pattern, put), text);
