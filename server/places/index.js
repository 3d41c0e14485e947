import { loadGazetteer } from './gazetteer/index.js';
import { search } from './search.js';

export function openPlaces() {
  const gazetteer = loadGazetteer();
  return {
    search: (text, near) => search({ gazetteer }, text, near),
    localityAt: gazetteer.localityAt,
    close() {},
  };
}
