// A browser fetches these screens when they are first opened. A phone's bundle is whole.
export * from './listsPart';
