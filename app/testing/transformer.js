const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const babelJest = require('babel-jest');

const hashOf = (parts) => createHash('sha1').update(parts.join()).digest('hex');

const SET_UP = [__filename, '../babel.config.js', '../../package-lock.json'];
const setUpHash = hashOf(SET_UP.map((file) => readFileSync(require.resolve(file))));
/** Jest keeps the map in a file of its own, and would read this copy for every test file. */
const INLINE_MAP = /\n\/\/# sourceMappingURL=data:.*$/;

// Nearly every file comes out the same for iOS and Android, so it is compiled once for both.
const compiled = new Map();

/** Compiles as Metro does for the app's Hermes, where jest-expo's own compiles for an older one. */
exports.createTransformer = ({ platform }) => {
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform };
  const babel = babelJest.createTransformer({ caller });
  // Babel's own key loads its whole configuration for each file.
  const getCacheKey = (source, file, { instrument }) =>
    hashOf([setUpHash, source.includes('EXPO_OS') && platform, instrument, file, source]);
  return {
    canInstrument: true,
    getCacheKey,
    process(...given) {
      const key = getCacheKey(...given);
      if (!compiled.has(key)) {
        const { code, map } = babel.process(...given);
        compiled.set(key, { code: code.replace(INLINE_MAP, ''), map });
      }
      return compiled.get(key);
    },
  };
};
