const babelJest = require('babel-jest');

// Nearly every file comes out the same for iOS and Android, so it is compiled once for both.
const compiled = new Map();

/** Compiles as Metro does for the app's Hermes, where jest-expo's own compiles for an older one. */
exports.createTransformer = ({ platform }) => {
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform };
  const babel = babelJest.createTransformer({ caller });
  return {
    ...babel,
    process(source, file, options) {
      const key = [source.includes('EXPO_OS') && platform, options.instrument, file, source].join();
      if (!compiled.has(key)) compiled.set(key, babel.process(source, file, options));
      return compiled.get(key);
    },
  };
};
