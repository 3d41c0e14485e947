import { readEndings } from './query/ending.js';
import { readPoint } from './query/point.js';
import { splitWords } from './query/words.js';
import { clearIf, pointResult } from './results.js';
import { searchTowns, searchZips } from './townSearch.js';

export function search({ gazetteer }, text, near) {
  const point = readPoint(text);
  if (point) {
    const locality = gazetteer.localityAt(point);
    return clearIf(true, locality ? [pointResult(point, locality)] : []);
  }
  const { words } = splitWords(text);
  if (words.length === 0) return [];
  if (words.length === 1 && /^\d{1,5}$/.test(words[0]))
    return searchZips(gazetteer, words[0], near);
  const endings = readEndings(words);
  const { zip } = endings[0];
  return zip ? searchZips(gazetteer, zip) : searchTowns(gazetteer, words, endings, near);
}
